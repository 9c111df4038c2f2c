import type { Catalogue } from '@/engine/catalogue/catalogue';
import { formatPence } from '@/engine/format';
import { ApiError } from '@/lib/apiError';
import type { OrderLine, OrderResponse, StockShortage } from '@/lib/generated/api';
import type { Tone } from '@/lib/theme';
import { getFailureTitle, PAYMENT_FAILURE_MESSAGE } from '@/shared/utils/orderText';
import { ProjectSyncError } from '@/stores/sync/projectSyncError';

export interface CheckoutNotice {
  tone: Tone;
  title: string;
  message: string;
}

export const ORDERING_UNAVAILABLE_NOTICE: CheckoutNotice = {
  tone: 'warning',
  title: 'Ordering is unavailable',
  message:
    'We can’t take payments right now. Your shopping list is saved, so please try again later.',
};

const NOTICES_BY_ERROR_CODE = new Map<string, CheckoutNotice>(
  Object.entries({
    ordering_unavailable: ORDERING_UNAVAILABLE_NOTICE,
    price_changed: {
      tone: 'warning',
      title: 'The price has changed',
      message: 'You haven’t been charged. Check the new total before you pay.',
    },
    out_of_stock: {
      tone: 'warning',
      title: 'Not enough in stock',
      message: 'Something in this order has just sold out. You haven’t been charged.',
    },
    lengths_changed: {
      tone: 'warning',
      title: 'Your cables have changed',
      message: 'You haven’t been charged. Confirm the new lengths before we cut.',
    },
    item_unavailable: {
      tone: 'warning',
      title: 'A part is no longer sold',
      message: 'Go back to your shopping list to see what has changed.',
    },
  }),
);

/** Describes a failure to price or create an order, before any charge. */
export function describeCheckoutError(error: Error): CheckoutNotice {
  if (error instanceof ProjectSyncError) {
    return { tone: 'error', title: 'We can’t take this order yet', message: error.userMessage };
  }
  const knownNotice = error instanceof ApiError && NOTICES_BY_ERROR_CODE.get(error.code);
  if (knownNotice) return knownNotice;

  return error instanceof ApiError && error.isTransient
    ? {
        tone: 'error',
        title: 'We couldn’t reach the shop',
        message: 'You haven’t been charged. Check your connection and try again.',
      }
    : {
        tone: 'error',
        title: 'We couldn’t take this order',
        message:
          'You haven’t been charged. Check your address, kit and shopping list, then try again.',
      };
}

export function describeFailedPayment(order: OrderResponse): CheckoutNotice {
  return {
    tone: order.failureReason === 'cancelled' ? 'warning' : 'error',
    title: getFailureTitle(order),
    message: PAYMENT_FAILURE_MESSAGE,
  };
}

/** Names the quoted lines whose unit price differs from `displayedCatalogue`, if any do. */
export function describePriceChanges(
  lines: OrderLine[],
  displayedCatalogue: Catalogue,
): CheckoutNotice | null {
  const message = lines
    .filter(
      ({ sku, unitPricePence }) =>
        displayedCatalogue.itemsBySku.get(sku)?.unitPricePence !== unitPricePence,
    )
    .map(({ name, unitPricePence }) => `${name} is now ${formatPence(unitPricePence)}`)
    .join('\n');
  return message
    ? { tone: 'warning', title: 'New prices since your shopping list', message }
    : null;
}

export function describeShortage({ name, availableQty, requestedQty }: StockShortage): string {
  return availableQty === 0
    ? `${name}: sold out`
    : `${name}: ${availableQty} left, and you asked for ${requestedQty}`;
}
