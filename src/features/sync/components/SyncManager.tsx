import { useAutosave } from '../hooks/useAutosave';
import { useCrashReporterUser } from '../hooks/useCrashReporterUser';
import { useServerSync } from '../hooks/useServerSync';
import { useStorageErrorReports } from '../hooks/useStorageErrorReports';

/** Keeps storage and the server up to date for as long as it is mounted. */
export function SyncManager(): null {
  useCrashReporterUser();
  useAutosave();
  useStorageErrorReports();
  useServerSync();
  return null;
}
