import { buildAppliance } from '@/engine/testing/buildProject';

import { seedGuestSession } from './support/auth';
import { API_URL } from './support/environment';
import {
  getBatteryCard,
  getButton,
  getStatus,
  openProjectScreen,
  readNumber,
} from './support/planning';
import { completeQuizSteps } from './support/quiz';
import { expect, test } from './support/test';

const APPLIANCES_OF_1000_WH = [buildAppliance({ name: 'Projector', watts: 100, hoursPerDay: 10 })];

test('acceptance 3: a 60 W fridge at 10 h a day takes the bar from 1000 Wh to 1600 Wh', async ({
  page,
}) => {
  await openProjectScreen(page, 'appliances', { appliances: APPLIANCES_OF_1000_WH });
  const dailyEnergy = getStatus(page, 'each day');
  await expect(dailyEnergy).toContainText('1,000 Wh');

  await page.getByRole('switch', { name: 'Fridge-freezer' }).click();

  await expect(dailyEnergy).toContainText('1,600 Wh', { timeout: 1000 });
});

test('acceptance 4: a custom 2000 W kettle is marked custom and needs a 2500 W inverter', async ({
  page,
}) => {
  await openProjectScreen(page, 'appliances');

  await getButton(page, 'Add custom appliance').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Kettle');
  await page.getByLabel('Power in watts').fill('2000');
  await page.getByLabel('Hours per day').fill('0.2');
  await page.getByRole('radio', { name: '230 V AC' }).click();
  await getButton(page, 'Add appliance').click();

  await expect(getButton(page, /^Edit Kettle/)).toContainText('Custom');
  await getButton(page, 'Results').click();
  const inverterCard = getButton(page, /^Inverter [\d,]+ W/);
  await expect(inverterCard).toContainText('You need 2,500 W');
  expect(await readNumber(inverterCard, /([\d,]+) W/)).toBeGreaterThanOrEqual(2500);
});

test('acceptance 6: changing budget to top-spec changes the results and the shopping list', async ({
  page,
}) => {
  await openProjectScreen(page, 'appliances', { systemTier: 'budget' });
  await getButton(page, 'Results').click();
  await expect(getBatteryCard(page)).toContainText('SuperPack');
  await getButton(page, 'Back').click();

  const topSpecOption = page.getByRole('radio', { name: 'Top-spec' });
  const expectedPounds = await readNumber(topSpecOption, /£([\d,]+)/);
  await topSpecOption.click();

  await getButton(page, 'Results').click();
  await expect(getBatteryCard(page)).toContainText('Lithium NG');
  await getButton(page, 'Shopping list').click();
  await expect(page.getByRole('group', { name: /^Lithium/ })).toContainText('Lithium NG');
  expect(Math.round(await readNumber(getStatus(page, 'Total'), /£([\d,.]+)/))).toBe(expectedPounds);
});

test('plans a van from the quiz to the shopping list without ever reaching the server', async ({
  page,
  context,
}) => {
  await context.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
  await seedGuestSession(page);
  await page.goto('/quiz');
  await expect(getButton(page, 'Next')).toBeVisible();
  // The preview downloads its icon font, which the phone's bundle contains.
  await page.evaluate(() => document.fonts.ready);
  await context.setOffline(true);

  await completeQuizSteps(page);
  await getButton(page, 'Results').click();
  await getButton(page, 'Shopping list').click();

  await expect(page.getByRole('group', { name: /^MultiPlus-II/ })).toBeVisible();
});

test('keeps appliance, tier and cart edits after a restart', async ({ page }) => {
  const { id } = await openProjectScreen(page, 'appliances', { appliances: APPLIANCES_OF_1000_WH });
  await getButton(page, 'Increase daily use of Projector').click();
  await page.getByRole('radio', { name: 'Budget' }).click();
  await getButton(page, 'Results').click();
  await getButton(page, 'Shopping list').click();
  await getButton(page, /^Increase quantity of Lithium/).click();
  const expectedPounds = await readNumber(getStatus(page, 'Total'), /£([\d,.]+)/);

  await page.goto(`/builds/${id}/appliances`);

  await expect(getStatus(page, 'each day')).toContainText('1,100 Wh');
  await expect(page.getByRole('radio', { name: 'Budget' })).toBeChecked();
  await getButton(page, 'Results').click();
  await getButton(page, 'Shopping list').click();
  expect(await readNumber(getStatus(page, 'Total'), /£([\d,.]+)/)).toBe(expectedPounds);
});
