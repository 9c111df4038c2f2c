import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { OrderResponse } from '@/lib/generated/api';
import { queryClient } from '@/lib/queryClient';
import { queryKeys } from '@/lib/queryKeys';
import { refetchProjects } from '@/stores/projectSync';

/** Gives haptic feedback, and downloads the project's unlock and its ordered lines. */
export async function acknowledgePayment(): Promise<void> {
  void notificationAsync(NotificationFeedbackType.Success);
  // The payment stands if this fails: sync downloads the project again on the next connection.
  await refetchProjects().catch(() => undefined);
}

/** Updates the cached orders with the result of a payment attempt. */
export async function applyPaymentOutcome(order: OrderResponse): Promise<void> {
  if (order.status === 'paid') await acknowledgePayment();
  queryClient.setQueryData(queryKeys.order(order.id), order);
  void queryClient.invalidateQueries({ queryKey: queryKeys.orders });
}
