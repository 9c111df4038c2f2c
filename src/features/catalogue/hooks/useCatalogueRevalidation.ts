import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { ApiError } from '@/lib/apiError';
import { queryKeys } from '@/lib/queryKeys';
import { useServices } from '@/platform/ServicesContext';

import { revalidateCatalogue } from '../services/catalogue.service';

/** Revalidates at launch, on foreground and on reconnect. Screens read the store, never this query. */
export function useCatalogueRevalidation(): void {
  const { crashReporter } = useServices();
  const { error } = useQuery({ queryKey: queryKeys.catalogue, queryFn: revalidateCatalogue });

  useEffect(() => {
    // The HTTP client reports failed requests.
    if (error && !(error instanceof ApiError)) {
      crashReporter.reportError(new Error('Failed to replace the catalogue', { cause: error }));
    }
  }, [crashReporter, error]);
}
