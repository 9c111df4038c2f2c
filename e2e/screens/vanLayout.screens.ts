import { buildAppliance } from '@/engine/testing/buildProject';

import { captureScreen } from '../support/captureScreen';
import { seedProject } from '../support/projects';
import { expect, test } from '../support/test';
import { dragMarker } from '../support/vanLayout';

test('van layout', async ({ page }) => {
  const { id } = await seedProject(page, { usage: 'offgrid', wheelbase: 'long' });
  await page.goto(`/builds/${id}/layout`);
  await expect(page.getByRole('radio', { name: 'Batteries' })).toBeChecked();
  await captureScreen(page, 'van-layout-initial');

  await dragMarker(page, 'Compressor fridge', { x: 90, y: 170 });
  await captureScreen(page, 'van-layout');

  await page.getByRole('radio', { name: 'Lengths' }).click();
  await captureScreen(page, 'cable-lengths');
});

test('van layout with a run that no gauge fits', async ({ page }) => {
  const name = 'Recovery winch with a very long name for the front bumper 12';
  const { id } = await seedProject(page, {
    wheelbase: 'short',
    appliances: [buildAppliance({ id: 'winch', name, kind: 'DC', watts: 1200 })],
    measuredLengthsM: { 'appliance:winch': 24.95 },
  });
  await page.goto(`/builds/${id}/layout`);
  await page.getByRole('radio', { name }).click();
  await captureScreen(page, 'van-layout-error');

  await page.getByRole('button', { name: 'See the problem' }).click();
  await page.getByRole('textbox', { name: /Measured length/ }).fill('250');
  await page.getByRole('button', { name: 'Save length' }).click();
  await captureScreen(page, 'cable-length-error');
});
