import { seedGuestSession } from '../support/auth';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/test';

test('deep link to a missing project', async ({ page }) => {
  await seedGuestSession(page);
  await page.goto('/builds/missing/system');
  await expect(page.getByText('This build isn’t here')).toBeVisible();
  await captureScreen(page, 'project-missing');
});

test('storage that cannot be opened', async ({ page }) => {
  await page.addInitScript(() => {
    Object.defineProperty(Storage.prototype, 'length', {
      get() {
        throw new Error('storage is unavailable');
      },
    });
  });
  await page.goto('/');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'startup-error');
});
