import { getBatteryCard, getButton, getStatus, readNumber } from './support/planning';
import { completeQuizSteps } from './support/quiz';
import { expect, test } from './support/test';

const POUNDS = /£([\d,.]+)/;
const AMP_HOURS = /([\d,]+)\s*Ah/;

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Continue as guest').click();
  await getButton(page, 'Start a plan').click();
  await completeQuizSteps(page);
});

test('the selected tier’s price equals the shopping list total', async ({ page }) => {
  const tierPounds = await readNumber(
    page.getByRole('radio', { name: POUNDS, checked: true }),
    POUNDS,
  );

  await getButton(page, 'Results').click();
  await getButton(page, 'Shopping list').click();

  expect(Math.round(await readNumber(getStatus(page, 'Total'), POUNDS))).toBe(tierPounds);
});

test('the energy bar shows the battery of Results after a saving is applied', async ({ page }) => {
  await getButton(page, 'Results').click();
  await getButton(page, 'Apply: Cook on gas').click();
  const expectedCapacityAh = await readNumber(getBatteryCard(page), AMP_HOURS);

  await getButton(page, 'Back').click();

  await expect(getStatus(page, `${expectedCapacityAh} Ah battery`)).toBeVisible();
});
