import type { ReactElement } from 'react';

import type { Range } from '@/engine/project/limits';

import { ListRow } from './ListRow';
import { Stepper } from './Stepper';

interface CountRowProps {
  title: string;
  range: Range;
  value: number;
  onChange: (value: number) => void;
}

export function CountRow({ title, range, value, onChange }: CountRowProps): ReactElement {
  return (
    <ListRow
      title={title}
      trailing={
        <Stepper
          label="quantity"
          valueText={String(value)}
          canDecrease={value > range.min}
          canIncrease={value < range.max}
          onDecrease={() => onChange(value - 1)}
          onIncrease={() => onChange(value + 1)}
        />
      }
    />
  );
}
