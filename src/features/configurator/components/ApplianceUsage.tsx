import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getApplianceGroup } from '@/engine/appliances/standardAppliances';
import { calculateApplianceWh } from '@/engine/energy/dailyEnergy';
import { formatDuration, formatNumber } from '@/engine/format';
import type { Appliance } from '@/engine/project/appliance.schema';
import { LIMITS } from '@/engine/project/limits';
import { layout, radii, spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Badge } from '@/shared/components/Badge';
import { Stepper } from '@/shared/components/Stepper';

import { decreaseDuration, increaseDuration } from '../utils/durationSteps';
import { GROUP_COLORS } from '../utils/groupColors';

/** The width of the row's icon and its gap, which aligns the stepper with the name. */
const INDENT = 52;

interface ApplianceUsageProps {
  appliance: Appliance;
  onChangeHours: (hoursPerDay: number) => void;
}

export function ApplianceUsage({ appliance, onChangeHours }: ApplianceUsageProps): ReactElement {
  const { id, name, hoursPerDay, hookupOnly } = appliance;

  return (
    <View style={styles.usage}>
      <Stepper
        label={`daily use of ${name}`}
        valueText={formatDuration(hoursPerDay)}
        canDecrease={hoursPerDay > LIMITS.hoursPerDay.min}
        canIncrease={hoursPerDay < LIMITS.hoursPerDay.max}
        onDecrease={() => onChangeHours(decreaseDuration(hoursPerDay))}
        onIncrease={() => onChangeHours(increaseDuration(hoursPerDay))}
      />
      {hookupOnly ? (
        <Badge label="Hookup only" tone="neutral" />
      ) : (
        <View style={styles.energy}>
          <View style={[styles.dot, { backgroundColor: GROUP_COLORS[getApplianceGroup(id)] }]} />
          <AppText variant="captionStrong" color="secondary" tabular>
            {formatNumber(calculateApplianceWh(appliance))} Wh
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  usage: {
    ...layout.rowBetween,
    columnGap: spacing.xs,
    marginTop: -spacing.md,
    marginLeft: INDENT,
    paddingBottom: spacing.xs,
  },
  energy: { ...layout.row, gap: spacing.xs + spacing.xxs },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
});
