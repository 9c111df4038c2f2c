import type { OrderResponse } from '@/lib/generated/api';

export const KIT_NAMES: Record<OrderResponse['kitOption'], string> = {
  madeToMeasure: 'Made-to-measure kit',
  raw: 'Raw-materials kit',
  none: 'No kit',
};

const FAILURE_TITLES: Record<NonNullable<OrderResponse['failureReason']>, string> = {
  declined: 'Your card was declined',
  cancelled: 'Payment cancelled',
  expired: 'Payment timed out',
  unavailable: 'Payment didn’t go through',
};

export const PAYMENT_FAILURE_MESSAGE =
  'You haven’t been charged, and your shopping list is as you left it.';

export function getFailureTitle({ failureReason }: OrderResponse): string {
  return FAILURE_TITLES[failureReason ?? 'unavailable'];
}
