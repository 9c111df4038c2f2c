import type { BulkTier, CatalogueItem } from '@/lib/generated/api';

import { findMinimum } from '../collections';
import type { LinePrice } from './cart.types';

export const VAT_PCT = 20;
const BASIS_POINTS_PER_PCT = 100;
const BASIS_POINTS_PER_WHOLE = 10_000;

type PricedItem = Pick<CatalogueItem, 'unitPricePence' | 'bulkTiers'>;

export function findNextBulkTier({ bulkTiers }: PricedItem, qty: number): BulkTier | null {
  const unreachedTiers = bulkTiers.filter(({ minQty }) => minQty > qty);
  return findMinimum(unreachedTiers, ({ minQty }) => [minQty]) ?? null;
}

/** Applies the highest tier that `qty` reaches. The discount is rounded once, half up. */
export function priceLine({ unitPricePence, bulkTiers }: PricedItem, qty: number): LinePrice {
  const reachedTiers = bulkTiers.filter(({ minQty }) => minQty <= qty);
  const bulkTier = findMinimum(reachedTiers, ({ minQty }) => [-minQty]) ?? null;
  const grossPence = unitPricePence * qty;
  // An integer product keeps an exact half penny from rounding down.
  const basisPoints = Math.round((bulkTier?.pct ?? 0) * BASIS_POINTS_PER_PCT);
  const discountPence = Math.round((grossPence * basisPoints) / BASIS_POINTS_PER_WHOLE);
  return { bulkTier, discountPence, totalPence: grossPence - discountPence };
}

export function calculateIncludedVatPence(totalPence: number): number {
  return Math.round((totalPence * VAT_PCT) / (100 + VAT_PCT));
}
