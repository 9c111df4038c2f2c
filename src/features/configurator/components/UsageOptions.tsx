import type { ReactElement } from 'react';
import { type Control, Controller, useWatch } from 'react-hook-form';

import { isMutuallyExclusive } from '@/engine/energy/loads';
import { LIMITS } from '@/engine/project/limits';
import { CountRow } from '@/shared/components/CountRow';
import { ListCard } from '@/shared/components/ListCard';
import { ToggleRow } from '@/shared/components/ToggleRow';

import {
  type ApplianceFormInput,
  type ApplianceFormOutput,
  applianceFormSchema,
} from '../schemas/applianceForm.schema';

interface UsageOptionsProps {
  control: Control<ApplianceFormInput, unknown, ApplianceFormOutput>;
}

export function UsageOptions({ control }: UsageOptionsProps): ReactElement {
  const [kind, wattsText] = useWatch({ control, name: ['kind', 'watts'] });
  const watts = applianceFormSchema.shape.watts.safeParse(wattsText).data ?? 0;

  return (
    <ListCard>
      <Controller
        control={control}
        name="qty"
        render={({ field: { value, onChange } }) => (
          <CountRow
            title="How many"
            range={LIMITS.applianceQty}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="hookupOnly"
        render={({ field: { value, onChange } }) => (
          <ToggleRow
            label="Only on hookup"
            description="Used only when the van is plugged in, so never on the battery."
            value={value}
            onChange={onChange}
          />
        )}
      />
      {kind === 'AC' && (
        <Controller
          control={control}
          name="mutuallyExclusive"
          render={({ field: { value, onChange } }) => (
            <ToggleRow
              label="Used on its own"
              description="Never on together with another big appliance, so a smaller inverter will do."
              value={isMutuallyExclusive({ mutuallyExclusive: value, watts })}
              onChange={onChange}
            />
          )}
        />
      )}
    </ListCard>
  );
}
