import fc from 'fast-check';

import { STANDARD_APPLIANCES } from '../appliances/standardAppliances';
import { isItemOfRole } from '../components/retainedParts';
import { APPLIANCE_KINDS } from '../project/appliance.schema';
import { LIMITS, type Range } from '../project/limits';
import { partChoicesSchema, type MainRole } from '../project/partChoice.schema';
import {
  CLIMATES,
  COOKING_TYPES,
  MONITOR_TIERS,
  SYSTEM_TIERS,
  USAGES,
  WHEELBASES,
  type Project,
} from '../project/project.schema';
import { buildAppliance, buildProject, buildStandardAppliance } from './buildProject';
import { testCatalogue } from './testCatalogue';

export const PROPERTY_OPTIONS = { seed: 1280, numRuns: 300 };

/** Numbers with two decimal places, as a builder types them. */
function createDecimalArbitrary({ min, max }: Range) {
  return fc.integer({ min: min * 100, max: max * 100 }).map((hundredths) => hundredths / 100);
}

/** Mostly values up to `typicalMax`, so that many plans are buildable; sometimes the whole range. */
function createSkewedArbitrary(range: Range, typicalMax: number) {
  return fc.oneof(
    { weight: 7, arbitrary: fc.integer({ min: range.min, max: typicalMax }) },
    { weight: 1, arbitrary: fc.integer(range) },
  );
}

const customApplianceArbitrary = fc.record({
  kind: fc.constantFrom(...APPLIANCE_KINDS),
  watts: createSkewedArbitrary(LIMITS.applianceWatts, 600),
  hoursPerDay: fc.oneof(
    createDecimalArbitrary({ min: 0, max: 2 }),
    createDecimalArbitrary(LIMITS.hoursPerDay),
  ),
  qty: createSkewedArbitrary(LIMITS.applianceQty, 1),
  surgeFactor: fc.oneof(
    { weight: 3, arbitrary: fc.constant(1) },
    { weight: 1, arbitrary: createDecimalArbitrary(LIMITS.surgeFactor) },
  ),
  enabled: fc.constantFrom(true, true, true, false),
  hookupOnly: fc.constantFrom(false, false, false, true),
  mutuallyExclusive: fc.constantFrom(null, true, false),
});

const appliancesArbitrary = fc
  .tuple(
    fc.subarray(
      STANDARD_APPLIANCES.map(({ id }) => id),
      { maxLength: 15 },
    ),
    fc.array(customApplianceArbitrary, { maxLength: 4 }),
  )
  .map(([standardIds, customFields]) => [
    ...standardIds.map((id) => buildStandardAppliance(id)),
    ...customFields.map((fields, index) =>
      buildAppliance({ ...fields, id: `custom-${index}`, name: `Custom ${index}` }),
    ),
  ]);

export const projectArbitrary: fc.Arbitrary<Project> = fc
  .record({
    wheelbase: fc.constantFrom(...WHEELBASES),
    roofAreaM2: createDecimalArbitrary(LIMITS.roofAreaM2),
    usage: fc.constantFrom(...USAGES),
    tripDays: fc.constant(LIMITS.tripDays.max),
    offGridDays: createSkewedArbitrary(LIMITS.offGridDays, 4),
    climate: fc.constantFrom(...CLIMATES),
    cooking: fc.constantFrom('gas', ...COOKING_TYPES),
    alternatorA: createSkewedArbitrary(LIMITS.alternatorA, 200),
    systemTier: fc.constantFrom(...SYSTEM_TIERS),
    monitorTier: fc.constantFrom(...MONITOR_TIERS),
    appliances: appliancesArbitrary,
  })
  .map((fields) => buildProject(fields));

function createChoiceArbitrary(role: MainRole, qtyRange: Range = { min: 1, max: 1 }) {
  const skus = testCatalogue.items.filter((item) => isItemOfRole(item, role)).map(({ sku }) => sku);
  return fc
    .tuple(fc.constantFrom(...skus), fc.integer(qtyRange), fc.nat(qtyRange.max))
    .map(([sku, qty, ownedQty]) => ({
      source: 'catalogue',
      sku,
      qty,
      ownedQty: Math.min(qty, ownedQty),
    }));
}

const CUSTOM_PART_FIELDS = { source: fc.constant('custom'), name: fc.constant('Other brand') };

const customBatteryArbitrary = fc.record({
  ...CUSTOM_PART_FIELDS,
  qty: fc.integer(LIMITS.batteryCount),
  capacityAh: createSkewedArbitrary(LIMITS.batteryCapacityAh, 300),
  maxDischargeA: createSkewedArbitrary(LIMITS.batteryCurrentA, 250),
  maxChargeA: createSkewedArbitrary(LIMITS.batteryCurrentA, 100),
});

const customPanelArbitrary = fc
  .record({
    ...CUSTOM_PART_FIELDS,
    qty: fc.integer(LIMITS.panelCount),
    maxPowerVoltageV: createDecimalArbitrary({ min: LIMITS.panelVoltageV.min, max: 80 }),
    shortCircuitCurrentA: createDecimalArbitrary({ min: 3, max: LIMITS.panelCurrentA.max }),
  })
  .map((panel) => ({
    ...panel,
    openCircuitVoltageV: panel.maxPowerVoltageV * 1.25,
    ratedPowerW: Math.min(
      LIMITS.panelPowerW.max,
      Math.floor(panel.maxPowerVoltageV * panel.shortCircuitCurrentA * 0.94),
    ),
  }));

const customInverterArbitrary = fc.record({
  ...CUSTOM_PART_FIELDS,
  continuousPowerW: fc.integer(LIMITS.inverterPowerW),
  chargerCurrentA: fc.constantFrom(0, 0, 30, 120),
  manualFuseA: fc.constantFrom(null, 100, 300),
});

function createOptionalArbitrary(...arbitraries: fc.Arbitrary<unknown>[]) {
  return fc.option(fc.oneof(...arbitraries), { freq: 2 });
}

const partChoicesArbitrary = fc
  .record({
    battery: createOptionalArbitrary(
      createChoiceArbitrary('battery', LIMITS.batteryCount),
      customBatteryArbitrary,
    ),
    solarPanel: createOptionalArbitrary(
      createChoiceArbitrary('solarPanel', LIMITS.panelCount),
      customPanelArbitrary,
    ),
    inverter: createOptionalArbitrary(createChoiceArbitrary('inverter'), customInverterArbitrary),
    solarController: createOptionalArbitrary(createChoiceArbitrary('solarController')),
    dcdcCharger: createOptionalArbitrary(createChoiceArbitrary('dcdcCharger')),
    mainsCharger: createOptionalArbitrary(createChoiceArbitrary('mainsCharger')),
    monitor: createOptionalArbitrary(createChoiceArbitrary('monitor')),
  })
  .map((choices) => partChoicesSchema.parse(choices));

/** Projects with chosen, owned and other brands' parts, adequate or not. */
export const customisedProjectArbitrary: fc.Arbitrary<Project> = fc
  .tuple(projectArbitrary, partChoicesArbitrary)
  .map(([project, partChoices]) => ({ ...project, partChoices }));
