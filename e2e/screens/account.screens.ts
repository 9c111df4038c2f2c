import { createAccount, createEmail, seedGuestSession, signIn } from '../support/auth';
import { captureScreen } from '../support/captureScreen';
import { seedProject } from '../support/projects';
import { getVisibleText, PROJECT_URL_PATTERN } from '../support/sync';
import { expect, test } from '../support/test';

test('account: guest', async ({ page }) => {
  await seedGuestSession(page);
  await page.goto('/account');
  await expect(page.getByText('Planning as a guest')).toBeVisible();
  await captureScreen(page, 'account-guest');
});

test('account: signed in, offline and deletion', async ({ page, context }) => {
  await signIn(page);
  await seedProject(page);
  await page.goto('/account');
  await expect(getVisibleText(page, 'All changes saved')).toBeVisible();
  await captureScreen(page, 'account');

  await context.setOffline(true);
  await expect(getVisibleText(page, 'Offline · saved on this phone')).toBeVisible();
  await captureScreen(page, 'account-offline');

  await page.getByRole('button', { name: 'Request data deletion' }).click();
  await captureScreen(page, 'account-deletion');

  await page.getByRole('button', { name: 'Delete my data' }).click();
  await expect(page.getByText('We couldn’t confirm your request')).toBeVisible();
  await captureScreen(page, 'account-deletion-error');
});

test('account: failing sync and sign out', async ({ page }) => {
  await signIn(page, await createAccount(page, `alexandra.featherstonehaugh.${createEmail()}`));
  await seedProject(page);
  await page.route(PROJECT_URL_PATTERN, (route) => route.abort());
  await page.goto('/account');
  await expect(page.getByRole('button', { name: 'Try again now' })).toBeVisible();
  await captureScreen(page, 'account-sync-error');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen(page, 'account-sign-out');
});

test('account: expired session', async ({ page }) => {
  await signIn(page, { ...(await createAccount(page)), accessToken: 'invalid' });
  await page.goto('/account');
  await expect(getVisibleText(page, 'You’ve been signed out')).toBeVisible();
  await captureScreen(page, 'account-expired');
});
