import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatLength } from '@/engine/format';
import { formatDrop, formatFuse, isLengthEstimated } from '@/engine/schematic/cableTable';
import { formatGauge } from '@/engine/wiring/cableText';
import type { Cable } from '@/engine/wiring/wiring.types';
import { colors, layout, radii, spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { PressableScale } from '@/shared/components/PressableScale';

import { describeLengthAction } from '../utils/cableDescription';

function FigureText({ name, value }: { name: string; value: string }): ReactElement {
  return (
    <View>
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
  const { runId } = cable;
  const length = {
    name: isLengthEstimated(cable) ? 'Est. length' : 'Length',
    value: formatLength(cable.lengthM),
  };
  const fixedFigures = [
    ...(runId ? [] : [length]),
    { name: 'Gauge', value: formatGauge(cable) },
    { name: cable.conductorType === 'mains' ? 'Breaker' : 'Fuse', value: formatFuse(cable) },
    { name: 'Drop', value: formatDrop(cable) },
  ];

  return (
    <View style={styles.figures}>
      {runId && (
        <PressableScale
          role="button"
          aria-label={describeLengthAction(cable)}
          onPress={() => onEditLength(runId)}
          style={[styles.tile, styles.editable]}
        >
          <FigureText {...length} />
          <Icon name="pencil" size={14} color="accent" />
        </PressableScale>
      )}
      {fixedFigures.map((figure) => (
        <View accessible key={figure.name} style={styles.tile}>
          <FigureText {...figure} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { ...layout.wrap, gap: spacing.xs + spacing.xxs },
  tile: {
    flexGrow: 1,
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  editable: { ...layout.rowBetween, columnGap: spacing.xxs, backgroundColor: colors.accentTint },
});
