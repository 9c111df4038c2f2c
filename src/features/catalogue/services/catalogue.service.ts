import { HttpStatusCode } from 'axios';

import { httpClient } from '@/lib/httpClient';
import { replaceCatalogue, useCatalogueStore } from '@/stores/catalogueStore';

import { parseCatalogueItems } from '../utils/parseCatalogueItems';

/** Replaces the local catalogue if the server's differs. Resolves to the current ETag. */
export async function revalidateCatalogue(): Promise<string | null> {
  const response = await httpClient.get<unknown>('/catalogue', {
    headers: { 'If-None-Match': useCatalogueStore.getState().etag },
    validateStatus: (status) =>
      status === HttpStatusCode.Ok || status === HttpStatusCode.NotModified,
  });
  if (response.status === HttpStatusCode.Ok) {
    await replaceCatalogue(parseCatalogueItems(response.data), response.headers.etag ?? null);
  }
  return useCatalogueStore.getState().etag;
}
