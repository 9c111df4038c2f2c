import type { ProjectRecord } from '../records/projectRecord.schema';
import { getRecordKey, serializeRecord } from '../records/storedRecord';
import { SESSION_KEY, type SessionUser, type StoredSession } from '../storedSession';

/** The storage of a device that is past Welcome, by key. Free of React Native imports. */
export function buildStorageEntries(
  records: ProjectRecord[],
  user: SessionUser | null = null,
): Record<string, string> {
  const session: StoredSession = { hasSeenWelcome: true, user };
  return Object.fromEntries([
    [SESSION_KEY, JSON.stringify(session)],
    ...records.map((record) => [getRecordKey(record.project.id), serializeRecord(record)]),
  ]);
}
