import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { ChipGroup } from '@/shared/components/ChipGroup';
import { FormNumberField } from '@/shared/components/FormNumberField';
import { GlossaryTerm } from '@/shared/components/GlossaryTerm';

import type { StepFieldsProps } from '../utils/quizValues';

const TRIP_PRESETS = [
  { label: 'Weekend', value: '2' },
  { label: 'Week', value: '7' },
  { label: 'Fortnight', value: '14' },
  { label: 'All year', value: '365' },
];

export function TripFields({ control }: StepFieldsProps): ReactElement {
  const { field } = useController({ control, name: 'tripDays' });

  return (
    <>
      <FormNumberField control={control} name="tripDays" label="Trip length" unit="days" integer />
      <ChipGroup
        label="Common trips"
        options={TRIP_PRESETS}
        value={field.value ?? ''}
        onChange={field.onChange}
      />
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
