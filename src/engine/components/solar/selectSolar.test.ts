import type { CustomPanel } from '../../project/partChoice.schema';
import { buildAppliance, buildProject } from '../../testing/buildProject';
import {
  applyFix,
  buildChoice,
  buildPlan,
  findComponent,
  findDiagnostic,
  listCodes,
  SKUS,
} from '../../testing/planHelpers';

const ROOF_MESSAGE = 'Roof limits solar; charging relies on alternator';
const appliances = [buildAppliance({ watts: 100, hoursPerDay: 10 })];

function buildCustomPanel(overrides: Partial<CustomPanel>): CustomPanel {
  return {
    source: 'custom',
    name: 'Other brand',
    qty: 1,
    ratedPowerW: 100,
    openCircuitVoltageV: 22,
    maxPowerVoltageV: 18,
    shortCircuitCurrentA: 6,
    ...overrides,
  };
}

describe('solar requirement', () => {
  it.each([
    { climate: 'mild', roofAreaM2: 12, expectedW: 445 },
    { climate: 'winter', roofAreaM2: 12, expectedW: 1334 },
    { climate: 'winter', roofAreaM2: 3, expectedW: 600 },
    { climate: 'winter', roofAreaM2: 1.15, expectedW: 230 },
  ] as const)(
    'is $expectedW W for 1000 Wh, $climate, on $roofAreaM2 m²',
    ({ expectedW, ...answers }) => {
      expect(buildPlan({ ...answers, appliances }).sizing.solarW).toBe(expectedW);
    },
  );

  it('has no roof message when an array meets the requirement', () => {
    expect(findDiagnostic(buildPlan({ appliances }), 'roofLimitsSolar')).toBeUndefined();
  });

  it('selects the largest array that fits when the cap applies', () => {
    const plan = buildPlan({ appliances, roofAreaM2: 2 });

    expect(plan.system.solar?.powerW).toBe(380);
    expect(findDiagnostic(plan, 'roofLimitsSolar')?.message).toBe(ROOF_MESSAGE);
  });

  it('has the roof message when the requirement is under the cap but no array that fits meets it', () => {
    expect(
      findDiagnostic(buildPlan({ appliances, roofAreaM2: 2.3 }), 'roofLimitsSolar')?.message,
    ).toBe(ROOF_MESSAGE);
  });

  it.each([
    { description: 'no roof', overrides: { roofAreaM2: 0 } },
    { description: 'room only for one panel below 20 V', overrides: { roofAreaM2: 0.6 } },
    { description: 'no daily energy', overrides: { appliances: [] } },
  ])('selects no array or controller with $description', ({ overrides }) => {
    const plan = buildPlan(overrides);

    expect(plan.solarArray).toBeNull();
    expect(findComponent(plan, 'solarController')).toBeUndefined();
  });
});

describe('solar controller limits', () => {
  // At Vmp 9 V only the single string of four reaches the 20 V minimum.
  const fourInSeries = buildCustomPanel({ qty: 4, maxPowerVoltageV: 9, shortCircuitCurrentA: 12 });

  it('does not select a 100 V controller for four 22 V panels in series', () => {
    const { solar } = buildPlan({ partChoices: { solarPanel: fourInSeries } }).system;

    expect(solar?.seriesCount).toBe(4);
    expect(solar?.controller.specifications.maxPvVoltageV).toBe(150);
  });

  it('wires four 22 V panels as two strings on an owned 100 V controller', () => {
    const partChoices = {
      solarPanel: buildCustomPanel({ qty: 4 }),
      solarController: buildChoice(SKUS.controller100V30A, 1, 1),
    };

    expect(buildPlan({ partChoices }).solarArray).toEqual({ seriesCount: 2, parallelCount: 2 });
  });

  describe.each([
    { code: 'solarVoltageExceeded', ratings: { openCircuitVoltageV: 64, maxPowerVoltageV: 50 } },
    { code: 'solarCurrentExceeded', ratings: { maxPowerVoltageV: 20, shortCircuitCurrentA: 11 } },
    { code: 'solarPowerExceeded', ratings: { qty: 2 } },
  ])('$code', ({ code, ratings }) => {
    const solarPanel = buildCustomPanel(ratings);
    const project = buildProject({
      partChoices: { solarPanel, solarController: buildChoice(SKUS.controller75V10A) },
    });

    it('is an error', () => {
      expect(listCodes(buildPlan(project), 'error')).toEqual([code]);
    });

    it('has a fix that keeps the panels', () => {
      const fixedProject = applyFix(project, code);

      expect(fixedProject.partChoices).toEqual({ solarPanel });
      expect(listCodes(buildPlan(fixedProject), 'error')).toEqual([]);
    });
  });
});

describe('retained panels', () => {
  it.each([
    { code: 'solarVoltageTooLow', ratings: {} },
    {
      code: 'panelRatingsInconsistent',
      ratings: { openCircuitVoltageV: 18, maxPowerVoltageV: 22 },
    },
    { code: 'panelRatingsInconsistent', ratings: { qty: 2, shortCircuitCurrentA: 0.6 } },
  ])('reports $code for $ratings', ({ code, ratings }) => {
    expect(
      listCodes(buildPlan({ partChoices: { solarPanel: buildCustomPanel(ratings) } }), 'error'),
    ).toEqual([code]);
  });

  it('warns when they exceed the roof', () => {
    const plan = buildPlan({
      roofAreaM2: 2,
      partChoices: { solarPanel: buildChoice(SKUS.panel235W, 2) },
    });

    expect(listCodes(plan, 'warning')).toEqual(['solarExceedsRoof']);
  });

  it('offers more of an owned panel when there are too few', () => {
    const project = buildProject({
      appliances,
      partChoices: { solarPanel: buildChoice(SKUS.panel130W, 1, 1) },
    });

    expect(applyFix(project, 'solarUndersized').partChoices.solarPanel).toEqual(
      buildChoice(SKUS.panel130W, 4, 1),
    );
  });
});
