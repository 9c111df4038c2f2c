import type { ReactElement } from 'react';

import { ListRow } from './ListRow';
import { Toggle, type ToggleProps } from './Toggle';

interface ToggleRowProps extends ToggleProps {
  description?: string;
}

export function ToggleRow({ description, ...toggleProps }: ToggleRowProps): ReactElement {
  return (
    <ListRow
      title={toggleProps.label}
      subtitle={description}
      trailing={<Toggle {...toggleProps} />}
    />
  );
}
