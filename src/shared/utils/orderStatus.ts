import type { OrderResponse, OrderStatus } from '@/lib/generated/api';
import type { Tone } from '@/lib/theme';

import type { IconName } from '../components/Icon';
import { getFailureTitle, PAYMENT_FAILURE_MESSAGE } from './orderText';

const CHARGE_POLL_INTERVAL_MS = 3000;

interface StatusDisplay {
  headline: string;
  badge: string;
  tone: Tone;
  icon: IconName;
  totalLabel: string;
  explanation?: string;
}

const STATUS_DISPLAYS: Record<OrderStatus, StatusDisplay> = {
  pending: {
    headline: 'Not paid yet',
    badge: 'Pending',
    tone: 'warning',
    icon: 'hourglass',
    totalLabel: 'Total',
    explanation: 'You haven’t been charged. We’re holding your parts for a short while.',
  },
  paid: {
    headline: 'Order confirmed',
    badge: 'Paid',
    tone: 'success',
    icon: 'checkmark-circle',
    totalLabel: 'Total paid',
    explanation: 'Thank you. We’ll email your tracking reference when it ships.',
  },
  shipped: {
    headline: 'On its way',
    badge: 'Shipped',
    tone: 'info',
    icon: 'cube',
    totalLabel: 'Total paid',
  },
  delivered: {
    headline: 'Ready to fit',
    badge: 'Delivered',
    tone: 'success',
    icon: 'home',
    totalLabel: 'Total paid',
  },
  failed: {
    headline: 'Payment failed',
    badge: 'Failed',
    tone: 'error',
    icon: 'card',
    totalLabel: 'Not charged',
    explanation: PAYMENT_FAILURE_MESSAGE,
  },
  refunded: {
    headline: 'Money returned',
    badge: 'Refunded',
    tone: 'neutral',
    icon: 'arrow-undo',
    totalLabel: 'Total refunded',
    explanation: 'The refund goes to the card you paid with, and can take a few days to show.',
  },
};

export function getStatusDisplay(order: OrderResponse): StatusDisplay {
  const display = STATUS_DISPLAYS[order.status];
  if (order.status === 'failed') return { ...display, headline: getFailureTitle(order) };
  if (isAwaitingCharge(order)) {
    return {
      ...display,
      headline: 'Confirming your payment',
      explanation:
        'There’s no need to pay again. We’ll show the result here as soon as we have it.',
    };
  }
  return display;
}

export function isAwaitingCharge({ status, isCharging }: OrderResponse): boolean {
  return status === 'pending' && isCharging;
}

/** An order is polled while its charge is unconfirmed. Later changes arrive as server events. */
export function getPollIntervalMs(order: OrderResponse | null | undefined): number | false {
  return order && isAwaitingCharge(order) ? CHARGE_POLL_INTERVAL_MS : false;
}

/** True from payment until a refund. */
export function isPaidFor({ status }: OrderResponse): boolean {
  return status === 'paid' || status === 'shipped' || status === 'delivered';
}
