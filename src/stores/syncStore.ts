import { create } from 'zustand';

interface SyncState {
  /** True from a failed sync attempt until one succeeds. */
  hasFailed: boolean;
  /** True once the signed-in user's projects have been downloaded since launch or sign-in. */
  hasDownloaded: boolean;
  /** True once a download has skipped a project that this build cannot read. */
  hasUnreadableCopy: boolean;
}

export const useSyncStore = create<SyncState>(() => ({
  hasFailed: false,
  hasDownloaded: false,
  hasUnreadableCopy: false,
}));
