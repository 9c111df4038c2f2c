import { ApiError } from '@/lib/apiError';
import type { OrderResponse } from '@/lib/generated/api';

import { hasSubmittedReturnLink, openCardPage } from './cardPage.service';
import { cancelOrder, chargeOrder, fetchOrder } from './order.service';
import { readPaymentAttempt, writePaymentAttempt } from './paymentAttempt.service';

/** Opens the card page, then charges or cancels `order` according to the builder's choice. */
export async function collectPayment(order: OrderResponse): Promise<OrderResponse> {
  if (order.status !== 'pending') return order;
  if (order.isCharging || !order.paymentUrl) return requestCharge(order);

  await writePaymentAttempt(order.userId, { orderId: order.id, isCardSubmitted: false });
  if (!(await openCardPage(order.paymentUrl))) return cancelPayment(order);

  await writePaymentAttempt(order.userId, { orderId: order.id, isCardSubmitted: true });
  return requestCharge(order);
}

/** Cancels `order`, or returns the outcome of its charge if one has started. */
export async function cancelPayment(order: OrderResponse): Promise<OrderResponse> {
  try {
    return await cancelOrder(order.id);
  } catch (error) {
    if (error instanceof ApiError && error.code === 'charge_started') return requestCharge(order);
    throw error;
  }
}

/** Fetches an order, first completing a charge that a lost connection or a restart interrupted. */
export async function resolveOrder(orderId: string): Promise<OrderResponse> {
  const order = await fetchOrder(orderId);
  if (order.status !== 'pending') return order;

  const attempt = await readPaymentAttempt(order.userId);
  const isCardSubmitted =
    attempt?.orderId === orderId && (attempt.isCardSubmitted || hasSubmittedReturnLink());
  return order.isCharging || isCardSubmitted ? requestCharge(order) : order;
}

/** Resolves the order whose payment this device started without showing its result. */
export async function resolveInterruptedOrder(userId: string): Promise<OrderResponse | null> {
  const attempt = await readPaymentAttempt(userId);
  return attempt && resolveOrder(attempt.orderId);
}

/** Without a response the outcome is unknown, so the order is reported as still charging. */
async function requestCharge(order: OrderResponse): Promise<OrderResponse> {
  try {
    return await chargeOrder(order.id);
  } catch (error) {
    if (error instanceof ApiError && error.isTransient) return { ...order, isCharging: true };
    throw error;
  }
}
