import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { selectSystem } from '@/engine/components/selectSystem';
import { formatNumber } from '@/engine/format';
import { colors, layout, radii, shadows, sizes, spacing, type TextColor } from '@/lib/theme';
import { AnimatedNumber } from '@/shared/components/AnimatedNumber';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { useCatalogue } from '@/shared/hooks/useCatalogue';
import { useProject } from '@/stores/projectStore';

import { EnergyBreakdown } from './EnergyBreakdown';

interface EnergyBarProps {
  projectId: string;
  onOpenResults: () => void;
}

interface LiveFigureProps {
  value: number;
  unit: string;
  caption: string;
  color: TextColor;
}

function LiveFigure({ value, unit, caption, color }: LiveFigureProps): ReactElement {
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      style={styles.column}
      aria-label={`${formatNumber(value)} ${unit} ${caption}`}
    >
      <View style={styles.figure}>
        <AnimatedNumber value={value} variant="figure" color={color} />
        <AppText variant="captionStrong" color="inverseMuted">
          {` ${unit}`}
        </AppText>
      </View>
      <AppText variant="caption" color="inverseMuted">
        {caption}
      </AppText>
    </View>
  );
}

export function EnergyBar({ projectId, onOpenResults }: EnergyBarProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  const isNarrow = useWindowDimensions().width < sizes.regularWidth;
  const catalogue = useCatalogue();
  const project = useProject(projectId);
  if (!project) return null;
  // The bar needs no wiring, which is most of the cost of a full plan.
  const { energy, sizing } = selectSystem(project, catalogue);

  return (
    <View style={[styles.bar, { marginBottom: Math.max(insets.bottom, spacing.md) }]}>
      <EnergyBreakdown energy={energy} />
      <View style={styles.summary}>
        <LiveFigure value={energy.dailyWh} unit="Wh" caption="each day" color="inverse" />
        <LiveFigure value={sizing.batteryAh} unit="Ah" caption="battery" color="inverseAccent" />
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
  column: { flexGrow: 2 },
  figure: { flexDirection: 'row', alignItems: 'baseline' },
  button: { flexGrow: 1, boxShadow: 'none' },
});
