import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { z } from 'zod';

import { ApiError } from '@/lib/apiError';
import type { OrderResponse } from '@/lib/generated/api';
import { readStoredValue, writeStoredValue } from '@/lib/storage';
import { createStorageKey } from '@/lib/storageKeys';

import { cancelOrder, chargeOrder, fetchOrder } from './order.service';

/** The last order whose card page was submitted. The server learns of it only from a charge. */
const SUBMITTED_ORDER_KEY = createStorageKey('submittedOrderId');

export function getPaymentReturnUrl(): string {
  return createURL('payment-return');
}

/** Opens the card page, then charges or cancels `order` according to the builder's choice. */
export async function collectPayment(order: OrderResponse): Promise<OrderResponse> {
  if (order.status !== 'pending') return order;
  if (order.isCharging || !order.paymentUrl) return requestCharge(order);
  if (!(await openCardPage(order.paymentUrl))) return cancelPayment(order);

  // A failed write must not stop the charge: it only disables resuming after an interruption.
  await writeStoredValue(SUBMITTED_ORDER_KEY, order.id).catch(() => undefined);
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

  const submittedOrderId = await readStoredValue(SUBMITTED_ORDER_KEY, z.string());
  return order.isCharging || submittedOrderId === orderId ? requestCharge(order) : order;
}

/** Resolves to true when the builder submitted a card. */
async function openCardPage(paymentUrl: string): Promise<boolean> {
  // An ephemeral session skips the iOS prompt that describes the page as a sign-in.
  const result = await openAuthSessionAsync(paymentUrl, getPaymentReturnUrl(), {
    preferEphemeralSession: true,
  });
  return result.type === 'success' && /[?&]result=submitted\b/.test(result.url);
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
