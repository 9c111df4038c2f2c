import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/lib/queryKeys';

import { revalidateCatalogue } from '../services/catalogue.service';

/** Revalidates at launch, on foreground and on reconnect. Screens read the store, never this query. */
export function useCatalogueRevalidation(): void {
  useQuery({ queryKey: queryKeys.catalogue, queryFn: revalidateCatalogue });
}
