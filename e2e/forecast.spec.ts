import { seedProject } from './support/projects';
import { expect, test } from './support/test';

test('recalculates the forecast offline', async ({ page, context }) => {
  const { id } = await seedProject(page);
  await page.goto(`/builds/${id}`);
  await page.getByRole('button', { name: /Will it last/ }).waitFor();
  await context.setOffline(true);

  await page.getByRole('button', { name: /Will it last/ }).click();
  await page.getByRole('button', { name: 'October' }).click();
  await page.getByRole('radio', { name: 'June' }).click();

  await expect(page.getByText('It keeps up')).toBeVisible();
});
