import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { FormNumberField } from '@/shared/components/FormNumberField';
import { SegmentedControl } from '@/shared/components/SegmentedControl';

import type { ApplianceFormInput, ApplianceFormOutput } from '../schemas/applianceForm.schema';

const UNIT_OPTIONS = [
  { value: 'hours', label: 'Hours' },
  { value: 'minutes', label: 'Minutes' },
] as const;

interface DurationFieldProps {
  control: Control<ApplianceFormInput, unknown, ApplianceFormOutput>;
}

export function DurationField({ control }: DurationFieldProps): ReactElement {
  const {
    field: { value: unit, onChange: setUnit },
  } = useController({ control, name: 'hoursPerDay.unit', rules: { deps: 'hoursPerDay.amount' } });
  const label = unit === 'hours' ? 'Hours per day' : 'Minutes per day';

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="captionStrong" color="secondary">
        {label}
      </AppText>
      <View style={styles.columns}>
        <View style={styles.column}>
          <FormNumberField
            control={control}
            name="hoursPerDay.amount"
            label={label}
            isLabelHidden
          />
        </View>
        <View style={[styles.column, styles.unitColumn]}>
          <SegmentedControl
            label="Time unit"
            options={UNIT_OPTIONS}
            value={unit}
            onChange={setUnit}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs + spacing.xxs },
  columns: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1 },
  unitColumn: { paddingTop: spacing.xs },
});
