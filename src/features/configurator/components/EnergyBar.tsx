import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, layout, radii, shadows, sizes, spacing } from '@/lib/theme';
import { Button } from '@/shared/components/Button';

import { EnergyBreakdown } from './EnergyBreakdown';
import { EnergyFigures } from './EnergyFigures';

interface EnergyBarProps {
  projectId: string;
  onOpenResults: () => void;
}

export function EnergyBar({ projectId, onOpenResults }: EnergyBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isNarrow = useWindowDimensions().width < sizes.regularWidth;

  return (
    <View style={[styles.bar, { marginBottom: Math.max(insets.bottom, spacing.md) }]}>
      <EnergyBreakdown projectId={projectId} />
      <View style={styles.summary}>
        <EnergyFigures projectId={projectId} />
        <Button
          label="Results"
          size="compact"
          trailingIcon={isNarrow ? undefined : 'arrow-forward'}
          onPress={onOpenResults}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.md,
    marginHorizontal: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.md,
    borderRadius: radii.card + spacing.xs,
    backgroundColor: colors.inverseSurface,
    ...shadows.floating,
  },
  summary: { ...layout.rowBetween, rowGap: spacing.sm },
  button: { flexGrow: 1, boxShadow: 'none' },
});
