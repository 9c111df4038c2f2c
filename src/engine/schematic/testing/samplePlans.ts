import fc from 'fast-check';

import { STANDARD_APPLIANCES } from '../../appliances/standardAppliances';
import { planSystem } from '../../planSystem';
import { LIMITS } from '../../project/limits';
import {
  customisedProjectArbitrary,
  projectArbitrary,
  PROPERTY_OPTIONS,
} from '../../testing/arbitraries';
import { buildAppliance, buildProject, buildStandardAppliance } from '../../testing/buildProject';
import { testCatalogue } from '../../testing/testCatalogue';

const MAX_STANDARD_COUNT = 25;
const MAX_CUSTOM_COUNT = 15;

const customFieldsArbitrary = fc.record({
  name: fc
    .string({ unit: 'grapheme', maxLength: 25, size: 'max' })
    .map((suffix) => `Load ${suffix}`),
  watts: fc.oneof(
    { weight: 12, arbitrary: fc.integer({ min: 1, max: 120 }) },
    fc.integer(LIMITS.applianceWatts),
  ),
});

/** From no appliances to 40. */
const appliancesArbitrary = fc
  .tuple(
    fc.subarray(
      STANDARD_APPLIANCES.map(({ id }) => id),
      { maxLength: MAX_STANDARD_COUNT },
    ),
    fc.array(customFieldsArbitrary, { maxLength: MAX_CUSTOM_COUNT, size: 'max' }),
  )
  .map(([standardIds, customFields]) => [
    ...standardIds.map((id) => buildStandardAppliance(id)),
    ...customFields.map((fields, index) =>
      buildAppliance({ ...fields, id: `custom-${index}`, hoursPerDay: 0.2 }),
    ),
  ]);

const baseArbitrary = fc.oneof(projectArbitrary, customisedProjectArbitrary);
const variedProjectArbitrary = fc.oneof(
  baseArbitrary,
  fc
    .tuple(baseArbitrary, appliancesArbitrary)
    .map(([project, appliances]) => ({ ...project, appliances })),
);

const smallestProject = buildProject({ appliances: [], roofAreaM2: 0 });
const largestProject = buildProject({
  systemTier: 'topspec',
  monitorTier: 'touchscreen',
  appliances: Array.from({ length: MAX_STANDARD_COUNT + MAX_CUSTOM_COUNT }, (_, index) =>
    buildAppliance({ id: `custom-${index}`, name: 'W'.repeat(LIMITS.nameLength.max) }),
  ),
});

export function samplePlans(planCount: number, seed = PROPERTY_OPTIONS.seed) {
  return fc
    .sample(variedProjectArbitrary, {
      seed,
      numRuns: planCount,
      examples: [smallestProject, largestProject],
    })
    .map((project) => ({ project, plan: planSystem(project, testCatalogue) }));
}
