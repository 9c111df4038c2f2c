import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card with a divider between each pair of children. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card variant="list">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
