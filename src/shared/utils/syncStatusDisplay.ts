import type { Tone } from '@/lib/theme';

import type { IconName } from '../components/Icon';

interface SyncStatusDisplay {
  label: string;
  description: string;
  icon: IconName;
  tone: Tone;
}

export const SYNC_STATUS_DISPLAYS = {
  unsaved: {
    label: 'Changes not saved',
    description: 'This phone couldn’t store your latest changes. We’ll keep trying.',
    icon: 'alert-circle-outline',
    tone: 'error',
  },
  local: {
    label: 'Saved on this phone',
    description: 'Your changes aren’t backed up until you sign in.',
    icon: 'phone-portrait-outline',
    tone: 'neutral',
  },
  offline: {
    label: 'Offline · saved on this phone',
    description: 'Keep planning. Your changes will sync when you’re back online.',
    icon: 'cloud-offline-outline',
    tone: 'warning',
  },
  retrying: {
    label: 'Can’t sync · saved on this phone',
    description: 'We can’t reach Vanloom at the moment. We’ll keep trying.',
    icon: 'cloud-offline-outline',
    tone: 'warning',
  },
  saving: {
    label: 'Saving…',
    description: 'Sending your latest changes to your account.',
    icon: 'cloud-upload-outline',
    tone: 'info',
  },
  rejected: {
    label: 'Some changes aren’t synced',
    description: 'Open any build marked “Not synced” to see why. It’s safe on this phone.',
    icon: 'warning-outline',
    tone: 'warning',
  },
  outdated: {
    label: 'Some builds need an app update',
    description: 'They’re safe in your account. Update Vanloom to see them as they are now.',
    icon: 'arrow-up-circle-outline',
    tone: 'warning',
  },
  downloading: {
    label: 'Checking for changes…',
    description: 'Fetching the latest copies of your builds.',
    icon: 'cloud-download-outline',
    tone: 'info',
  },
  saved: {
    label: 'All changes saved',
    description: 'Your builds are backed up, and ready on any device you sign in to.',
    icon: 'cloud-done-outline',
    tone: 'success',
  },
} as const satisfies Record<string, SyncStatusDisplay>;

export type SyncStatus = keyof typeof SYNC_STATUS_DISPLAYS;
