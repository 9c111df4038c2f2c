import fc from 'fast-check';

import { planSystem } from '../planSystem';
import { projectArbitrary, PROPERTY_OPTIONS } from '../testing/arbitraries';
import { testCatalogue } from '../testing/testCatalogue';
import { MONTH_NAMES } from './calendar';
import { calculateDailyChargeWh } from './charging';
import { calculateDailyUse } from './dailyUse';
import { REGION_IDS } from './regions';
import { simulateTrip } from './simulateTrip';
import { buildConditions, buildForecastPlan, PANEL_CHOICE } from './testing/buildForecastPlan';

const CAPACITY_WH = 2560;

function simulateFinalWh(plan, conditions, dayCount) {
  return simulateTrip(plan, conditions, dayCount).stateOfCharge.at(-1) * CAPACITY_WH;
}

it('reaches the reserve after usable capacity ÷ daily use with no charging', () => {
  const { daysUntilReserve } = simulateTrip(buildForecastPlan(), buildConditions(), 10);

  expect(daysUntilReserve).toBeCloseTo(2048 / (20.012 * 24), 6);
});

it('adds array watts × irradiation × 0.75 a day with solar only', () => {
  const plan = buildForecastPlan({ partChoices: { solarPanel: PANEL_CHOICE } });

  expect(simulateFinalWh(plan, buildConditions(), 3)).toBeCloseTo(
    2560 + 3 * (190 * 1.92 * 0.75 - 20.012 * 24),
    6,
  );
});

it('adds charger amps × 12.8 V × driving time a day with driving only', () => {
  const conditions = buildConditions({ drivingMinutesPerDay: 30 });

  expect(simulateFinalWh(buildForecastPlan(), conditions, 3)).toBeCloseTo(
    2560 + 3 * (30 * 12.8 * 0.5 - 20.012 * 24),
    6,
  );
});

it('returns a null daysUntilReserve when charging keeps up', () => {
  const conditions = buildConditions({ drivingMinutesPerDay: 120 });

  expect(simulateTrip(buildForecastPlan(), conditions, 30).daysUntilReserve).toBeNull();
});

describe('for any project and conditions', () => {
  const conditionsArbitrary = fc.record({
    regionId: fc.constantFrom(...REGION_IDS),
    month: fc.constantFrom(...MONTH_NAMES),
    drivingMinutesPerDay: fc.integer({ min: 0, max: 480 }),
    isDullWeather: fc.boolean(),
    isInverterOffBetweenUses: fc.boolean(),
  });
  const planArbitrary = projectArbitrary.map((project) => planSystem(project, testCatalogue));
  const dayCountArbitrary = fc.integer({ min: 1, max: 30 });

  function assertProperty(predicate) {
    fc.assert(
      fc.property(planArbitrary, conditionsArbitrary, dayCountArbitrary, predicate),
      PROPERTY_OPTIONS,
    );
  }

  it('conserves energy', () => {
    assertProperty((plan, conditions, dayCount) => {
      const { stateOfCharge, curtailedWh, unservedWh } = simulateTrip(plan, conditions, dayCount);

      const chargedWh = calculateDailyChargeWh(plan, conditions) * dayCount - curtailedWh;
      const usedWh = calculateDailyUse(plan, conditions).totalWh * dayCount - unservedWh;
      expect((stateOfCharge.at(-1) - 1) * plan.sizing.batteryAh * 12.8).toBeCloseTo(
        chargedWh - usedWh,
        2,
      );
    });
  });

  it('keeps the state of charge within [0, 1]', () => {
    assertProperty((plan, conditions, dayCount) => {
      const { stateOfCharge } = simulateTrip(plan, conditions, dayCount);

      expect(stateOfCharge.filter((fraction) => !(fraction >= 0 && fraction <= 1))).toEqual([]);
    });
  });
});
