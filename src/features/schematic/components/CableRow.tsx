import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatGauge, formatInlineName } from '@/engine/wiring/cableText';
import type { Cable } from '@/engine/wiring/wiring.types';
import { layout, radii, spacing, tones } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { CableLabel } from '@/shared/components/CableLabel';
import { Icon } from '@/shared/components/Icon';
import { PressableScale } from '@/shared/components/PressableScale';

import { describeCable, describeProtection } from '../utils/cableDescription';
import { CableLengthCell } from './CableLengthCell';

/** At 100% text size, a narrower window puts the gauge and fuse below the names. */
const MIN_WINDOW_WIDTH_FOR_COLUMNS = 375;
/** At 100% text size, names with less room than this wrap below the label. */
const MIN_NAMES_WIDTH = 112;

export interface CableActions {
  onOpenCable: (cableId: string) => void;
  onEditLength: (runId: string) => void;
}

export function CableRow({
  cable,
  onOpenCable,
  onEditLength,
}: CableActions & { cable: Cable }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const { fault } = cable;
  const hasColumns = width / fontScale >= MIN_WINDOW_WIDTH_FOR_COLUMNS && !fault;
  const gauge = cable.supplied ? 'Ready-made' : formatGauge(cable);
  const protection = describeProtection(cable);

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
        <View style={[styles.names, { flexBasis: MIN_NAMES_WIDTH * fontScale }]}>
          <View style={layout.fill}>
            <AppText variant="captionStrong">{cable.fromName}</AppText>
            <AppText variant="caption" color={fault ? 'secondary' : 'muted'}>
              to {formatInlineName(cable.toName)}
            </AppText>
            {!hasColumns && (
              <AppText
                variant="captionStrong"
                color={fault ? 'error' : 'primary'}
                style={styles.summary}
              >
                {fault
                  ? `${gauge}. ${fault.remedy}`
                  : [gauge, protection].filter(Boolean).join(' · ')}
              </AppText>
            )}
          </View>
          {hasColumns && (
            <View style={styles.ratings}>
              <AppText variant="captionStrong">{gauge}</AppText>
              {protection !== null && (
                <AppText variant="small" color="muted">
                  {protection}
                </AppText>
              )}
            </View>
          )}
        </View>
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
  cable: { ...layout.wrap, flex: 1, alignItems: 'center', paddingVertical: spacing.lg },
  label: { alignItems: 'center', gap: spacing.xs },
  names: { ...layout.row, gap: spacing.sm, flexGrow: 1, flexShrink: 1 },
  summary: { marginTop: spacing.xxs },
  ratings: { alignItems: 'flex-end', gap: spacing.xxs },
});
