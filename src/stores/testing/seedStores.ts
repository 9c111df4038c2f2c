import type { Project } from '@/engine/project/project.schema';

import { useCatalogueStore } from '../catalogueStore';
import { recordStore } from '../projectStore';
import type { ProjectRecord } from '../records/projectRecord.schema';
import { getRecord, listRecords, setRecord } from '../records/recordStore';
import { useSessionStore } from '../sessionStore';
import type { SessionUser } from '../storedSession';
import { useSyncStore } from '../syncStore';
import { buildRecord } from './buildRecord';

export const TEST_USER: SessionUser = { id: 'user-1', email: 'sam@example.com' };
export const OTHER_USER: SessionUser = { id: 'user-2', email: 'alex@example.com' };

/** An unsigned JWT, which is enough for the app because it only decodes the claims. */
export function buildAccessToken(userId: string, expiresInSeconds = 3600): string {
  const claims = { sub: userId, exp: Math.floor(Date.now() / 1000) + expiresInSeconds };
  return `header.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`;
}

export function resetStores(): void {
  recordStore.setState(recordStore.getInitialState());
  useCatalogueStore.setState(useCatalogueStore.getInitialState());
  useSessionStore.setState(useSessionStore.getInitialState());
  useSyncStore.setState(useSyncStore.getInitialState());
}

export function seedSession(user: SessionUser = TEST_USER): void {
  useSessionStore.setState({ user, accessToken: buildAccessToken(user.id), hasSeenWelcome: true });
  useSyncStore.setState({ hasDownloaded: true });
}

export function seedRecords(...records: ProjectRecord[]): void {
  records.forEach((record) => setRecord(recordStore, record.project.id, record));
}

/** Adds `projects` as a guest's, or as synced projects of the user from an earlier `seedSession`. */
export function seedProjects(...projects: Project[]): void {
  const { user } = useSessionStore.getState();
  const overrides = user ? { ownerId: user.id, baseVersion: 1 } : {};
  seedRecords(...projects.map((project) => buildRecord(project, overrides)));
}

export function getStoredProject(projectId: string): Project {
  const record = getRecord(recordStore, projectId);
  if (!record) {
    throw new Error(`No record has projectId ${projectId}`);
  }
  return record.project;
}

export function listStoredProjects(): Project[] {
  return listRecords(recordStore)
    .filter((record) => !record.isDeleted)
    .map((record) => record.project);
}
