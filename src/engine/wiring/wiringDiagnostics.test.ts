import { buildForecastPlan, PANEL_CHOICE } from '../forecast/testing/buildForecastPlan';
import { listCodes } from '../testing/planHelpers';

it.each([
  [30, true],
  [31, false],
])(
  'with a fixed 30 A charger and maxChargeA=%d, warns of no solar current: %s',
  (maxChargeA, isExpected) => {
    const plan = buildForecastPlan({ maxChargeA, partChoices: { solarPanel: PANEL_CHOICE } });

    expect(listCodes(plan, 'warning').includes('noChargeCurrentForSolar')).toBe(isExpected);
  },
);
