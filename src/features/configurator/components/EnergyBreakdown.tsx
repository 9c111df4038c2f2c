import { type ReactElement, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { APPLIANCE_GROUP_LABELS } from '@/engine/appliances/standardAppliances';
import { calculateEnergy } from '@/engine/energy/dailyEnergy';
import { formatList, formatNumber } from '@/engine/format';
import { colors, layout, radii, spacing } from '@/lib/theme';
import { useProject } from '@/stores/projectStore';

import { GROUP_COLORS } from '../utils/groupColors';

const SEGMENT_HEIGHT = 6;

/** A stacked bar of daily energy by appliance group. */
export function EnergyBreakdown({ projectId }: { projectId: string }): ReactElement {
  // The figures beside it paint first.
  const project = useDeferredValue(useProject(projectId));
  const { byGroup } = calculateEnergy(project?.appliances ?? []);
  const descriptions = byGroup.map(
    ({ group, dailyWh }) => `${APPLIANCE_GROUP_LABELS[group]} ${formatNumber(dailyWh)} Wh`,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={formatList(descriptions) || 'Nothing uses the battery'}
      style={styles.segments}
    >
      {byGroup.map(({ group, dailyWh }) => (
        <View
          key={group}
          style={[
            styles.segment,
            { flexGrow: Math.ceil(dailyWh), backgroundColor: GROUP_COLORS[group] },
          ]}
        />
      ))}
      {byGroup.length === 0 && <View style={[styles.segment, layout.fill]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: 'row', gap: spacing.xs },
  segment: {
    minWidth: SEGMENT_HEIGHT,
    height: SEGMENT_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.textSecondary,
  },
});
