import { useAutosave } from '../hooks/useAutosave';

/** Keeps storage and the server up to date for as long as it is mounted. */
export function SyncManager(): null {
  useAutosave();
  return null;
}
