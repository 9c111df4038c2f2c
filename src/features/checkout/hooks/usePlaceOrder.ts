import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import type { Cart } from '@/engine/pricing/cart.types';
import { recordPlannedQuantities } from '@/engine/pricing/cartEdits';
import type { Project } from '@/engine/project/project.schema';
import { createId } from '@/lib/createId';
import type { OrderResponse, OrderRequest } from '@/lib/generated/api';
import { usePaymentMutation } from '@/shared/hooks/usePaymentMutation';
import { getPaymentReturnUrl } from '@/shared/services/cardPage.service';
import { createOrder, fetchOrder, fetchQuote } from '@/shared/services/order.service';
import { collectPayment } from '@/shared/services/payment.service';
import { markOutcomeSeen } from '@/shared/utils/paymentOutcome';
import { updateProject } from '@/stores/projectStore';
import { assertProjectCurrent } from '@/stores/projectSync';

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

export function usePlaceOrder(project: Project, cart: Cart): OrderPlacement {
  const navigation = useNavigation();
  /** By request body. A key lasts until its response arrives, so a repeat creates no second order. */
  const idempotencyKeys = useRef(new Map<string, string>());

  async function createAndPayOrder(request: OrderRequest): Promise<OrderResponse> {
    // Another device may have ordered these lines since they were quoted. The pending check comes
    // first, so that an order that becomes paid between the two checks is still found.
    const { pendingOrderId } = await fetchQuote(request);
    if (pendingOrderId) return fetchOrder(pendingOrderId);
    updateProject(project.id, (current) => recordPlannedQuantities(current, cart));
    await assertProjectCurrent(recordPlannedQuantities(project, cart));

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

  function showOutcome(order: OrderResponse): void {
    void markOutcomeSeen(order);
    if (order.status === 'failed') return;
    navigation.dispatch(StackActions.replace('OrderDetail', { orderId: order.id }));
  }

  const { mutate, reset, isPending, error, data } = usePaymentMutation(createAndPayOrder);
  const paymentNotice = data?.status === 'failed' ? describeFailedPayment(data) : null;

  return {
    placeOrder: (request) => mutate(request, { onSuccess: showOutcome }),
    isPaying: isPending,
    notice: error ? describeCheckoutError(error) : paymentNotice,
    clearNotice: reset,
  };
}
