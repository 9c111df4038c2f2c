import { signIn } from './support/auth';
import { seedProject } from './support/projects';
import { expect, test } from './support/test';
import { dragMarker } from './support/vanLayout';

const LAYOUT_LENGTH_TEXT = 'Along the walls, with slack';

test('syncs a dragged position to a second device', async ({ page, secondPage }) => {
  const { id } = await seedProject(page);
  await signIn(secondPage, await signIn(page));
  await page.goto(`/builds/${id}/layout`);

  await dragMarker(page, 'Compressor fridge', { x: 100, y: 180 });

  await expect(page.getByText(LAYOUT_LENGTH_TEXT)).toBeVisible();
  await secondPage.goto(`/builds/${id}/layout`);
  await secondPage.getByRole('radio', { name: 'Compressor fridge' }).click();
  await expect(secondPage.getByText(LAYOUT_LENGTH_TEXT)).toBeVisible();
});

test('marks a run as measured after its length is entered', async ({ page }) => {
  const { id } = await seedProject(page);
  await page.goto(`/builds/${id}/layout?initialTab=lengths`);
  const runRow = page.getByRole('button', { name: /Starter battery/ });

  await runRow.click();
  await page.getByRole('textbox', { name: /Measured length/ }).fill('5,2');
  await page.getByRole('button', { name: 'Save length' }).click();

  await expect(runRow).toContainText('5.2 mMeasured');
});
