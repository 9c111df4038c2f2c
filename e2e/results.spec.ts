import type { Page } from '@playwright/test';

import { formatPence } from '@/engine/format';
import { buildKettle } from '@/engine/testing/buildProject';
import { buildProjectCart } from '@/engine/testing/planHelpers';

import {
  enterOwnedBattery,
  getBatteryCard,
  getButton,
  getStatus,
  openProjectScreen,
  readNumber,
} from './support/planning';
import { expect, test } from './support/test';

async function submitOwnedBattery(page: Page, capacityAh: number, maxDischargeA: number) {
  await getBatteryCard(page).click();
  await getButton(page, 'I already have this').click();
  await enterOwnedBattery(page, capacityAh, maxDischargeA);
  await getButton(page, 'Plan around it').click();
}

test('acceptance 5: induction cooking gets an inverter of at least 3000 W', async ({ page }) => {
  await openProjectScreen(page, 'system', { cooking: 'induction' });

  const inverterW = await readNumber(getButton(page, /^Inverter [\d,]+ W/), /([\d,]+) W/);

  expect(inverterW).toBeGreaterThanOrEqual(3000);
});

test('an applied saving lowers the shopping list by the stated amount', async ({ page }) => {
  const project = await openProjectScreen(page, 'system', { cooking: 'induction' });
  const saving = page.getByRole('group', { name: 'Cook on gas' });
  const savingPence = Math.round((await readNumber(saving, /Save £([\d,.]+)/)) * 100);

  await getButton(saving, /^Apply/).click();
  await getButton(page, 'Shopping list').click();

  await expect(getStatus(page, 'Total')).toContainText(
    formatPence(buildProjectCart(project).totalPence - savingPence),
  );
});

test('Undo reverts an applied saving', async ({ page }) => {
  await openProjectScreen(page, 'system', { cooking: 'induction' });
  await getButton(page, 'Apply: Cook on gas').click();
  await expect(page.getByText('No inverter needed')).toBeVisible();

  await getButton(page, 'Undo').click();

  await expect(getButton(page, /^Inverter [\d,]+ W/)).toBeVisible();
});

test('an adequate owned battery leaves the shopping list', async ({ page }) => {
  await openProjectScreen(page, 'system');

  await submitOwnedBattery(page, 200, 200);
  await getButton(page, 'Shopping list').click();

  await expect(page.getByRole('group', { name: /^Orion/ })).toBeVisible();
  await expect(page.getByRole('group', { name: /^Lithium/ })).toHaveCount(0);
});

test('an owned battery that cannot run a kettle gets an error that one tap fixes', async ({
  page,
}) => {
  await openProjectScreen(page, 'system', { appliances: [buildKettle()] });
  await submitOwnedBattery(page, 100, 100);
  const error = page.getByRole('alert').filter({ hasText: 'can supply 100 A' });

  await error.getByRole('button').click();

  await expect(page.getByText('Cables, fuses and parts all match up')).toBeVisible();
});

test('scrolls to the error that an unsafe choice causes', async ({ page }) => {
  await openProjectScreen(page, 'system', { alternatorA: 90 });

  await getButton(page, /^DC-DC charger \d+ A/).click();
  await getButton(page, 'Choose another').click();
  await page.getByRole('radio', { name: 'Orion XS 12/12-70A' }).click();
  await getButton(page, 'Use it anyway').click();

  await expect(page.getByRole('alert').filter({ hasText: 'alternator' })).toBeInViewport();
});

test('a chosen battery replaces the recommended one on the shopping list', async ({ page }) => {
  await openProjectScreen(page, 'system');

  await getBatteryCard(page).click();
  await getButton(page, 'Choose another').click();
  await page.getByRole('radio', { name: 'Lithium NG 12.8V/300Ah' }).click();
  await getButton(page, 'Use this part').click();
  await getButton(page, 'Shopping list').click();

  await expect(page.getByRole('group', { name: /^Lithium/ })).toContainText('300Ah');
});
