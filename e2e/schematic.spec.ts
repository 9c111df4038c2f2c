import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { signIn } from './support/auth';
import { refundOrder, signInAsStaff } from './support/backOffice';
import { API_URL } from './support/environment';
import { createPaidOrder } from './support/orders';
import { seedProject } from './support/projects';
import { getDiagram } from './support/schematic';
import { expect, test } from './support/test';

function getOrderPrompt(page: Page) {
  return page.getByRole('heading', { name: /^\d+ cables, worked out$/ });
}

/** Opens a project's hub, and pays for one fuse. */
async function unlockProject(page: Page) {
  const account = await signIn(page);
  const project = await seedProject(page);
  await page.goto(`/builds/${project.id}`);
  const schematicRow = page.getByRole('button', { name: /^Schematic/ });
  await expect(schematicRow).toContainText('Locked');
  const order = await createPaidOrder(page, account, { projectId: project.id });
  await expect(schematicRow).not.toContainText('Locked');
  return { order, schematicRow };
}

test('acceptance 8: a project with no orders shows a locked preview and an order prompt', async ({
  page,
}) => {
  const project = await seedProject(page);
  await page.goto(`/builds/${project.id}`);

  await page.getByRole('button', { name: /^Schematic/ }).click();

  const preview = page.getByRole('img', { name: 'Blurred preview of your wiring diagram' });
  await expect(preview).toBeVisible();
  await expect(preview).toHaveText('');
  await expect(getOrderPrompt(page)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Go to shopping list' })).toBeVisible();
});

test('a refund locks an open schematic again', async ({ page, secondPage }) => {
  const { order, schematicRow } = await unlockProject(page);
  await schematicRow.click();
  await expect(getDiagram(page)).toBeVisible();

  await signInAsStaff(secondPage);
  await refundOrder(secondPage, order.id);

  await expect(getOrderPrompt(page)).toBeVisible();
  await expect(page.locator('body')).not.toContainText('mm²');
});

test('an unlocked schematic opens and exports offline after a restart', async ({
  page,
  context,
}) => {
  const { schematicRow } = await unlockProject(page);
  // The preview loads its bundle over the network, so only the API is cut before the reload.
  await context.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();
  await expect(schematicRow).toBeVisible();
  await context.setOffline(true);

  await schematicRow.click();
  await expect(getDiagram(page)).toContainText('mm²');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export PDF' }).click();

  const markup = await readFile(await (await download).path(), 'utf8');
  expect(markup).toContain('<h1>Highlands tourer</h1>');
});
