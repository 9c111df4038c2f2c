import type { CatalogueItem } from '@/lib/generated/api';

import type { Catalogue, Category } from '../catalogue/catalogue';
import { findMinimum } from '../collections';
import type { Diagnostic } from '../diagnostic.types';
import type { Project } from '../project/project.schema';
import type { SelectedComponent } from './component.types';
import type { RetainedPart, RetainedParts } from './retainedParts';

export interface SelectionContext {
  project: Project;
  catalogue: Catalogue;
  retained: RetainedParts;
}

/** The result of one sizing step. */
export interface Selection<Value> {
  value: Value;
  components: SelectedComponent[];
  diagnostics: Diagnostic[];
}

export const EMPTY_SELECTION: Selection<null> = { value: null, components: [], diagnostics: [] };

export function requireSelected<Value>(value: Value | undefined, category: Category): Value {
  if (!value) throw new Error(`catalogue has no selectable item in category "${category}"`);
  return value;
}

/** Selects the smallest item that meets `required`, else the largest; then the cheapest. */
export function selectByRating<Item extends CatalogueItem>(
  items: readonly Item[],
  required: number,
  getRating: (item: Item) => number,
): Item | undefined {
  return findMinimum(items, (item) => {
    const rating = getRating(item);
    return [Math.max(0, required - rating), rating, item.unitPricePence];
  });
}

/** Selects the first part that meets `required`, else the largest. Prices have no effect. */
export function selectRetained<Item>(
  parts: readonly RetainedPart<Item>[],
  required: number,
  getRating: (item: Item) => number,
): Item | undefined {
  return findMinimum(parts, ({ item }) => [Math.max(0, required - getRating(item))])?.item;
}

/** Lists the counts to try: `qty` alone, or 1 to `maxCount` when it is null. */
export function listCounts(qty: number | null, maxCount: number): number[] {
  if (qty !== null) return [Math.min(qty, maxCount)];
  return Array.from({ length: maxCount }, (_, index) => index + 1);
}
