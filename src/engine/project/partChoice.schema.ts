import { z } from 'zod';

import { createRangeSchema, idSchema, nameSchema } from './field.schema';
import { LIMITS, type Range } from './limits';

const SINGLE_UNIT: Range = { min: 1, max: 1 };

const catalogueChoiceSchema = z.object({
  source: z.literal('catalogue'),
  sku: idSchema,
  qty: createRangeSchema(SINGLE_UNIT).int().default(1),
  /** Units that the builder already has, which the cart omits. */
  ownedQty: z.int().min(0).max(LIMITS.panelCount.max).default(0),
});

/** Another brand's part, described by its ratings. The builder owns every unit. */
const customPartSchema = z.object({ source: z.literal('custom'), name: nameSchema });

const batteryQtySchema = createRangeSchema(LIMITS.batteryCount).int().default(1);
const panelQtySchema = createRangeSchema(LIMITS.panelCount).int().default(1);

export const customBatterySchema = customPartSchema.extend({
  qty: batteryQtySchema,
  capacityAh: createRangeSchema(LIMITS.batteryCapacityAh).int(),
  maxDischargeA: createRangeSchema(LIMITS.batteryCurrentA),
  maxChargeA: createRangeSchema(LIMITS.batteryCurrentA),
  selfHeating: z.boolean().default(false),
  terminalStud: z.enum(['M6', 'M8', 'M10']).default('M8'),
});

const customPanelSchema = customPartSchema.extend({
  qty: panelQtySchema,
  ratedPowerW: createRangeSchema(LIMITS.panelPowerW),
  openCircuitVoltageV: createRangeSchema(LIMITS.panelVoltageV),
  maxPowerVoltageV: createRangeSchema(LIMITS.panelVoltageV),
  shortCircuitCurrentA: createRangeSchema(LIMITS.panelCurrentA),
});

export const customInverterSchema = customPartSchema.extend({
  continuousPowerW: createRangeSchema(LIMITS.inverterPowerW),
  /** The built-in charger's output; 0 for a plain inverter. */
  chargerCurrentA: createRangeSchema(LIMITS.circuitCurrentA).default(0),
  /** The DC fuse rating in the maker's manual, where it gives one. */
  manualFuseA: createRangeSchema(LIMITS.circuitCurrentA).nullable().default(null),
  terminalStud: z.enum(['M6', 'M8', 'M10']).default('M8'),
});

export const partChoicesSchema = z.object({
  battery: z
    .discriminatedUnion('source', [
      catalogueChoiceSchema.extend({ qty: batteryQtySchema }),
      customBatterySchema,
    ])
    .nullish(),
  solarPanel: z
    .discriminatedUnion('source', [
      catalogueChoiceSchema.extend({ qty: panelQtySchema }),
      customPanelSchema,
    ])
    .nullish(),
  inverter: z.discriminatedUnion('source', [catalogueChoiceSchema, customInverterSchema]).nullish(),
  solarController: catalogueChoiceSchema.nullish(),
  dcdcCharger: catalogueChoiceSchema.nullish(),
  mainsCharger: catalogueChoiceSchema.nullish(),
  monitor: catalogueChoiceSchema.nullish(),
});

export type PartChoices = z.infer<typeof partChoicesSchema>;
/** A role whose part the builder can choose or already own. */
export type MainRole = keyof PartChoices;
export type CatalogueChoice = z.infer<typeof catalogueChoiceSchema>;
export type CustomBattery = z.infer<typeof customBatterySchema>;
export type CustomPanel = z.infer<typeof customPanelSchema>;
export type CustomInverter = z.infer<typeof customInverterSchema>;
