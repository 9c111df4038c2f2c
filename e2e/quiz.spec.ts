import { seedGuestSession } from './support/auth';
import { completeQuizSteps, submitQuizStep } from './support/quiz';
import { expect, test } from './support/test';

test.beforeEach(async ({ page }) => {
  await seedGuestSession(page);
  await page.goto('/builds');
  await page.getByRole('button', { name: 'Start a plan' }).click();
});

test('acceptance 2: a blank roof area shows an inline error and the step does not advance', async ({
  page,
}) => {
  await page.getByRole('textbox', { name: 'Make and model' }).fill('Ford Transit');

  await submitQuizStep(page);

  await expect(page.getByText('Enter a roof area between 0 and 12 m²')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Step 1 of 6' })).toBeVisible();
});

test('the last step opens the Configurator with the hub beneath it', async ({ page }) => {
  await completeQuizSteps(page);
  await expect(page.getByRole('heading', { name: 'Appliances and tiers' })).toBeVisible();

  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByText('Full-time · Winter · Induction')).toBeVisible();
});

test('a half-finished quiz survives a restart', async ({ page }) => {
  await completeQuizSteps(page, 2);
  await page.getByRole('textbox', { name: 'Trip length' }).fill('21');

  await page.goto('/builds');
  await page.getByRole('button', { name: 'Carry on' }).click();

  await expect(page.getByRole('textbox', { name: 'Trip length' })).toHaveValue('21');
});
