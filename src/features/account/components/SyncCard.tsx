import type { ReactElement } from 'react';

import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { useSyncStatus } from '@/shared/hooks/useSyncStatus';
import { SYNC_STATUS_DISPLAYS } from '@/shared/utils/syncStatusDisplay';
import { retrySync } from '@/stores/projectSync';

export function SyncCard(): ReactElement {
  const status = useSyncStatus();
  const { label, description, icon, tone } = SYNC_STATUS_DISPLAYS[status];

  return (
    <ListCard>
      <ListRow icon={icon} iconTone={tone} title={label} subtitle={description} />
      {status === 'retrying' && (
        <ListRow icon="refresh" title="Try again now" showChevron={false} onPress={retrySync} />
      )}
    </ListCard>
  );
}
