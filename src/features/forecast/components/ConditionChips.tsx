import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MONTH_NAMES } from '@/engine/forecast/calendar';
import type { TripConditions } from '@/engine/forecast/conditions';
import { MAX_DRIVING_MINUTES } from '@/engine/forecast/drivingNeed';
import { REGION_IDS, REGIONS } from '@/engine/forecast/regions';
import { formatDuration, MINUTES_PER_HOUR } from '@/engine/format';
import { spacing } from '@/lib/theme';

import { ChoiceChip } from './ChoiceChip';

const DRIVING_MINUTE_OPTIONS = [0, 15, 30, 45, 60, 90, 120, 180, 240, 360, MAX_DRIVING_MINUTES];

interface ConditionChipsProps {
  conditions: TripConditions;
  onChange: (changes: Partial<TripConditions>) => void;
}

function formatDrivingOption(minutes: number): string {
  return minutes === 0 ? 'No driving' : `${formatDuration(minutes / MINUTES_PER_HOUR)} driving`;
}

export function ConditionChips({ conditions, onChange }: ConditionChipsProps): ReactElement {
  return (
    <View style={styles.row}>
      <ChoiceChip
        isHighlighted
        title="When are you going?"
        values={MONTH_NAMES}
        value={conditions.month}
        formatValue={String}
        onChange={(month) => onChange({ month })}
      />
      <ChoiceChip
        title="Where are you going?"
        values={REGION_IDS}
        value={conditions.regionId}
        formatValue={(regionId) => REGIONS[regionId].name}
        onChange={(regionId) => onChange({ regionId })}
      />
      <ChoiceChip
        title="How long will you drive each day?"
        values={DRIVING_MINUTE_OPTIONS}
        value={conditions.drivingMinutesPerDay}
        formatValue={formatDrivingOption}
        onChange={(drivingMinutesPerDay) => onChange({ drivingMinutesPerDay })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
