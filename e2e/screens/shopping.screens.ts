import { buildKettle } from '@/engine/testing/buildProject';
import { testCatalogue } from '@/engine/testing/testCatalogue';
import { createPaidOverrides } from '@/testing/cartProjects';

import { captureScreen } from '../support/captureScreen';
import { API_URL } from '../support/environment';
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
  await getButton(page, /^100 Ah battery/).click();
  await captureScreen(page, 'shopping-list-line');
  await getButton(page, 'Close').click();
  await getButton(page, 'Remove all').click();
  await captureScreen(page, 'shopping-list-empty');
});

test('shopping list with low stock', async ({ page }) => {
  const stockByCategory: Record<string, number> = { battery: 2, inverterCharger: 0, solarPanel: 4 };
  const items = testCatalogue.items.map((item) => ({
    ...item,
    stock: stockByCategory[item.category] ?? item.stock,
  }));
  await page.route(`${API_URL}/catalogue`, (route) => route.fulfill({ json: { items } }));
  await openProjectScreen(page, 'shopping-list', { usage: 'offgrid' });
  await page.getByText('Out of stock').waitFor();
  await captureScreen(page, 'shopping-list-stock');
});

test('shopping list with a plan error and large figures', async ({ page }) => {
  await openProjectScreen(page, 'shopping-list', {
    appliances: [buildKettle({ watts: 5000, hoursPerDay: 24 })],
    cartOverrides: [{ sku: 'BAT512120740', qty: 999, added: false }],
  });
  await captureScreen(page, 'shopping-list-large');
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
