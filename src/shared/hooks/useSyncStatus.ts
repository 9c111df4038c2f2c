import { useStore } from 'zustand';

import { recordStore, useRecordSelector } from '@/stores/projectStore';
import { useSessionStore } from '@/stores/sessionStore';
import { needsUpload } from '@/stores/sync/writeTransitions';
import { useSyncStore } from '@/stores/syncStore';

import type { SyncStatus } from '../utils/syncStatusDisplay';
import { useIsOnline } from './useIsOnline';

/** The most urgent status that applies. */
export function useSyncStatus(): SyncStatus {
  const userId = useSessionStore((state) => state.user?.id);
  const isOnline = useIsOnline();
  const { hasFailed, hasDownloaded, hasUnreadableCopy } = useSyncStore();
  const hasSaveError = useStore(recordStore, (state) => state.saveError !== null);
  const hasRejection = useRecordSelector((records) => records.some((record) => record.rejection));
  // Reads the whole store, because a queued delete is not a visible record.
  const hasQueuedWrite = useStore(recordStore, ({ records }) =>
    [...records.values()].some(
      (record) => record.ownerId === userId && needsUpload(record) && !record.rejection,
    ),
  );

  const conditions: [SyncStatus, boolean][] = [
    ['unsaved', hasSaveError],
    ['local', userId === undefined],
    ['offline', !isOnline],
    ['retrying', hasFailed],
    ['saving', hasQueuedWrite],
    ['rejected', hasRejection],
    ['outdated', hasUnreadableCopy],
    ['downloading', !hasDownloaded],
  ];
  return conditions.find(([, applies]) => applies)?.[0] ?? 'saved';
}
