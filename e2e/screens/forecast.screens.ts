import { captureScreen } from '../support/captureScreen';
import { seedProject } from '../support/projects';
import { expect, test } from '../support/test';

test('forecast', async ({ page }) => {
  const { id } = await seedProject(page, { usage: 'offgrid', tripDays: 7, offGridDays: 5 });
  await page.goto(`/builds/${id}/forecast`);
  await expect(page.getByText('Battery over your 5 days')).toBeVisible();
  await captureScreen(page, 'forecast');

  await page.getByText(/monthly averages/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'forecast-solar-year');

  await page.getByRole('button', { name: 'October' }).click();
  await captureScreen(page, 'forecast-month-sheet');
});

test('forecast with an empty battery', async ({ page }) => {
  const { id } = await seedProject(page, {
    usage: 'fulltime',
    climate: 'winter',
    cooking: 'induction',
    tripDays: 365,
    offGridDays: 14,
  });
  await page.goto(`/builds/${id}/forecast`);
  await expect(page.getByText('Runs flat')).toBeVisible();
  await captureScreen(page, 'forecast-empty-battery');
});
