import { topSpecInduction, vanWithRedRun } from '@/engine/schematic/testing/sampleVans';
import { buildAppliance } from '@/engine/testing/buildProject';

import { captureScreen } from '../support/captureScreen';
import { seedProject } from '../support/projects';
import { openUnlockedSchematic, tapDiagramText } from '../support/schematic';
import { expect, test } from '../support/test';

const LONG_NAME = 'Upright compressor fridge with a freezer drawer and ice tray';

test('locked schematic', async ({ page, context }) => {
  const project = await seedProject(page);
  await page.goto(`/builds/${project.id}/schematic`);
  await expect(page.getByRole('heading', { name: /cables, worked out/ })).toBeVisible();
  await captureScreen(page, 'schematic-locked');

  await context.setOffline(true);
  await expect(page.getByText(/ordering needs a connection/)).toBeVisible();
  await captureScreen(page, 'schematic-locked-offline');
});

test('schematic diagram', async ({ page }) => {
  await openUnlockedSchematic(page, topSpecInduction);
  await captureScreen(page, 'schematic-diagram');

  await page.getByRole('button', { name: 'Show the whole diagram' }).click();
  await captureScreen(page, 'schematic-whole-diagram');

  await page.getByRole('button', { name: 'Alternator' }).click();
  await captureScreen(page, 'schematic-alternator');

  await tapDiagramText(page, 'DC-DC charger');
  await expect(page.getByRole('heading', { name: 'DC-DC charger' })).toBeVisible();
  await captureScreen(page, 'schematic-component');

  await page.getByRole('button', { name: /“OUT \+”/ }).click();
  await captureScreen(page, 'schematic-cable');

  await page.getByRole('radio', { name: 'Cables' }).click();
  await captureScreen(page, 'schematic-cable-table');
});

test('schematic with a red run and long names', async ({ page }) => {
  const appliances = [...vanWithRedRun.appliances, buildAppliance({ name: LONG_NAME })];
  await openUnlockedSchematic(
    page,
    { ...vanWithRedRun, name: LONG_NAME, appliances },
    'appliance:winch:positive',
  );
  await captureScreen(page, 'schematic-red-run');

  await page.getByRole('radio', { name: 'Cables' }).click();
  await page
    .getByRole('button', { name: /needs attention/ })
    .first()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'schematic-red-run-table');
});
