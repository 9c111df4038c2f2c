import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatFuse } from '@/engine/schematic/cableTable';
import { formatGauge, formatInlineName } from '@/engine/wiring/cableText';
import type { Cable } from '@/engine/wiring/wiring.types';
import { layout, radii, spacing, tones } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { CableLabel } from '@/shared/components/CableLabel';
import { Icon } from '@/shared/components/Icon';
import { PressableScale } from '@/shared/components/PressableScale';

import { COLUMN_WIDTHS, useHasColumns } from '../hooks/useHasColumns';
import { describeCable, describeProtection } from '../utils/cableDescription';
import { CableLengthCell } from './CableLengthCell';

export interface CableActions {
  onOpenCable: (cableId: string) => void;
  onEditLength: (runId: string) => void;
}

export function CableRow({
  cable,
  onOpenCable,
  onEditLength,
}: CableActions & { cable: Cable }): ReactElement {
  const { fault } = cable;
  const hasColumns = useHasColumns() && !fault;
  const summary = fault
    ? `${formatGauge(cable)}. ${fault.remedy}`
    : [formatGauge(cable), describeProtection(cable)].filter(Boolean).join(' · ');

  return (
    <View style={[styles.row, fault && styles.fault]}>
      <PressableScale
        role="button"
        aria-label={describeCable(cable)}
        onPress={() => onOpenCable(cable.id)}
        style={styles.cable}
      >
        <View style={styles.label}>
          <CableLabel cable={cable} />
          {fault && <Icon name="warning" color="error" />}
        </View>
        <View style={layout.fill}>
          <AppText variant="captionStrong">{cable.fromName}</AppText>
          <AppText variant="caption" color={fault ? 'secondary' : 'muted'}>
            to {formatInlineName(cable.toName)}
          </AppText>
          {!hasColumns && (
            <AppText variant="captionStrong" color={fault ? 'error' : 'primary'}>
              {summary}
            </AppText>
          )}
        </View>
        {hasColumns && (
          <>
            <AppText variant="captionStrong" align="right" style={{ width: COLUMN_WIDTHS.gauge }}>
              {formatGauge(cable)}
            </AppText>
            <AppText variant="caption" align="right" style={{ width: COLUMN_WIDTHS.fuse }}>
              {formatFuse(cable)}
            </AppText>
          </>
        )}
      </PressableScale>
      <CableLengthCell cable={cable} onEditLength={onEditLength} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...layout.row,
    gap: spacing.sm,
    marginHorizontal: -spacing.md,
    paddingHorizontal: spacing.sm,
  },
  fault: {
    marginVertical: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: tones.error.background,
  },
  cable: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  label: { alignItems: 'center', gap: spacing.xs, marginRight: spacing.sm },
});
