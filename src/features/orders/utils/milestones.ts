import type { OrderResponse } from '@/lib/generated/api';

export interface Milestone {
  name: string;
  /** Null until the order reaches the milestone. */
  timestamp: string | null;
}

/** Returns the milestones reached, followed by those that the order can still reach. */
export function listMilestones(order: OrderResponse): Milestone[] {
  const placed = { name: 'Placed', timestamp: order.createdAt };
  const fulfilment = [
    { name: 'Paid', timestamp: order.paidAt },
    { name: 'Shipped', timestamp: order.shippedAt },
    { name: 'Delivered', timestamp: order.deliveredAt },
  ];

  switch (order.status) {
    case 'pending':
      return [placed, ...fulfilment];
    case 'failed':
      return [placed];
    case 'refunded':
      return [
        ...fulfilment.filter(({ timestamp }) => timestamp),
        { name: 'Refunded', timestamp: order.refundedAt },
      ];
    default:
      return fulfilment;
  }
}
