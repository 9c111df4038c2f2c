import type { ReactElement } from 'react';
import { type Control, Controller } from 'react-hook-form';

import type { MainRole } from '@/engine/project/partChoice.schema';
import { CountRow } from '@/shared/components/CountRow';
import { FormNumberField } from '@/shared/components/FormNumberField';
import { FormTextField } from '@/shared/components/FormTextField';
import { GlossaryTerm } from '@/shared/components/GlossaryTerm';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { ToggleRow } from '@/shared/components/ToggleRow';

import {
  type OwnedPartInput,
  type OwnedPartOutput,
  terminalStudSchema,
} from '../schemas/ownedPartForm.schema';
import { QTY_RANGES, RATING_FIELDS } from '../schemas/ratingFields';

const STUD_OPTIONS = terminalStudSchema.options.map((value) => ({ value, label: value }));

interface CustomPartFieldsProps {
  role: MainRole;
  control: Control<OwnedPartInput, unknown, OwnedPartOutput>;
}

export function CustomPartFields({ role, control }: CustomPartFieldsProps): ReactElement {
  const qtyRange = QTY_RANGES[role];

  return (
    <>
      <FormTextField control={control} name="name" label="Make and model" />
      {RATING_FIELDS[role]?.map(({ name, label, hint, unit, integer }) => (
        <FormNumberField
          key={name}
          control={control}
          name={`ratings.${name}`}
          label={label}
          hint={hint}
          unit={unit}
          integer={integer}
        />
      ))}
      {role === 'battery' && <GlossaryTerm term="bms" />}
      <ListCard>
        {qtyRange && (
          <Controller
            control={control}
            name="qty"
            render={({ field: { value, onChange } }) => (
              <CountRow title="How many" range={qtyRange} value={value} onChange={onChange} />
            )}
          />
        )}
        {role === 'battery' && (
          <Controller
            control={control}
            name="selfHeating"
            render={({ field: { value, onChange } }) => (
              <ToggleRow
                label="Self-heating"
                description="It warms itself so that it can charge in frost."
                value={value}
                onChange={onChange}
              />
            )}
          />
        )}
        {role !== 'solarPanel' && (
          <Controller
            control={control}
            name="terminalStud"
            render={({ field: { value, onChange } }) => (
              <ListRow
                title="Terminal bolts"
                subtitle="M8 is 8 mm thick"
                trailing={
                  <SegmentedControl
                    label="Terminal bolts"
                    options={STUD_OPTIONS}
                    value={value}
                    onChange={onChange}
                  />
                }
              />
            )}
          />
        )}
      </ListCard>
    </>
  );
}
