import type { ReactElement } from 'react';

import { Badge } from './Badge';

const LOW_STOCK_THRESHOLD = 5;

/** Renders nothing while `stock` is ample for `qty`. */
export function StockBadge({ stock, qty }: { stock: number; qty: number }): ReactElement | null {
  if (stock === 0) return <Badge label="Out of stock" tone="error" />;
  if (stock >= qty && stock > LOW_STOCK_THRESHOLD) return null;
  return <Badge label={`Only ${stock} left`} tone={stock < qty ? 'error' : 'warning'} />;
}
