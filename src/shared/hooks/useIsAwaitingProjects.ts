import { useSyncStatus } from './useSyncStatus';

/** True while a signed-in user's first download is running. */
export function useIsAwaitingProjects(): boolean {
  return useSyncStatus() === 'downloading';
}
