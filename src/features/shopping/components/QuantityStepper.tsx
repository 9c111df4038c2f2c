import type { ReactElement } from 'react';

import type { CartLine } from '@/engine/pricing/cart.types';
import { LIMITS } from '@/engine/project/limits';
import { Stepper } from '@/shared/components/Stepper';

import { removeLine, setLineQuantity } from '../utils/cartActions';

export function QuantityStepper({
  projectId,
  line,
}: {
  projectId: string;
  line: CartLine;
}): ReactElement {
  const { sku, qty, item } = line;
  const isLastUnit = qty <= LIMITS.lineQty.min;

  return (
    <Stepper
      label={`quantity of ${item.name}`}
      valueText={String(qty)}
      removeLabel={isLastUnit ? `Remove ${item.name}` : undefined}
      canIncrease={qty < LIMITS.lineQty.max}
      onDecrease={() =>
        isLastUnit ? removeLine(projectId, line) : setLineQuantity(projectId, sku, qty - 1)
      }
      onIncrease={() => setLineQuantity(projectId, sku, qty + 1)}
    />
  );
}
