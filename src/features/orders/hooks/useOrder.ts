import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { OrderResponse } from '@/lib/generated/api';
import { queryKeys } from '@/lib/queryKeys';
import { resolveOrder } from '@/shared/services/payment.service';
import { getPollIntervalMs } from '@/shared/utils/orderStatus';
import { acknowledgePayment, markOutcomeSeen } from '@/shared/utils/paymentOutcome';

export function useOrder(orderId: string): UseQueryResult<OrderResponse> {
  return useQuery({
    queryKey: queryKeys.order(orderId),
    queryFn: async ({ client, queryKey }) => {
      const wasPending = client.getQueryData<OrderResponse>(queryKey)?.status === 'pending';
      const order = await resolveOrder(orderId);
      if (wasPending && order.status === 'paid') await acknowledgePayment();
      await markOutcomeSeen(order);
      return order;
    },
    refetchInterval: ({ state }) => getPollIntervalMs(state.data),
  });
}
