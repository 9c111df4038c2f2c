import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatLength } from '@/engine/format';
import { formatDrop, formatFuse } from '@/engine/schematic/cableTable';
import { formatGauge } from '@/engine/wiring/cableText';
import type { Cable } from '@/engine/wiring/wiring.types';
import { colors, layout, radii, spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { PressableScale } from '@/shared/components/PressableScale';

import { describeLengthAction } from '../utils/cableDescription';

function FigureTile({ name, value }: { name: string; value: string }): ReactElement {
  return (
    <View accessible style={styles.tile}>
      <AppText variant="small" color="muted">
        {name}
      </AppText>
      <AppText variant="bodyStrong">{value}</AppText>
    </View>
  );
}

interface CableFiguresProps {
  cable: Cable;
  onEditLength: (runId: string) => void;
}

export function CableFigures({ cable, onEditLength }: CableFiguresProps): ReactElement {
  const { runId, fuseA, dropPct, conductorType } = cable;
  const length = formatLength(cable.lengthM);

  return (
    <View style={styles.figures}>
      {runId ? (
        <PressableScale
          role="button"
          aria-label={describeLengthAction(cable)}
          onPress={() => onEditLength(runId)}
          style={[styles.tile, styles.editable]}
        >
          <View style={styles.editableName}>
            <AppText variant="small" color="accent">
              Length
            </AppText>
            <Icon name="create-outline" size={13} color="accent" />
          </View>
          <AppText variant="bodyStrong">{length}</AppText>
        </PressableScale>
      ) : (
        <FigureTile name="Length" value={length} />
      )}
      <FigureTile name="Gauge" value={formatGauge(cable)} />
      {fuseA !== null && (
        <FigureTile
          name={conductorType === 'mains' ? 'Breaker' : 'Fuse'}
          value={formatFuse(cable)}
        />
      )}
      {dropPct !== null && <FigureTile name="Drop" value={formatDrop(cable)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { ...layout.wrap, gap: spacing.xs },
  tile: {
    flexGrow: 1,
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  editable: { backgroundColor: colors.accentTint },
  editableName: { ...layout.rowBetween, columnGap: spacing.xxs },
});
