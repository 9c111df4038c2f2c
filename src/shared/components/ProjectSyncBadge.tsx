import type { ReactElement } from 'react';

import type { ProjectRecord } from '@/stores/records/projectRecord.schema';

import { SYNC_NOTICE_DISPLAYS } from '../utils/syncNoticeDisplay';
import { Badge } from './Badge';

export function ProjectSyncBadge({ record }: { record: ProjectRecord }): ReactElement | null {
  if (record.rejection) {
    return <Badge label="Not synced" tone="warning" icon="cloud-offline" />;
  }
  return record.notice && <Badge label={SYNC_NOTICE_DISPLAYS[record.notice].badge} tone="info" />;
}
