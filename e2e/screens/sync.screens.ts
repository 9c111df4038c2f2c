import { buildProject } from '@/engine/testing/buildProject';
import { getRecordKey } from '@/stores/records/storedRecord';
import { resolveConflict } from '@/stores/sync/resolveConflict';
import { buildRecord } from '@/stores/testing/buildRecord';

import { createAccount, signIn } from '../support/auth';
import { captureScreen } from '../support/captureScreen';
import { API_URL } from '../support/environment';
import { seedProject, seedRecords } from '../support/projects';
import { seedStorage } from '../support/storage';
import { getVisibleText, PROJECT_URL_PATTERN } from '../support/sync';
import { expect, test } from '../support/test';

test('sync: conflict', async ({ page }) => {
  const local = buildRecord(buildProject({ name: 'Highlands tourer', systemTier: 'budget' }));
  const serverCopy = buildRecord({ ...local.project, systemTier: 'premium' }, { version: 2 });
  const { record, copy } = resolveConflict(local, serverCopy, {
    copyId: 'copy',
    existingNames: [],
  });
  await seedRecords(page, [record!, copy!]);
  await page.goto('/builds');
  await expect(getVisibleText(page, 'Highlands tourer')).toBeVisible();
  await captureScreen(page, 'sync-conflict-list');

  await getVisibleText(page, 'Highlands tourer').click();
  await captureScreen(page, 'sync-newer-copy');

  await page.getByRole('button', { name: 'See other version' }).click();
  await captureScreen(page, 'sync-conflict-copy');
});

test('sync: saving', async ({ page }) => {
  await signIn(page);
  await seedProject(page);
  await page.route(PROJECT_URL_PATTERN, () => {});
  await page.goto('/builds');
  await expect(getVisibleText(page, 'Saving…')).toBeVisible();
  await captureScreen(page, 'sync-saving');
});

test('sync: project from a newer app', async ({ page }) => {
  const json = { items: [{ id: 'boat', usage: 'narrowboat' }], deletedIds: [] };
  await signIn(page);
  await page.route(`${API_URL}/projects`, (route) => route.fulfill({ json }));
  await page.goto('/builds');
  await expect(page.getByText('Some builds need an app update')).toBeVisible();
  await captureScreen(page, 'sync-outdated');
});

test('sync: rejected', async ({ page }) => {
  await signIn(page);
  await seedProject(page, { name: 'Ski van', vanModel: 'Crafter\0' });
  await page.goto('/builds');
  await expect(getVisibleText(page, 'Not synced')).toBeVisible();
  await captureScreen(page, 'sync-rejected-list');

  await getVisibleText(page, 'Ski van').click();
  await captureScreen(page, 'sync-rejected');
});

test('sync: unreadable record and expired session', async ({ page }) => {
  await signIn(page, { ...(await createAccount(page)), accessToken: 'invalid' });
  await seedProject(page);
  await seedStorage(page, { [getRecordKey('truncated')]: '{"schemaVersion":1,' });
  await page.goto('/builds');
  await expect(page.getByText('1 saved build couldn’t be opened')).toBeVisible();
  await captureScreen(page, 'sync-unreadable');
});

test('sync: failed write', async ({ page }) => {
  await seedProject(page, { name: 'Ski van' });
  await page.goto('/builds');
  await page.getByRole('button', { name: 'Options for Ski van' }).click();
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Storage quota exceeded');
    };
  });
  await page.getByRole('button', { name: 'Duplicate' }).click();
  await expect(page.getByText('Your latest changes aren’t saved')).toBeVisible();
  await captureScreen(page, 'sync-failed-write');
});
