import { z } from 'zod';

import { MINUTES_PER_HOUR } from '@/engine/format';
import { type Appliance, APPLIANCE_KINDS } from '@/engine/project/appliance.schema';
import { LIMITS } from '@/engine/project/limits';
import { removeFloatError } from '@/engine/rounding';
import { nameInputSchema } from '@/shared/utils/nameInput.schema';
import {
  createNumberInputSchema,
  createOptionalNumberInputSchema,
} from '@/shared/utils/numberInput.schema';

const MINUTES_RANGE = {
  min: LIMITS.hoursPerDay.min,
  max: LIMITS.hoursPerDay.max * MINUTES_PER_HOUR,
};

/** Converts a typed duration to hours. */
const durationSchema = z
  .discriminatedUnion('unit', [
    z.object({
      unit: z.literal('hours'),
      amount: createNumberInputSchema({
        range: LIMITS.hoursPerDay,
        subject: 'a time',
        unit: 'hours',
      }),
    }),
    z.object({
      unit: z.literal('minutes'),
      amount: createNumberInputSchema({ range: MINUTES_RANGE, subject: 'a time', unit: 'minutes' }),
    }),
  ])
  .transform(({ unit, amount }) => (unit === 'hours' ? amount : amount / MINUTES_PER_HOUR));

export const applianceFormSchema = z.object({
  name: nameInputSchema,
  kind: z.enum(APPLIANCE_KINDS),
  watts: createNumberInputSchema({ range: LIMITS.applianceWatts, subject: 'a power', unit: 'W' }),
  hoursPerDay: durationSchema,
  qty: z.number(),
  hookupOnly: z.boolean(),
  mutuallyExclusive: z.boolean().nullable(),
  surgeFactor: createOptionalNumberInputSchema({
    range: LIMITS.surgeFactor,
    subject: 'a number',
  }).transform((factor) => factor ?? 1),
  circuitCurrentA: createOptionalNumberInputSchema({
    range: LIMITS.circuitCurrentA,
    subject: 'a current',
    unit: 'A',
  }),
});

export type ApplianceFormInput = z.input<typeof applianceFormSchema>;
export type ApplianceFormOutput = z.output<typeof applianceFormSchema>;

export const EMPTY_APPLIANCE_INPUT: ApplianceFormInput = {
  name: '',
  kind: 'DC',
  watts: '',
  hoursPerDay: { unit: 'hours', amount: '' },
  qty: 1,
  hookupOnly: false,
  mutuallyExclusive: null,
  surgeFactor: '',
  circuitCurrentA: '',
};

/** Uses minutes for a short use, and where hours would be a recurring decimal. */
function createDurationInput(hours: number): ApplianceFormInput['hoursPerDay'] {
  const isRoundHours = hours === 0 || (hours >= 1 && Number(hours.toFixed(2)) === hours);
  return isRoundHours
    ? { unit: 'hours', amount: String(hours) }
    : { unit: 'minutes', amount: String(removeFloatError(hours * MINUTES_PER_HOUR)) };
}

export function createApplianceInput(appliance: Appliance): ApplianceFormInput {
  const { name, kind, qty, hookupOnly, mutuallyExclusive } = appliance;
  return {
    name,
    kind,
    watts: String(appliance.watts),
    hoursPerDay: createDurationInput(appliance.hoursPerDay),
    qty,
    hookupOnly,
    mutuallyExclusive,
    surgeFactor: appliance.surgeFactor === 1 ? '' : String(appliance.surgeFactor),
    circuitCurrentA: String(appliance.circuitCurrentA ?? ''),
  };
}
