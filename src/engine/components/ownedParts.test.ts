import { customBatterySchema, customInverterSchema } from '../project/partChoice.schema';
import { setOwnedQty } from '../project/partOwnership';
import { setPartChoices, setSystemTier } from '../project/projectChange';
import { buildKettle, buildProject } from '../testing/buildProject';
import {
  applyFix,
  buildChoice,
  buildPlan,
  buildProjectCart,
  findComponent,
  listCodes,
  SKUS,
} from '../testing/planHelpers';
import type { Project } from '../project/project.schema';

function buildCustomBattery(overrides = {}) {
  return customBatterySchema.parse({
    source: 'custom',
    name: 'Other brand',
    capacityAh: 100,
    maxDischargeA: 100,
    maxChargeA: 50,
    ...overrides,
  });
}

function buildCustomInverter(overrides = {}) {
  return customInverterSchema.parse({
    source: 'custom',
    name: 'Other brand',
    continuousPowerW: 2000,
    ...overrides,
  });
}

function listBatteryLines(project: Project) {
  return buildProjectCart(project).lines.filter(({ item }) => item.category === 'battery');
}

describe("another brand's battery", () => {
  const kettleProject = buildProject({
    appliances: [buildKettle()],
    partChoices: { battery: buildCustomBattery() },
  });

  it('is an error when a 2000 W kettle exceeds its 100 A BMS', () => {
    expect(listCodes(buildPlan(kettleProject), 'error')).toContain('batteryCurrentExceeded');
  });

  it('is replaced by an adequate bank through the fix', () => {
    expect(
      listCodes(buildPlan(applyFix(kettleProject, 'batteryCurrentExceeded')), 'error'),
    ).toEqual([]);
  });

  it('leaves the cart without a battery when it is adequate', () => {
    const project = buildProject({ partChoices: { battery: buildCustomBattery() } });

    expect(listCodes(buildPlan(project), 'error')).toEqual([]);
    expect(listBatteryLines(project)).toEqual([]);
  });

  it('sets batteryAh to the total of its units', () => {
    const battery = buildCustomBattery({ capacityAh: 280, qty: 2 });

    expect(buildPlan({ partChoices: { battery } }).sizing.batteryAh).toBe(560);
  });

  it('is an error when a fixed-output charger exceeds its charge limit', () => {
    const plan = buildPlan({
      alternatorA: 120,
      partChoices: { battery: buildCustomBattery({ maxChargeA: 20 }) },
    });

    expect(listCodes(plan, 'error')).toEqual(['batteryChargeCurrentExceeded']);
  });

  it('limits the recommended mains charger to its charge limit', () => {
    const battery = buildCustomBattery({ capacityAh: 400, maxChargeA: 40 });

    expect(findComponent(buildPlan({ partChoices: { battery } }), 'mainsCharger')?.headline).toBe(
      '30 A',
    );
  });

  it('is an error when the mains charger exceeds its charge limit', () => {
    const plan = buildPlan({ partChoices: { battery: buildCustomBattery({ maxChargeA: 10 }) } });

    expect(listCodes(plan, 'error')).toEqual(['mainsChargerTooLarge']);
  });

  it('is replaced through the fix when every mains charger exceeds its charge limit', () => {
    const project = buildProject({
      partChoices: { battery: buildCustomBattery({ maxChargeA: 10 }) },
    });

    expect(listCodes(buildPlan(applyFix(project, 'mainsChargerTooLarge')), 'error')).toEqual([]);
  });
});

describe("another brand's inverter", () => {
  it('sets the current of the inverter cable', () => {
    const { cables } = buildPlan({ partChoices: { inverter: buildCustomInverter() } });

    expect(cables.find(({ id }) => id === 'inverter:positive')?.currentA).toBe(194);
  });

  it('replaces the mains charger when it has a charger', () => {
    const plan = buildPlan({
      partChoices: { inverter: buildCustomInverter({ chargerCurrentA: 40 }) },
    });

    expect(plan.system.mainsCharger).toBeNull();
  });

  it('is replaced through the fix when it is overloaded', () => {
    const project = buildProject({
      appliances: [buildKettle()],
      partChoices: { inverter: buildCustomInverter() },
    });

    expect(buildPlan(applyFix(project, 'inverterOverload')).system.inverter?.sku).toBe(
      SKUS.multiPlus3400W,
    );
  });
});

describe('a catalogue part', () => {
  it('leaves the cart when it is marked as owned', () => {
    const battery = findComponent(buildPlan(), 'battery')!;

    const project = setOwnedQty(buildProject(), 'battery', battery, battery.qty);

    expect(findComponent(buildPlan(project), 'battery')?.ownership).toBe('owned');
    expect(listBatteryLines(project)).toEqual([]);
  });

  it('is extended with identical units when too few are owned', () => {
    const project = buildProject({
      appliances: [buildKettle()],
      partChoices: { battery: buildChoice(SKUS.heated200Ah, 1, 1) },
    });

    expect(listBatteryLines(applyFix(project, 'batteryBelowInverterMinimum'))).toMatchObject([
      { sku: SKUS.heated200Ah, qty: 1 },
    ]);
  });

  it('stays chosen through a tier change, with its BMS', () => {
    const project = buildProject({ partChoices: { battery: buildChoice(SKUS.lithiumNg200Ah) } });

    const plan = buildPlan(setSystemTier(project, 'budget'));

    expect(findComponent(plan, 'battery')).toMatchObject({
      sku: SKUS.lithiumNg200Ah,
      ownership: 'chosen',
    });
    expect(plan.system.bms).not.toBeNull();
  });

  it('is an error when the inverter exceeds its maxInverterVa', () => {
    const plan = buildPlan({
      appliances: [buildKettle({ watts: 1000 })],
      partChoices: { battery: buildChoice(SKUS.superPack100Ah, 2) },
    });

    expect(listCodes(plan, 'error')).toEqual(['inverterTooLargeForBattery']);
  });

  it('returns to the recommendation when the choice is cleared', () => {
    const project = buildProject({ partChoices: { battery: buildChoice(SKUS.lithiumNg200Ah) } });

    expect(setPartChoices(project, { battery: null })).toEqual(buildProject());
  });

  it.each(['DISCONTINUED', SKUS.dcdc18A, '__proto__'])(
    'falls back with a warning when %s is not a battery',
    (sku) => {
      const plan = buildPlan({ partChoices: { battery: buildChoice(sku, 1, 1) } });

      expect(findComponent(plan, 'battery')).toMatchObject({ sku: SKUS.heated100Ah, ownedQty: 0 });
      expect(listCodes(plan, 'warning')).toEqual(['chosenPartUnavailable']);
    },
  );
});
