import { z } from 'zod';

import { applianceListSchema } from './appliance.schema';
import { createRangeSchema, idSchema, nameSchema } from './field.schema';
import { LIMITS } from './limits';
import { partChoicesSchema } from './partChoice.schema';

export const WHEELBASES = ['short', 'medium', 'long'] as const;
export const USAGES = ['weekend', 'fulltime', 'ski', 'offgrid', 'festival'] as const;
export const CLIMATES = ['mild', 'winter'] as const;
export const COOKING_TYPES = ['gas', 'induction'] as const;
export const SYSTEM_TIERS = ['budget', 'premium', 'topspec'] as const;
export const MONITOR_TIERS = ['shunt', 'compact', 'touchscreen'] as const;

export type Wheelbase = (typeof WHEELBASES)[number];
export type Usage = (typeof USAGES)[number];
export type Climate = (typeof CLIMATES)[number];
export type Cooking = (typeof COOKING_TYPES)[number];
export type SystemTier = (typeof SYSTEM_TIERS)[number];
export type MonitorTier = (typeof MONITOR_TIERS)[number];

const cartOverrideSchema = z.object({
  sku: idSchema,
  /** The total quantity, paid units included; 0 removes the line. */
  qty: z.int().min(0),
  /** True for a part added by search. Other overrides apply only while the plan has the SKU. */
  added: z.boolean().default(false),
  /** The plan's quantity at checkout, which a paid battery or panel keeps whatever `qty` is. */
  plannedQty: z.int().min(0).nullish(),
});

/** Fractions of the floor plan: `x` from nearside to offside, `y` from front to rear. */
const layoutPositionSchema = z.object({ x: z.number().min(0).max(1), y: z.number().min(0).max(1) });

const orderedLineSchema = z.object({ sku: idSchema, qty: z.int().min(1) });

const orderedTerminationSchema = z.object({ kind: z.string(), stud: z.string().nullish() });

const orderedCableSchema = z.object({
  id: z.string(),
  label: z.string(),
  lengthM: z.number(),
  gaugeMm2: z.number().nullable(),
  conductorCount: z.int(),
  fromTermination: orderedTerminationSchema.nullish(),
  toTermination: orderedTerminationSchema.nullish(),
});

export const projectSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    vanModel: z.string().trim().max(LIMITS.vanModelLength.max),
    wheelbase: z.enum(WHEELBASES),
    roofAreaM2: createRangeSchema(LIMITS.roofAreaM2),
    usage: z.enum(USAGES),
    tripDays: createRangeSchema(LIMITS.tripDays).int(),
    offGridDays: createRangeSchema(LIMITS.offGridDays).int(),
    climate: z.enum(CLIMATES),
    cooking: z.enum(COOKING_TYPES),
    alternatorA: createRangeSchema(LIMITS.alternatorA).int(),
    systemTier: z.enum(SYSTEM_TIERS),
    monitorTier: z.enum(MONITOR_TIERS),
    /** Enabled, edited and custom appliances. Untouched standard ones are not stored. */
    appliances: applianceListSchema,
    cartOverrides: z.array(cartOverrideSchema).default([]),
    /** One-way lengths, by cable run id. */
    measuredLengthsM: z.record(z.string(), createRangeSchema(LIMITS.cableLengthM)).default({}),
    /** By layout point id. */
    layoutPositions: z.record(z.string(), layoutPositionSchema).default({}),
    partChoices: partChoicesSchema.default({}),
    /** By fitting step id: the step's fingerprint when the builder ticked it. */
    completedSteps: z.record(z.string(), z.string()).default({}),

    // The server derives the next three fields from paid orders.
    schematicUnlocked: z.boolean().default(false),
    /** One line per SKU, the most recently ordered last. */
    orderedLines: z.array(orderedLineSchema).default([]),
    /** One record per cable id, from the most recent kit that contains it. */
    orderedCables: z.array(orderedCableSchema).default([]),
  })
  .refine((project) => project.offGridDays <= project.tripDays, {
    path: ['offGridDays'],
    error: 'must not exceed tripDays',
  });

export type Project = z.infer<typeof projectSchema>;
export type CartOverride = z.infer<typeof cartOverrideSchema>;
export type LayoutPosition = z.infer<typeof layoutPositionSchema>;
export type OrderedCable = z.infer<typeof orderedCableSchema>;
