import type { Page } from '@playwright/test';

import {
  createAccount,
  createEmail,
  enterWrongCode,
  getCodeField,
  receiveSignInCode,
  requestCodeThroughForm,
  signIn,
  signInThroughForm,
} from './support/auth';
import { API_URL } from './support/environment';
import { seedProject } from './support/projects';
import {
  getVisibleText,
  listServerProjects,
  openBuildsAs,
  openSyncedProject,
  PROJECT_URL_PATTERN,
} from './support/sync';
import { expect, test } from './support/test';

async function signInFromAccount(page: Page, email: string) {
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await signInThroughForm(page, email);
  await expect(getVisibleText(page, 'All changes saved')).toBeVisible();
}

async function signOut(page: Page) {
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
}

test('a guest sees Welcome only once', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Continue as guest' }).click();

  await page.goto('/');

  await expect(page.getByRole('heading', { name: 'Your builds' })).toBeVisible();
});

test('signing in from Welcome downloads the projects of the account', async ({
  page,
  secondPage,
}) => {
  const { account } = await openSyncedProject(secondPage);
  await page.goto('/');

  await signInThroughForm(page, account.user.email);

  await expect(getVisibleText(page, 'Ski van')).toBeVisible();
});

test('signing in uploads guest projects', async ({ page }) => {
  const account = await createAccount(page);
  const { id } = await seedProject(page);
  await page.goto('/account');

  await signInFromAccount(page, account.user.email);

  expect(await listServerProjects(page, account)).toMatchObject([{ id }]);
});

test('a resent code signs in', async ({ page }) => {
  const email = createEmail();
  await page.clock.install();
  await page.goto('/');
  await requestCodeThroughForm(page, email);
  await page.clock.fastForward('00:31');

  const code = await receiveSignInCode(page, email, () =>
    page.getByRole('button', { name: 'Send a new code', exact: true }).click(),
  );
  await expect(getVisibleText(page, 'We’ve sent a new code')).toBeVisible();
  await getCodeField(page).pressSequentially(code);

  await expect(getVisibleText(page, 'All changes saved')).toBeVisible();
});

test('five wrong codes lock the address and leave the guest path open', async ({ page }) => {
  await page.goto('/');
  const code = await requestCodeThroughForm(page);

  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
    await enterWrongCode(page, code);
  }

  await expect(page.getByText('sign-in is locked for 15 minutes')).toBeVisible();
  await page.getByRole('button', { name: 'Continue as guest' }).click();
  await expect(page.getByRole('heading', { name: 'Your builds' })).toBeVisible();
});

test('a 401 signs out and keeps the local projects', async ({ page }) => {
  const { account } = await openSyncedProject(page);
  await signIn(page, { ...account, accessToken: `${account.accessToken}invalid` });

  await page.reload();

  await expect(getVisibleText(page, 'You’ve been signed out')).toBeVisible();
  await expect(getVisibleText(page, 'Ski van')).toBeVisible();
});

test.describe('after signing out with an unsynced project', () => {
  async function signOutWithUnsyncedProject(page: Page) {
    const account = await signIn(page);
    await seedProject(page, { name: 'Ski van' });
    await page.route(PROJECT_URL_PATTERN, (route) => route.abort());
    await page.goto('/account');
    await signOut(page);
    await page.unroute(PROJECT_URL_PATTERN);
    return account;
  }

  test('a second account neither sees nor uploads it', async ({ page }) => {
    await signOutWithUnsyncedProject(page);
    const secondAccount = await createAccount(page);

    await signInFromAccount(page, secondAccount.user.email);

    await expect(getVisibleText(page, 'No builds yet')).toBeVisible();
    expect(await listServerProjects(page, secondAccount)).toEqual([]);
  });

  test('its owner uploads it at the next sign-in', async ({ page }) => {
    const account = await signOutWithUnsyncedProject(page);

    await signInFromAccount(page, account.user.email);

    expect(await listServerProjects(page, account)).toMatchObject([{ name: 'Ski van' }]);
  });
});

test('data deletion signs out every device and invalidates the token', async ({
  page,
  secondPage,
}) => {
  const { account } = await openSyncedProject(page);
  await openBuildsAs(secondPage, account);
  await page.goto('/account');

  await page.getByRole('button', { name: 'Request data deletion' }).click();
  await page.getByRole('button', { name: 'Delete my data' }).click();

  await expect(getVisibleText(page, 'Planning as a guest')).toBeVisible();
  await expect(getVisibleText(secondPage, 'You’ve been signed out')).toBeVisible();
  const response = await page.request.get(`${API_URL}/projects`, { headers: account.headers });
  expect(response.status()).toBe(401);
});
