import type { Services } from '@/platform/services';

import { recordPersister } from './projectStore';
import { restoreSession } from './sessionActions';

/** Loads the stored projects and session. Rejects when the storage itself cannot be opened. */
export async function hydrateStores(services: Services): Promise<void> {
  await recordPersister.loadRecords();
  await restoreSession(services);
}
