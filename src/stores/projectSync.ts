import { onlineManager } from '@tanstack/react-query';

import type { Project } from '@/engine/project/project.schema';
import { ApiError } from '@/lib/apiError';
import { createId } from '@/lib/createId';

import { recordPersister, recordStore } from './projectStore';
import { useSessionStore } from './sessionStore';
import { hasSameContent, hasSameOrderFields } from './sync/compareProjects';
import { createProjectApi } from './sync/projects.service';
import { ProjectSyncError } from './sync/projectSyncError';
import { SyncClient, type SyncDependencies } from './sync/syncClient';
import { SyncScheduler } from './sync/syncScheduler';
import { useSyncStore } from './syncStore';

interface SyncOptions extends Pick<SyncDependencies, 'ownerId' | 'onNotice'> {
  accessToken: string;
  reportError: (error: Error) => void;
}

/** Null while no user is signed in. */
let activeSync: { client: SyncClient; scheduler: SyncScheduler } | null = null;

async function runSync(client: SyncClient, reportError: SyncOptions['reportError']): Promise<void> {
  if (!onlineManager.isOnline()) {
    return;
  }
  try {
    await client.syncRecords();
    useSyncStore.setState({ hasFailed: false, hasDownloaded: true });
  } catch (cause) {
    if (client === activeSync?.client) {
      useSyncStore.setState({ hasFailed: true });
    }
    // Failed requests and failed saves are reported where they occur.
    if (!(cause instanceof ApiError || cause instanceof ProjectSyncError)) {
      reportError(new Error('Project sync threw an unexpected error', { cause }));
    }
    throw cause;
  }
}

export function startSync({ ownerId, accessToken, onNotice, reportError }: SyncOptions): void {
  const client = new SyncClient({
    ownerId,
    api: createProjectApi(accessToken, reportError),
    store: recordStore,
    persister: recordPersister,
    createId,
    isSignedIn: () => useSessionStore.getState().accessToken === accessToken,
    onNotice,
  });
  activeSync = { client, scheduler: new SyncScheduler(() => runSync(client, reportError)) };
}

export function stopSync(): void {
  activeSync?.scheduler.stop();
  activeSync = null;
  useSyncStore.setState(useSyncStore.getInitialState());
}

/** Uploads local changes now, or at the next retry after a failure. */
export function requestUpload(): void {
  activeSync?.scheduler.requestRun();
}

/** Uploads local changes, then downloads `projectId`. */
export function requestProjectSync(projectId: string): void {
  activeSync?.client.invalidateProject(projectId);
  activeSync?.scheduler.forceRun();
}

/** Uploads local changes, then downloads every project. */
export function requestFullSync(): void {
  activeSync?.client.invalidateList();
  activeSync?.scheduler.forceRun();
}

/** A full sync that shows its progress, as the first one after launch does. */
export function retrySync(): void {
  useSyncStore.setState(useSyncStore.getInitialState());
  requestFullSync();
}

function requireClient(): SyncClient {
  if (!activeSync) {
    throw new ProjectSyncError('signedOut');
  }
  return activeSync.client;
}

/**
 * Resolves once the project's latest edits and current cables are on the server.
 * Rejects with an `ApiError` or a `ProjectSyncError`.
 */
export async function syncProject(projectId: string): Promise<void> {
  await requireClient().uploadProject(projectId);
}

/** Syncs `project`, and rejects if an edit or an order that it does not reflect has changed it. */
export async function assertProjectCurrent(project: Project): Promise<void> {
  const syncedProject = await requireClient().uploadProject(project.id);
  if (!hasSameContent(project, syncedProject)) {
    throw new ProjectSyncError('replaced');
  }
  if (!hasSameOrderFields(project, syncedProject)) {
    throw new ProjectSyncError('ordersChanged');
  }
}

/** Resolves once the store has the server's projects, with the fields that orders change. */
export async function refetchProjects(): Promise<void> {
  await requireClient().downloadProjects();
}
