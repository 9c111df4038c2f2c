import { z } from 'zod';

import { createRangeSchema, idSchema, nameSchema } from './field.schema';
import { LIMITS } from './limits';

export const APPLIANCE_KINDS = ['DC', 'AC'] as const;
export type ApplianceKind = (typeof APPLIANCE_KINDS)[number];

export const applianceSchema = z.object({
  /** The standard list's id, or a generated id for a custom appliance. */
  id: idSchema,
  name: nameSchema,
  watts: createRangeSchema(LIMITS.applianceWatts),
  kind: z.enum(APPLIANCE_KINDS),
  hoursPerDay: createRangeSchema(LIMITS.hoursPerDay),
  enabled: z.boolean(),
  custom: z.boolean().default(false),
  surgeFactor: createRangeSchema(LIMITS.surgeFactor).default(1),
  qty: createRangeSchema(LIMITS.applianceQty).int().default(1),
  hookupOnly: z.boolean().default(false),
  /** "Used on its own". Null derives the value from `watts`. */
  mutuallyExclusive: z.boolean().nullable().default(null),
  /** The maker's start-up or maximum current for one unit. */
  circuitCurrentA: createRangeSchema(LIMITS.circuitCurrentA).nullable().default(null),
  /** The maker's fuse rating. */
  circuitFuseA: createRangeSchema(LIMITS.circuitCurrentA).nullable().default(null),
});

export type Appliance = z.infer<typeof applianceSchema>;
