import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { OrderResponse } from '@/lib/generated/api';
import { queryClient } from '@/lib/queryClient';
import { queryKeys } from '@/lib/queryKeys';
import { refetchProjects } from '@/stores/projectSync';
import { useSessionStore } from '@/stores/sessionStore';

import { removePaymentAttempt } from '../services/paymentAttempt.service';

/** Gives haptic feedback, and downloads the project's unlock and its ordered lines. */
export async function acknowledgePayment(): Promise<void> {
  void notificationAsync(NotificationFeedbackType.Success);
  // The payment stands if this fails: sync downloads the project again on the next connection.
  await refetchProjects().catch(() => undefined);
}

/** Stops treating the payment of `order` as interrupted, unless it is still pending. */
export async function markOutcomeSeen(order: OrderResponse): Promise<void> {
  if (order.status !== 'pending' && (await removePaymentAttempt(order))) {
    void queryClient.resetQueries({ queryKey: queryKeys.interruptedOrder(order.userId) });
  }
}

/** Updates the cached orders with the result of a payment attempt. */
export async function applyPaymentOutcome(order: OrderResponse): Promise<void> {
  if (order.status === 'paid') await acknowledgePayment();
  // A response that arrives after sign-out must not enter the next account's cache.
  if (useSessionStore.getState().user?.id !== order.userId) return;
  queryClient.setQueryData(queryKeys.order(order.id), order);
  void queryClient.invalidateQueries({ queryKey: queryKeys.orders });
}
