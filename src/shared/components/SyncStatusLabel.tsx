import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, spacing } from '@/lib/theme';

import { useSyncStatus } from '../hooks/useSyncStatus';
import { SYNC_STATUS_DISPLAYS } from '../utils/syncStatusDisplay';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function SyncStatusLabel(): ReactElement {
  const status = useSyncStatus();
  const { label, icon, tone } = SYNC_STATUS_DISPLAYS[status];

  return (
    <View role="status" style={styles.row}>
      <Icon name={icon} size={16} color={tone} />
      <AppText variant="caption" color={tone === 'error' ? 'error' : 'muted'} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, gap: spacing.xs + spacing.xxs },
  label: { flexShrink: 1 },
});
