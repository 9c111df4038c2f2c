import fc from 'fast-check';

import { planSystem } from './planSystem';
import type { Project } from './project/project.schema';
import { customisedProjectArbitrary, PROPERTY_OPTIONS } from './testing/arbitraries';
import { buildKettle } from './testing/buildProject';
import { buildChoice, buildPlan, listCodes, SKUS } from './testing/planHelpers';
import { listQuizPresets } from './testing/quizPresets';
import { testCatalogue } from './testing/testCatalogue';

function listFaults(project: Project) {
  const plan = planSystem(project, testCatalogue);
  const redCableIds = plan.cables.filter(({ status }) => status !== 'ok').map(({ id }) => id);
  return [...listCodes(plan, 'error'), ...redCableIds].map((fault) => `${project.id}: ${fault}`);
}

describe('quiz presets', () => {
  const presets = listQuizPresets();

  it.each([
    { roofAreaM2: 0, alternatorA: 55, offGridDays: 0 },
    { roofAreaM2: 4, alternatorA: 150, offGridDays: 3 },
    { roofAreaM2: 12, alternatorA: 400, offGridDays: 0 },
    { roofAreaM2: 12, alternatorA: 400, offGridDays: 7 },
  ])('all have no error and no red run with %j', (answers) => {
    expect(presets.flatMap((preset) => listFaults({ ...preset, ...answers }))).toEqual([]);
  });

  it('have no error and no red run for any roof, alternator and off-grid days', () => {
    const answersArbitrary = fc.record({
      roofAreaM2: fc.nat(120).map((tenths) => tenths / 10),
      alternatorA: fc.integer({ min: 55, max: 400 }),
      offGridDays: fc.nat(4),
    });

    fc.assert(
      fc.property(fc.constantFrom(...presets), answersArbitrary, (preset, answers) => {
        expect(listFaults({ ...preset, ...answers })).toEqual([]);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 1000 },
    );
  });
});

describe('planSystem', () => {
  it('orders diagnostics by severity', () => {
    const { diagnostics } = buildPlan({
      roofAreaM2: 0,
      alternatorA: 100,
      appliances: [buildKettle({ watts: 300 })],
      partChoices: { dcdcCharger: buildChoice(SKUS.dcdc70A) },
    });

    expect([...new Set(diagnostics.map(({ severity }) => severity))]).toEqual([
      'error',
      'warning',
      'info',
    ]);
  });

  it('includes each unit in the total weight', () => {
    const getWeightKg = (sku: string) =>
      buildPlan({ partChoices: { battery: buildChoice(sku, 2) } }).totalWeightKg;

    expect(getWeightKg(SKUS.superPack100Ah) - getWeightKg(SKUS.heated100Ah)).toBeCloseTo(
      2 * (14 - 10.7),
    );
  });

  it('gives each component a unique id', () => {
    fc.assert(
      fc.property(customisedProjectArbitrary, (project) => {
        const { components } = planSystem(project, testCatalogue);

        expect(new Set(components.map(({ id }) => id)).size).toBe(components.length);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
