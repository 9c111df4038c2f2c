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

/** Ids are unique because edits and cable ids refer to an appliance by its id. */
export const applianceListSchema = z
  .array(applianceSchema)
  .max(LIMITS.applianceCount.max)
  .superRefine((appliances, context) => {
    const ids = appliances.map(({ id }) => id);
    const index = ids.findIndex((id, idIndex) => ids.indexOf(id) < idIndex);
    if (index < 0) return;
    const message = `must be unique, got ${JSON.stringify(ids[index])} more than once`;
    context.addIssue({ code: 'custom', path: [index, 'id'], message });
  });
