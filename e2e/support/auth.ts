import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { SESSION_KEY, type SessionUser, type StoredSession } from '@/stores/storedSession';

import { BROWSER_TOKEN_KEY } from '../../dev/browserTokenStorage';
import { API_URL } from './environment';
import { seedStorage } from './storage';

const MAIL_POLL_OPTIONS = { intervals: [100], timeout: 20_000 };

export interface Account {
  user: SessionUser;
  accessToken: string;
  /** For API requests as this user. */
  headers: { Authorization: string };
}

export function createEmail() {
  return `builder-${randomUUID().slice(0, 8)}@example.com`;
}

async function listSignInCodes(page: Page, email: string) {
  const response = await page.request.get(`${API_URL}/dev/mail`, { params: { to: email } });
  const messages: { subject: string; text: string }[] = await response.json();
  return messages
    .filter(({ subject }) => subject.includes('code'))
    .flatMap(({ text }) => text.match(/\b\d{6}\b/)?.[0] ?? []);
}

/** Runs `requestCode`, and returns the code in the email that it causes. */
export async function receiveSignInCode(
  page: Page,
  email: string,
  requestCode: () => Promise<unknown>,
) {
  const previousCodes = await listSignInCodes(page, email);
  await requestCode();
  await expect
    .poll(() => listSignInCodes(page, email), MAIL_POLL_OPTIONS)
    .toHaveLength(previousCodes.length + 1);
  return (await listSignInCodes(page, email))[0]!;
}

/** Signs in through the API alone, without changing the page. */
export async function createAccount(page: Page, email = createEmail()): Promise<Account> {
  const code = await receiveSignInCode(page, email, () =>
    page.request.post(`${API_URL}/auth/code`, { data: { email }, failOnStatusCode: true }),
  );
  const response = await page.request.post(`${API_URL}/auth/verify`, {
    data: { email, code },
    failOnStatusCode: true,
  });
  const { user, accessToken } = await response.json();
  return { user, accessToken, headers: { Authorization: `Bearer ${accessToken}` } };
}

/** Signs the device in to `account`, or to a new one. Takes effect at the next `page.goto`. */
export async function signIn(page: Page, account?: Account) {
  const activeAccount = account ?? (await createAccount(page));
  const session: StoredSession = { hasSeenWelcome: true, user: activeAccount.user };
  await seedStorage(page, {
    [SESSION_KEY]: JSON.stringify(session),
    [BROWSER_TOKEN_KEY]: activeAccount.accessToken,
  });
  return activeAccount;
}

/** Skips Welcome, unless the device already has a session. Takes effect at the next `page.goto`. */
export async function seedGuestSession(page: Page) {
  const session: StoredSession = { hasSeenWelcome: true, user: null };
  await seedStorage(page, { [SESSION_KEY]: JSON.stringify(session) }, { overwrite: false });
}

/** Submits the email form on Welcome or SignIn, and returns the emailed code. */
export async function requestCodeThroughForm(page: Page, email = createEmail()) {
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  const code = await receiveSignInCode(page, email, () =>
    page.getByRole('button', { name: 'Email me a code' }).click(),
  );
  await expect(getCodeField(page)).toBeVisible();
  return code;
}

export function getCodeField(page: Page) {
  return page.getByRole('textbox', { name: 'Six-digit code' });
}

export async function signInThroughForm(page: Page, email = createEmail()) {
  const code = await requestCodeThroughForm(page, email);
  await getCodeField(page).fill(code);
  await expect(getCodeField(page)).toBeHidden();
}

/** Enters a code other than `correctCode`, and waits until the app has refused it. */
export async function enterWrongCode(page: Page, correctCode: string) {
  await getCodeField(page).fill(correctCode === '000000' ? '111111' : '000000');
  await expect(getCodeField(page)).toHaveValue('');
}
