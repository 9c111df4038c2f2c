import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import type { OrderResponse, OrderListResponse } from '@/lib/generated/api';
import { queryKeys } from '@/lib/queryKeys';
import { fetchOrderPage } from '@/shared/services/order.service';

const PAGE_SIZE = 30;

/** The account's orders, newest first. */
export function useOrderList(): UseInfiniteQueryResult<OrderResponse[]> {
  return useInfiniteQuery({
    queryKey: queryKeys.orderList,
    queryFn: ({ pageParam }) => fetchOrderPage({ cursor: pageParam, limit: PAGE_SIZE }),
    initialPageParam: null as OrderListResponse['nextCursor'],
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}
