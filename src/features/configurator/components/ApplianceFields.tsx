import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import type { ApplianceKind } from '@/engine/project/appliance.schema';
import { FormNumberField } from '@/shared/components/FormNumberField';
import { FormTextField } from '@/shared/components/FormTextField';
import { SegmentedControl } from '@/shared/components/SegmentedControl';

import type { ApplianceFormInput, ApplianceFormOutput } from '../schemas/applianceForm.schema';
import { DurationField } from './DurationField';
import { UsageOptions } from './UsageOptions';

const KIND_OPTIONS = [
  { value: 'DC', label: '12 V DC', caption: 'Wired in or USB' },
  { value: 'AC', label: '230 V AC', caption: 'Three-pin plug' },
] as const;

interface ApplianceFieldsProps extends Pick<
  UseFormReturn<ApplianceFormInput, unknown, ApplianceFormOutput>,
  'control' | 'setValue'
> {
  /** A standard appliance's name, supply and start-up current are fixed. */
  isCustom: boolean;
}

export function ApplianceFields({
  control,
  setValue,
  isCustom,
}: ApplianceFieldsProps): ReactElement {
  const kind = useWatch({ control, name: 'kind' });

  function changeKind(nextKind: ApplianceKind): void {
    setValue('kind', nextKind, { shouldDirty: true });
    // A hidden field must neither block the save nor affect the plan.
    setValue(nextKind === 'AC' ? 'circuitCurrentA' : 'surgeFactor', '', { shouldValidate: true });
  }

  return (
    <>
      {isCustom && (
        <FormTextField
          control={control}
          name="name"
          label="Name"
          placeholder="Ice maker, projector, drill charger…"
        />
      )}
      <FormNumberField
        control={control}
        name="watts"
        label="Power in watts"
        unit="W"
        hint="On its label, or its volts times its amps."
      />
      <DurationField control={control} />
      {isCustom && (
        <SegmentedControl
          label="Supply"
          options={KIND_OPTIONS}
          value={kind}
          onChange={changeKind}
        />
      )}
      <UsageOptions control={control} />
      {kind === 'AC' && (
        <FormNumberField
          control={control}
          name="surgeFactor"
          label="Start-up surge (optional)"
          unit="times"
          hint="Motors briefly draw a multiple of their watts. Leave it empty for kettles, heaters and chargers."
        />
      )}
      {kind === 'DC' && isCustom && (
        <FormNumberField
          control={control}
          name="circuitCurrentA"
          label="Start-up current (optional)"
          unit="A"
          hint="Fridges, pumps and diesel heaters draw more as they start. Its manual gives the figure."
        />
      )}
    </>
  );
}
