import type { ReactElement } from 'react';

import type { PlanComponent } from '@/engine/components/component.types';
import { Badge } from '@/shared/components/Badge';

export function OwnershipBadge({ component }: { component: PlanComponent }): ReactElement | null {
  const { ownership, qty, ownedQty, orderedQty } = component;

  switch (ownership) {
    case 'recommended':
      return null;
    case 'chosen':
      return <Badge tone="info" label="Your choice" />;
    case 'owned':
      return (
        <Badge
          tone="success"
          icon="checkmark"
          label={ownedQty < qty ? `You have ${ownedQty} of ${qty}` : 'You have this'}
        />
      );
    case 'ordered':
      return (
        <Badge
          tone="success"
          icon="checkmark"
          label={orderedQty < qty ? `${orderedQty} of ${qty} ordered` : 'Ordered'}
        />
      );
  }
}
