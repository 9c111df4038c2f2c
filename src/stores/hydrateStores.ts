import type { Services } from '@/platform/services';

import { installAuthInterceptors } from './authInterceptors';
import { recordPersister } from './projectStore';
import { restoreSession } from './sessionActions';

/** Loads the stored projects and session. Rejects when the storage itself cannot be opened. */
export async function hydrateStores(services: Services): Promise<void> {
  await recordPersister.loadRecords();
  await restoreSession(services);
  installAuthInterceptors(services);
}
