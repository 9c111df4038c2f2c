import type { ReactElement } from 'react';

import { ErrorState } from '@/shared/components/ErrorState';
import { OFFLINE_ORDERING_MESSAGE } from '@/shared/utils/offlineMessage';

export function OfflineState(): ReactElement {
  return (
    <ErrorState
      variant="offline"
      title={OFFLINE_ORDERING_MESSAGE}
      message="Nothing has been ordered. Your shopping list is saved, and checkout will open when you’re back online."
    />
  );
}
