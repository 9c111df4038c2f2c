import type { Page } from '@playwright/test';

import { seedProject } from './support/projects';
import { expect, test } from './support/test';

async function selectMenuAction(page: Page, actionName: string) {
  await seedProject(page, { name: 'Ski van' });
  await page.goto('/builds');
  await page.getByRole('button', { name: 'Options for Ski van' }).click();
  await page.getByRole('button', { name: actionName }).click();
}

test('acceptance 1: a guest on a fresh install sees the empty state and a start button', async ({
  page,
}) => {
  await page.goto('/');

  await page.getByRole('button', { name: 'Continue as guest' }).click();

  await expect(page.getByText('No builds yet – start a plan')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start a plan' })).toBeVisible();
});

test('the list shows a new name', async ({ page }) => {
  await selectMenuAction(page, 'Rename');

  await page.getByRole('textbox', { name: 'Build name' }).fill('Betsy');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByRole('button', { name: /^Betsy/ })).toBeVisible();
});

test('the list shows a duplicate beside its original', async ({ page }) => {
  await selectMenuAction(page, 'Duplicate');

  await expect(page.getByRole('button', { name: /^Ski van/ })).toHaveCount(2);
});

test('a confirmed deletion empties the list', async ({ page }) => {
  await selectMenuAction(page, 'Delete');

  await page.getByRole('button', { name: 'Delete build' }).click();

  await expect(page.getByText('No builds yet – start a plan')).toBeVisible();
});
