import type { Page } from '@playwright/test';

import {
  createEmail,
  enterWrongCode,
  getCodeField,
  requestCodeThroughForm,
  seedGuestSession,
} from '../support/auth';
import { captureScreen } from '../support/captureScreen';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/test';

const CODE_URL = `${API_URL}/auth/code`;
const VERIFY_URL = `${API_URL}/auth/verify`;

async function submitEmail(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
}

test('welcome', async ({ page }) => {
  await page.route(CODE_URL, (route) => route.abort());
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Continue as guest' })).toBeVisible();
  await captureScreen(page, 'welcome');

  await submitEmail(page, 'sam@example');
  await captureScreen(page, 'welcome-invalid-email');

  await submitEmail(page, 'sam@example.com');
  await expect(page.getByText('We can’t reach Vanloom')).toBeVisible();
  await captureScreen(page, 'welcome-unreachable');
});

test('sign in', async ({ page }) => {
  const json = { code: 'rate_limited', message: '', retryAfterSeconds: 420 };
  await page.route(CODE_URL, (route) => route.fulfill({ status: 429, json }));
  await seedGuestSession(page);
  await page.goto('/sign-in');
  await expect(page.getByRole('textbox', { name: 'Email address' })).toBeFocused();
  await captureScreen(page, 'sign-in');

  await submitEmail(page, 'sam@example.com');
  await expect(page.getByText('Too many codes requested')).toBeVisible();
  await captureScreen(page, 'sign-in-rate-limited');
});

test('verify code: wrong and locked', async ({ page }) => {
  await page.goto('/');
  const code = await requestCodeThroughForm(page, `alexandra.featherstonehaugh.${createEmail()}`);
  await getCodeField(page).fill('482');
  await captureScreen(page, 'verify-code');

  await enterWrongCode(page, code);
  await captureScreen(page, 'verify-code-wrong');

  for (let attemptCount = 1; attemptCount < 5; attemptCount += 1) {
    await enterWrongCode(page, code);
  }
  await expect(page.getByText('Too many wrong codes')).toBeVisible();
  await captureScreen(page, 'verify-code-locked');
});

test('verify code: slow and expired', async ({ page }) => {
  await page.route(VERIFY_URL, () => {});
  await page.goto('/');
  await getCodeField(page).fill(await requestCodeThroughForm(page));
  await captureScreen(page, 'verify-code-checking');

  await expect(page.getByText('This is taking too long')).toBeVisible();
  await captureScreen(page, 'verify-code-slow');

  const json = { code: 'code_expired', message: '' };
  await page.route(VERIFY_URL, (route) => route.fulfill({ status: 400, json }));
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('That code has expired')).toBeVisible();
  await captureScreen(page, 'verify-code-expired');
});
