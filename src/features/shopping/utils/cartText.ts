import { formatList, formatNumber, formatPence } from '@/engine/format';
import type { Cart, CartLine } from '@/engine/pricing/cart.types';
import type { BulkTier, CatalogueItem } from '@/lib/generated/api';

const MAX_NAMED_CIRCUIT_COUNT = 3;

export function formatUnitPrice({ unitPricePence, packQuantity }: CatalogueItem): string {
  return `${formatPence(unitPricePence)} ${packQuantity > 1 ? `per pack of ${packQuantity}` : 'each'}`;
}

export function formatBulkTier({ pct, minQty }: BulkTier): string {
  return `${formatNumber(pct, 2)}% off for ${minQty}+`;
}

export function describeNextBulkTier({ pct, minQty }: BulkTier, qty: number): string {
  return `Add ${minQty - qty} for ${formatNumber(pct, 2)}% off`;
}

/** Returns "It protects …", or null for a part that protects nothing. */
export function describeProtection({ protects }: CartLine): string | null {
  if (protects.length === 0) return null;
  const named = protects.slice(0, MAX_NAMED_CIRCUIT_COUNT);
  const otherCount = protects.length - named.length;
  return `It protects ${formatList(otherCount > 0 ? [...named, `${otherCount} more`] : named)}.`;
}

function formatSharedLine({ qty, item, totalPence, bulkTier }: CartLine): string {
  const prices = [formatUnitPrice(item), ...(bulkTier ? [formatBulkTier(bulkTier)] : [])];
  return `${qty} × ${item.name} [${item.sku}]: ${formatPence(totalPence)} (${prices.join(', ')})`;
}

export function formatSharedCart(projectName: string, cart: Cart): string {
  const paidLines = cart.paidLines.map(({ orderedQty, item }) => `${orderedQty} × ${item.name}`);
  const paragraphs = [
    [`${projectName}: Vanloom shopping list`],
    cart.lines.map(formatSharedLine),
    [`Total: ${formatPence(cart.totalPence)}, including ${formatPence(cart.vatPence)} VAT`],
    paidLines.length > 0 ? ['Already ordered:', ...paidLines] : [],
  ];
  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
