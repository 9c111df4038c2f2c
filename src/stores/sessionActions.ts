import { clearAccountQueries } from '@/lib/queryClient';
import { readStoredValue, removeUserValues, writeStoredValue } from '@/lib/storage';
import type { Services } from '@/platform/services';

import { isTokenCurrent } from './accessToken';
import { recordPersister, recordStore } from './projectStore';
import { hasUnsyncedChanges } from './records/projectRecord';
import { transformRecords } from './records/recordStore';
import { selectOwnerId, useSessionStore } from './sessionStore';
import {
  SESSION_KEY,
  storedSessionSchema,
  type SessionUser,
  type StoredSession,
} from './storedSession';

export async function restoreSession({ tokenStorage, crashReporter }: Services): Promise<void> {
  const storedSession = await readStoredValue(SESSION_KEY, storedSessionSchema);
  const { user = null, hasSeenWelcome = false } = storedSession ?? {};
  // An unreadable keychain is treated as an expired token, which leaves the projects usable.
  const accessToken = await tokenStorage.readToken().catch(crashReporter.reportError);
  if (user && accessToken && isTokenCurrent(accessToken, user.id)) {
    activateUser(user, accessToken);
  } else {
    useSessionStore.setState({ user: null, accessToken: null, expiredUser: user, hasSeenWelcome });
  }
}

export function continueAsGuest(services: Services): Promise<void> {
  useSessionStore.setState({ hasSeenWelcome: true });
  return saveSession(services);
}

export function signIn(services: Services, user: SessionUser, accessToken: string): Promise<void> {
  // A link can open sign-in while another account is signed in.
  if (useSessionStore.getState().user?.id !== user.id) {
    clearAccountQueries();
  }
  activateUser({ id: user.id, email: user.email }, accessToken);
  evictSyncedRecords({ exceptOwnerId: user.id });
  return saveSession(services);
}

/** Hides the account's projects. Those with unsynced edits stay stored for its next sign-in. */
export function signOut(services: Services): Promise<void> {
  deactivateUser({ expiredUser: null });
  evictSyncedRecords({ exceptOwnerId: null });
  return saveSession(services);
}

/** Signs out after a 401 and leaves the account's projects usable. */
export function expireSession(services: Services): Promise<void> {
  const { user, expiredUser } = useSessionStore.getState();
  deactivateUser({ expiredUser: user ?? expiredUser });
  return saveSession(services);
}

/** Signs out and removes everything that this device holds for the account. */
export async function eraseLocalAccount(services: Services): Promise<void> {
  // The socket can expire the session before the deletion's response arrives.
  const userId = selectOwnerId(useSessionStore.getState());
  if (userId === null) {
    return;
  }
  transformRecords(recordStore, (record) => (record.ownerId === userId ? null : record));
  await signOut(services);
  await removeUserValues(userId).catch(services.crashReporter.reportError);
}

function activateUser(user: SessionUser, accessToken: string): void {
  // The session changes first, so that an open guest project is never hidden in between.
  useSessionStore.setState({ user, accessToken, expiredUser: null, hasSeenWelcome: true });
  transformRecords(recordStore, (record) =>
    record.ownerId === null ? { ...record, ownerId: user.id } : record,
  );
}

function deactivateUser({ expiredUser }: { expiredUser: SessionUser | null }): void {
  useSessionStore.setState({ user: null, accessToken: null, expiredUser });
  clearAccountQueries();
}

function evictSyncedRecords({ exceptOwnerId }: { exceptOwnerId: string | null }): void {
  transformRecords(recordStore, (record) =>
    record.ownerId === exceptOwnerId || hasUnsyncedChanges(record) ? record : null,
  );
}

/** A failed write is reported, not thrown: the session in memory holds until the app restarts. */
async function saveSession({ tokenStorage, crashReporter }: Services): Promise<void> {
  const { user, expiredUser, accessToken, hasSeenWelcome } = useSessionStore.getState();
  const storedSession: StoredSession = { hasSeenWelcome, user: user ?? expiredUser };
  await Promise.all([
    accessToken ? tokenStorage.writeToken(accessToken) : tokenStorage.deleteToken(),
    writeStoredValue(SESSION_KEY, storedSession),
    recordPersister.saveRecords(),
  ]).catch(crashReporter.reportError);
}
