import type { ReactElement } from 'react';

import type { AddressInput } from '@/lib/generated/api';

import { Button } from './Button';
import { Card } from './Card';
import { ListRow } from './ListRow';

interface AddressCardProps {
  address: AddressInput;
  onEdit?: () => void;
}

export function AddressCard({ address, onEdit }: AddressCardProps): ReactElement {
  const { recipientName, line1, line2, city, postcode } = address;

  return (
    <Card variant="list">
      <ListRow
        icon="location-outline"
        title={recipientName || 'Delivery address'}
        subtitle={[line1, line2, `${city} ${postcode}`].filter(Boolean).join('\n')}
        trailing={
          onEdit && (
            <Button
              label="Change"
              aria-label="Change address"
              variant="text"
              size="compact"
              onPress={onEdit}
            />
          )
        }
      />
    </Card>
  );
}
