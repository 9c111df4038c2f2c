import { z } from 'zod';

import type { OrderResponse } from '@/lib/generated/api';
import { readStoredValue, removeStoredValue, writeStoredValue } from '@/lib/storage';
import { createUserStorageKey } from '@/lib/storageKeys';

/**
 * The payment that this device started, stored until its result has been shown. It only serves to
 * resume after an interruption, so a storage failure is ignored and never stops a payment.
 */
const paymentAttemptSchema = z.object({
  orderId: z.string(),
  /** The server learns of a submitted card only from a charge request. */
  isCardSubmitted: z.boolean(),
});

type PaymentAttempt = z.infer<typeof paymentAttemptSchema>;

function getAttemptKey(userId: string): string {
  return createUserStorageKey(userId, 'paymentAttempt');
}

export function readPaymentAttempt(userId: string): Promise<PaymentAttempt | null> {
  return readStoredValue(getAttemptKey(userId), paymentAttemptSchema).catch(() => null);
}

export function writePaymentAttempt(userId: string, attempt: PaymentAttempt): Promise<void> {
  return writeStoredValue(getAttemptKey(userId), attempt).catch(() => undefined);
}

/** Resolves to false, and removes nothing, when the stored attempt is not that of `order`. */
export async function removePaymentAttempt({ id, userId }: OrderResponse): Promise<boolean> {
  if ((await readPaymentAttempt(userId))?.orderId !== id) return false;
  await removeStoredValue(getAttemptKey(userId)).catch(() => undefined);
  return true;
}
