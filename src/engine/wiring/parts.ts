import type { CatalogueItem } from '@/lib/generated/api';

import { listItems, type ItemOf } from '../catalogue/catalogue';
import { findMinimum } from '../collections';
import type { SelectedComponent } from '../components/component.types';
import type { Draft } from './draft';

type TypedCategory = 'accessory' | 'solarPart' | 'mainsPart';
export type PartType<C extends TypedCategory> = ItemOf<C>['specifications']['partType'];

/** Paid units cost nothing more, so an adequate paid part wins whatever the prices are. */
export function calculateUnpaidPence(draft: Draft, item: CatalogueItem, qty: number): number {
  return item.unitPricePence * Math.max(0, qty - (draft.unusedOrderedQty.get(item.sku) ?? 0));
}

/** Selects the cheapest of `items`. `description` names them in the error for an empty list. */
export function selectCheapest<T extends CatalogueItem>(
  draft: Draft,
  items: readonly T[],
  description: string,
): T {
  // Among paid parts the lowest rating wins, which leaves the higher ones for larger circuits.
  const cheapest = findMinimum(items, (item) => [
    calculateUnpaidPence(draft, item, 1),
    item.ratingValue,
  ]);
  if (!cheapest) throw new Error(`catalogue has no adequate item for ${description}`);
  return cheapest;
}

export function selectPartOfType<C extends TypedCategory>(
  draft: Draft,
  category: C,
  partType: PartType<C>,
  isAdequate: (item: ItemOf<C>) => boolean = () => true,
): ItemOf<C> {
  const hasPartType = (item: ItemOf<TypedCategory>): boolean =>
    item.specifications.partType === partType;
  const items = listItems(draft.catalogue, category).filter(
    (item) => hasPartType(item) && isAdequate(item),
  );
  return selectCheapest(draft, items, `partType=${partType}`);
}

/** Adds a supporting part. A repeated SKU accumulates in its first entry. */
export function addComponent(draft: Draft, component: SelectedComponent): void {
  const { item, qty, reason, rating, protects } = component;
  const unusedQty = draft.unusedOrderedQty.get(item.sku);
  if (unusedQty) draft.unusedOrderedQty.set(item.sku, Math.max(0, unusedQty - qty));

  const existing = draft.componentsBySku.get(item.sku);
  if (!existing) {
    draft.componentsBySku.set(item.sku, component);
    return;
  }
  existing.qty += qty;
  if (!existing.reason.includes(reason)) existing.reason += ` ${reason}`;
  if (protects) existing.protects?.push(...protects);
  if (rating && existing.rating && rating.required > existing.rating.required) {
    existing.rating = rating;
    existing.calculation = component.calculation;
  }
}
