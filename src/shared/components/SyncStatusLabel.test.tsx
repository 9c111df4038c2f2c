import { onlineManager } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';

import { buildProject } from '@/engine/testing/buildProject';
import { deleteProject, recordStore } from '@/stores/projectStore';
import type { ProjectRecord } from '@/stores/records/projectRecord.schema';
import { useSyncStore } from '@/stores/syncStore';
import { buildRecord } from '@/stores/testing/buildRecord';
import {
  resetStores,
  seedProjects,
  seedRecords,
  seedSession,
  TEST_USER,
} from '@/stores/testing/seedStores';

import { SyncStatusLabel } from './SyncStatusLabel';

const project = buildProject();
const rejection = { code: 'validation_failed', message: '' };

function seedUnsyncedRecord(overrides: Partial<ProjectRecord> = {}) {
  seedRecords(buildRecord(project, { ownerId: TEST_USER.id, ...overrides }));
}

it.each([
  [
    'All changes saved',
    'another account’s unsynced edit',
    () => seedUnsyncedRecord({ ownerId: 'user-2' }),
  ],
  ['Saved on this phone', 'a guest', resetStores],
  ['Saving…', 'an unsynced edit', () => seedUnsyncedRecord()],
  ['Saving…', 'an unsynced delete', () => deleteProject(project.id)],
  ['Offline · saved on this phone', 'no connection', () => onlineManager.setOnline(false)],
  [
    'Can’t sync · saved on this phone',
    'a failed sync',
    () => useSyncStore.setState({ hasFailed: true }),
  ],
  ['Some changes aren’t synced', 'a rejected project', () => seedUnsyncedRecord({ rejection })],
  [
    'Some builds need an app update',
    'an unreadable download',
    () => useSyncStore.setState({ hasUnreadableCopy: true }),
  ],
  ['Changes not saved', 'a failed write', () => recordStore.setState({ saveError: new Error() })],
])('shows "%s" for %s', async (expectedLabel, _description, arrangeState) => {
  seedSession();
  seedProjects(project);
  arrangeState();

  render(<SyncStatusLabel />);

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});
