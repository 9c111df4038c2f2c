import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { OrderResponse } from '@/lib/generated/api';
import { queryKeys } from '@/lib/queryKeys';
import { resolveOrder } from '@/shared/services/payment.service';
import { acknowledgePayment } from '@/shared/utils/paymentOutcome';

import { isAwaitingCharge } from '../utils/orderStatus';

const CHARGE_POLL_INTERVAL_MS = 3000;

/** Polls while a charge is unconfirmed. Later status changes arrive as server events. */
export function useOrder(orderId: string): UseQueryResult<OrderResponse> {
  return useQuery({
    queryKey: queryKeys.order(orderId),
    queryFn: async ({ client, queryKey }) => {
      const wasPending = client.getQueryData<OrderResponse>(queryKey)?.status === 'pending';
      const order = await resolveOrder(orderId);
      if (wasPending && order.status === 'paid') await acknowledgePayment();
      return order;
    },
    refetchInterval: ({ state }) =>
      state.data && isAwaitingCharge(state.data) ? CHARGE_POLL_INTERVAL_MS : false,
  });
}
