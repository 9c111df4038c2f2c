import type { BulkTier, CatalogueItem } from '@/lib/generated/api';

/** Amounts are integer pence including VAT. */
export interface LinePrice {
  /** The bulk tier that applies. */
  bulkTier: BulkTier | null;
  discountPence: number;
  totalPence: number;
}

/** Quantities are packs of `item.packQuantity` units. */
export interface CartLine extends LinePrice {
  sku: string;
  item: CatalogueItem;
  /** The quantity still to pay for. */
  qty: number;
  /** The quantity that the plan needs, less owned units; 0 for a part outside the plan. */
  plannedQty: number;
  /** The quantity on paid orders. */
  orderedQty: number;
  nextBulkTier: BulkTier | null;
  /** For a protective part: phrases that complete "It protects …". */
  protects: string[];
}

export interface Cart {
  /** Lines to pay for, in the plan's order, then parts added by search. */
  lines: CartLine[];
  /** Parts that the plan needs and the builder has removed. Their `qty` is 0. */
  removedLines: CartLine[];
  /** Ordered parts with nothing more to buy. Their `qty` is 0. */
  paidLines: CartLine[];
  /** True when `restoreRecommendation` would change the lines. */
  isEdited: boolean;
  discountPence: number;
  /** The VAT included in `totalPence`. */
  vatPence: number;
  totalPence: number;
}
