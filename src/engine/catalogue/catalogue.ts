import type { CatalogueItem } from '@/lib/generated/api';

import type { SystemTier } from '../project/project.schema';

export type Category = CatalogueItem['category'];
export type ItemOf<C extends Category> = Extract<CatalogueItem, { category: C }>;

export interface Catalogue {
  items: readonly CatalogueItem[];
  itemsBySku: ReadonlyMap<string, CatalogueItem>;
  itemsByCategory: ReadonlyMap<Category, readonly CatalogueItem[]>;
}

export function indexCatalogue(items: readonly CatalogueItem[]): Catalogue {
  const itemsByCategory = new Map<Category, CatalogueItem[]>();
  // SKU order makes ties in selection independent of the order of `items`.
  for (const item of [...items].sort((a, b) => (a.sku < b.sku ? -1 : 1))) {
    const categoryItems = itemsByCategory.get(item.category) ?? [];
    categoryItems.push(item);
    itemsByCategory.set(item.category, categoryItems);
  }
  return { items, itemsBySku: new Map(items.map((item) => [item.sku, item])), itemsByCategory };
}

/** Lists the items of `category`, limited to `tier` when it is given. */
export function listItems<C extends Category>(
  catalogue: Catalogue,
  category: C,
  tier?: SystemTier,
): readonly ItemOf<C>[] {
  const items = (catalogue.itemsByCategory.get(category) ?? []) as readonly ItemOf<C>[];
  return tier ? items.filter((item) => item.tiers.includes(tier)) : items;
}
