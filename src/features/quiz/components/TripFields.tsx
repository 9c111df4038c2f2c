import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { layout } from '@/lib/theme';
import { Chip } from '@/shared/components/Chip';
import { FormNumberField } from '@/shared/components/FormNumberField';
import { GlossaryTerm } from '@/shared/components/GlossaryTerm';

import type { StepFieldsProps } from '../utils/quizValues';

const TRIP_PRESETS = [
  { label: 'Weekend', days: '2' },
  { label: 'Week', days: '7' },
  { label: 'Fortnight', days: '14' },
  { label: 'All year', days: '365' },
];

export function TripFields({ control }: StepFieldsProps): ReactElement {
  const { field } = useController({ control, name: 'tripDays' });

  return (
    <>
      <FormNumberField control={control} name="tripDays" label="Trip length" unit="days" integer />
      <View role="group" aria-label="Common trips" style={layout.chips}>
        {TRIP_PRESETS.map(({ label, days }) => (
          <Chip
            key={label}
            label={label}
            isSelected={field.value === days}
            onPress={() => field.onChange(days)}
          />
        ))}
      </View>
      <FormNumberField
        control={control}
        name="offGridDays"
        label="Days without hookup"
        unit="days"
        hint="The longest you’ll go without plugging in."
        integer
      />
      <GlossaryTerm term="hookup" />
    </>
  );
}
