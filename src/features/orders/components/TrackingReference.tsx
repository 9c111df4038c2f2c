import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, layout, radii, spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { IconButton } from '@/shared/components/IconButton';
import { showToast } from '@/shared/utils/toast';

export function TrackingReference({ trackingRef }: { trackingRef: string }): ReactElement {
  async function copyReference(): Promise<void> {
    await setStringAsync(trackingRef);
    showToast({ message: 'Tracking reference copied' });
  }

  return (
    <View style={styles.panel}>
      <View style={layout.fill}>
        <AppText variant="label" color="muted">
          Tracking
        </AppText>
        <AppText variant="bodyStrong" selectable>
          {trackingRef}
        </AppText>
      </View>
      <IconButton
        icon="copy-outline"
        label="Copy tracking reference"
        variant="plain"
        onPress={copyReference}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    ...layout.row,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.iconButton,
    backgroundColor: colors.white,
  },
});
