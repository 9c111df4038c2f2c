import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing } from '@/lib/theme';
import { IconButton } from '@/shared/components/IconButton';

import { FIT_ZOOM_FACTOR } from '../utils/camera';

const ZOOM_STEP = 1.5;

export function ZoomControls({ onZoom }: { onZoom: (factor: number) => void }): ReactElement {
  return (
    <View style={styles.controls}>
      <IconButton variant="plain" icon="add" label="Zoom in" onPress={() => onZoom(ZOOM_STEP)} />
      <IconButton
        variant="plain"
        icon="remove"
        label="Zoom out"
        onPress={() => onZoom(1 / ZOOM_STEP)}
      />
      <IconButton
        variant="plain"
        icon="scan-outline"
        label="Show the whole diagram"
        onPress={() => onZoom(FIT_ZOOM_FACTOR)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.iconButton,
    borderColor: colors.borderStrong,
    backgroundColor: colors.white,
    ...shadows.card,
  },
});
