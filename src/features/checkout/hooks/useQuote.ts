import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Project } from '@/engine/project/project.schema';
import type { QuoteResponse, QuoteRequest } from '@/lib/generated/api';
import { queryKeys } from '@/lib/queryKeys';
import { fetchQuote } from '@/shared/services/order.service';
import { syncProject } from '@/stores/projectSync';

/** Uploads `project`, whose cables set the kit prices, then prices `request`. */
export function useQuote(
  project: Project,
  request: QuoteRequest,
  isPaying: boolean,
): UseQueryResult<QuoteResponse> {
  const isFocused = useIsFocused();

  return useQuery({
    queryKey: queryKeys.quote({ project, request }),
    queryFn: async ({ client }) => {
      // Keeps the shopping list's prices and stock consistent with the quote.
      void client.invalidateQueries({ queryKey: queryKeys.catalogue });
      await syncProject(project.id);
      return fetchQuote(request);
    },
    // During a payment, the order's own stock reservation would be reported as a shortage.
    enabled: isFocused && !isPaying,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
