import { createPaidOverrides } from '@/testing/cartProjects';

import { captureScreen } from '../support/captureScreen';
import { getButton, openProjectScreen, scrollToElement } from '../support/planning';
import { test } from '../support/test';

test('shopping list', async ({ page, context }) => {
  await openProjectScreen(page, 'shopping-list', { usage: 'offgrid' });
  await captureScreen(page, 'shopping-list');
  await scrollToElement(page, page.getByRole('heading', { name: 'Protection' }));
  await getButton(page, /^Remove .*Switch/).click();
  await captureScreen(page, 'shopping-list-removed');
  await context.setOffline(true);
  await getButton(page, 'Checkout').click();
  await captureScreen(page, 'shopping-list-offline');
});

test('shopping list line and empty state', async ({ page }) => {
  await openProjectScreen(page, 'shopping-list');
  await getButton(page, /^Lithium/).click();
  await captureScreen(page, 'shopping-list-line');
  await getButton(page, 'Close').click();
  await getButton(page, 'Remove all').click();
  await captureScreen(page, 'shopping-list-empty');
});

test('shopping list after payment', async ({ page }) => {
  await openProjectScreen(page, 'shopping-list', createPaidOverrides());
  await captureScreen(page, 'shopping-list-paid');
});

test('part search', async ({ page }) => {
  await openProjectScreen(page, 'add-part');
  await page.getByLabel('Search parts').fill('100 A');
  await captureScreen(page, 'add-part');
  await page.getByLabel('Search parts').fill('wind turbine');
  await captureScreen(page, 'add-part-empty');
});
