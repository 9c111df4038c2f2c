import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

import { ApiError } from '@/lib/apiError';
import { createId } from '@/lib/createId';
import type { OrderResponse, OrderRequest } from '@/lib/generated/api';
import { queryKeys } from '@/lib/queryKeys';
import { createOrder } from '@/shared/services/order.service';
import { collectPayment, getPaymentReturnUrl } from '@/shared/services/payment.service';
import { applyPaymentOutcome } from '@/shared/utils/paymentOutcome';

import {
  type CheckoutNotice,
  describeCheckoutError,
  describeFailedPayment,
} from '../utils/checkoutNotice';

export interface OrderPlacement {
  placeOrder: (request: OrderRequest) => void;
  isPaying: boolean;
  /** Why the last attempt failed. */
  notice: CheckoutNotice | null;
  clearNotice: () => void;
}

export function usePlaceOrder(): OrderPlacement {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  /** By request body. A key lasts until its response arrives, so a repeat creates no second order. */
  const idempotencyKeys = useRef(new Map<string, string>());

  async function createAndPayOrder(request: OrderRequest): Promise<OrderResponse> {
    const body = JSON.stringify(request);
    const idempotencyKey = idempotencyKeys.current.get(body) ?? createId();
    idempotencyKeys.current.set(body, idempotencyKey);
    const order = await createOrder(
      { ...request, returnUrl: getPaymentReturnUrl() },
      idempotencyKey,
    );
    idempotencyKeys.current.delete(body);
    // The order now exists, so after any failure its own screen resolves the true status.
    return collectPayment(order).catch(() => order);
  }

  async function refreshQuote(error: Error): Promise<void> {
    if (error instanceof ApiError && error.isTransient) return;
    await queryClient.invalidateQueries({ queryKey: queryKeys.orders });
  }

  function openUnlessFailed(order: OrderResponse): void {
    if (order.status === 'failed') return;
    navigation.dispatch(StackActions.replace('OrderDetail', { orderId: order.id }));
  }

  const { mutate, reset, isPending, error, data } = useMutation({
    mutationFn: createAndPayOrder,
    onSuccess: applyPaymentOutcome,
    onError: refreshQuote,
  });
  const paymentNotice = data?.status === 'failed' ? describeFailedPayment(data) : null;

  return {
    placeOrder: (request) => mutate(request, { onSuccess: openUnlessFailed }),
    isPaying: isPending,
    notice: error ? describeCheckoutError(error) : paymentNotice,
    clearNotice: reset,
  };
}
