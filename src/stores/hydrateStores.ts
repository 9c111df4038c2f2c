import { configureAuthentication } from '@/lib/httpClient';
import type { Services } from '@/platform/services';

import { recordPersister } from './projectStore';
import { expireSession, restoreSession } from './sessionActions';
import { useSessionStore } from './sessionStore';

/** Loads the stored projects and session. Rejects when the storage itself cannot be opened. */
export async function hydrateStores(services: Services): Promise<void> {
  await recordPersister.loadRecords();
  await restoreSession(services);
  configureAuthentication({
    getAccessToken: () => useSessionStore.getState().accessToken,
    onUnauthorized: () => expireSession(services),
  });
}
