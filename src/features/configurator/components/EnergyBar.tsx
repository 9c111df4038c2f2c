import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { selectSystem } from '@/engine/components/selectSystem';
import { colors, layout, radii, shadows, sizes, spacing } from '@/lib/theme';
import { Button } from '@/shared/components/Button';
import { useCatalogue } from '@/shared/hooks/useCatalogue';
import { useProject } from '@/stores/projectStore';

import { EnergyBreakdown } from './EnergyBreakdown';
import { EnergyFigures } from './EnergyFigures';

interface EnergyBarProps {
  projectId: string;
  onOpenResults: () => void;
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
        <EnergyFigures sizing={sizing} />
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
