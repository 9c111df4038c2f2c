import { buildAppliance, buildKettle, buildProject } from '@/engine/testing/buildProject';

import { captureScreen } from '../support/captureScreen';
import { getButton, openProjectScreen } from '../support/planning';
import { test } from '../support/test';

test('configurator', async ({ page }) => {
  await openProjectScreen(page, 'appliances', {
    appliances: [
      ...buildProject({ usage: 'offgrid' }).appliances,
      buildKettle({ name: 'Travel kettle', watts: 1000 }),
    ],
  });
  await captureScreen(page, 'configurator');
  await getButton(page, 'Compare tiers').click();
  await captureScreen(page, 'configurator-tiers');
});

test('configurator with no appliance', async ({ page }) => {
  await openProjectScreen(page, 'appliances', { appliances: [] });
  await page.getByRole('radio', { name: 'Your own' }).click();
  await captureScreen(page, 'configurator-empty');
});

test('configurator with a long name and large figures', async ({ page }) => {
  const name = 'Workshop dust extractor with the extra-long flexible hose 22';
  await openProjectScreen(page, 'appliances', {
    appliances: [buildAppliance({ name, kind: 'AC', watts: 5000, hoursPerDay: 24, qty: 9 })],
  });
  await captureScreen(page, 'configurator-large');
});

test('new appliance form', async ({ page }) => {
  await openProjectScreen(page, 'appliance');
  await captureScreen(page, 'appliance-form');
  await page.getByLabel('Power in watts').fill('9000');
  await getButton(page, 'Add appliance').click();
  await captureScreen(page, 'appliance-form-errors');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'appliance-form-discard');
});

test('standard appliance form', async ({ page }) => {
  await openProjectScreen(page, 'appliance?applianceId=microwave');
  await captureScreen(page, 'appliance-form-standard');
});
