import type { Cart, CartLine } from '@/engine/pricing/cart.types';
import type { SegmentPosition } from '@/shared/components/CardSegment';

import { DEPARTMENTS, DEPARTMENTS_BY_CATEGORY } from './departments';

export interface CartEntry extends SegmentPosition {
  key: string;
  status: 'payable' | 'removed' | 'paid';
  line: CartLine;
  /** Read by SwipeListView. */
  disableLeftSwipe: boolean;
}

interface CartSection {
  key: string;
  title: string;
  data: CartEntry[];
}

function createSection(title: string, status: CartEntry['status'], lines: CartLine[]): CartSection {
  const data = lines.map((line, index) => ({
    key: line.sku,
    status,
    line,
    isFirst: index === 0,
    isLast: index === lines.length - 1,
    disableLeftSwipe: status !== 'payable',
  }));
  return { key: title, title, data };
}

export function buildCartSections(cart: Cart): CartSection[] {
  return [
    ...DEPARTMENTS.map((department) =>
      createSection(
        department,
        'payable',
        cart.lines.filter(({ item }) => DEPARTMENTS_BY_CATEGORY[item.category] === department),
      ),
    ),
    createSection('In your plan, not on your list', 'removed', cart.removedLines),
    createSection('Already ordered', 'paid', cart.paidLines),
  ].filter(({ data }) => data.length > 0);
}
