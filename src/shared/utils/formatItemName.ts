import type { CatalogueItem } from '@/lib/generated/api';

/** Formats as "2 × Lithium NG", without the count for a single unit. */
export function formatItemName({ qty, item }: { qty: number; item: CatalogueItem }): string {
  return qty > 1 ? `${qty} × ${item.name}` : item.name;
}
