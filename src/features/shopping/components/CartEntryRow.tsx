import type { ReactElement } from 'react';

import { sizes } from '@/lib/theme';
import { Badge } from '@/shared/components/Badge';
import { Button } from '@/shared/components/Button';
import { ListRow } from '@/shared/components/ListRow';
import { ProductImage } from '@/shared/components/ProductImage';
import { formatItemName } from '@/shared/utils/formatItemName';

import { changeLineQuantity } from '../utils/cartActions';
import type { CartEntry } from '../utils/cartSections';
import { describeProtection } from '../utils/cartText';
import { describeItemType } from '../utils/describeItemType';
import { PayableLineRow } from './PayableLineRow';

interface CartEntryRowProps {
  projectId: string;
  entry: CartEntry;
}

export function CartEntryRow({
  projectId,
  entry: { status, line },
}: CartEntryRowProps): ReactElement {
  const { item, plannedQty, orderedQty } = line;
  const missingQty = plannedQty - orderedQty;
  const image = <ProductImage item={item} size={sizes.touchTarget} />;

  switch (status) {
    case 'payable':
      return <PayableLineRow projectId={projectId} line={line} />;
    case 'paid':
      return (
        <ListRow
          leading={image}
          title={describeItemType(item)}
          subtitle={formatItemName({ item, qty: orderedQty })}
          trailing={<Badge label="Paid" tone="success" icon="checkmark" />}
        />
      );
    case 'removed':
      return (
        <ListRow
          leading={image}
          title={describeItemType(item)}
          subtitle={describeProtection(line) ?? formatItemName({ item, qty: missingQty })}
          trailing={
            <Button
              label="Put back"
              aria-label={`Put back ${item.name}`}
              variant="secondary"
              size="compact"
              onPress={() => changeLineQuantity(projectId, line, missingQty)}
            />
          }
        />
      );
  }
}
