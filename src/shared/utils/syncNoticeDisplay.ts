import type { SyncNotice } from '@/stores/records/projectRecord.schema';

interface SyncNoticeDisplay {
  badge: string;
  title: string;
  message: string;
}

export const SYNC_NOTICE_DISPLAYS: Record<SyncNotice, SyncNoticeDisplay> = {
  newerCopyLoaded: {
    badge: 'Updated',
    title: 'Newer copy loaded',
    message:
      'This build also changed on another device. The changes you made here are kept as a separate build.',
  },
  conflictCopy: {
    badge: 'Kept for you',
    title: 'We kept both versions',
    message:
      'Two devices changed the same build, so this copy holds one device’s changes. Delete it if you don’t need it.',
  },
  recoveredCopy: {
    badge: 'Recovered',
    title: 'We recovered your changes',
    message: 'The original was deleted on another device before your changes had synced.',
  },
  deleteReverted: {
    badge: 'Restored',
    title: 'We brought this build back',
    message:
      'It has changes from another device that you hadn’t seen. Delete it again if you don’t need them.',
  },
};
