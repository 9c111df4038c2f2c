import type { ReactElement } from 'react';

import type { CartLine } from '@/engine/pricing/cart.types';
import { LIMITS } from '@/engine/project/limits';
import { Stepper } from '@/shared/components/Stepper';

import { changeLineQuantity } from '../utils/cartActions';

export function QuantityStepper({
  projectId,
  line,
}: {
  projectId: string;
  line: CartLine;
}): ReactElement {
  const { qty, item } = line;
  const isLastUnit = qty <= LIMITS.lineQty.min;

  return (
    <Stepper
      label={`quantity of ${item.name}`}
      valueText={String(qty)}
      removeLabel={isLastUnit ? `Remove ${item.name}` : undefined}
      canIncrease={qty < LIMITS.lineQty.max}
      onDecrease={() => changeLineQuantity(projectId, line, qty - 1)}
      onIncrease={() => changeLineQuantity(projectId, line, qty + 1)}
    />
  );
}
