import { calculateDailyChargeWh, calculateHourlyChargeWh } from './charging';
import { buildConditions, buildForecastPlan, PANEL_CHOICE } from './testing/buildForecastPlan';

const solarPlan = buildForecastPlan({ partChoices: { solarPanel: PANEL_CHOICE } });

it('limits charging to the maxChargeA of the bank', () => {
  const plan = buildForecastPlan({ maxChargeA: 10 });

  expect(calculateDailyChargeWh(plan, buildConditions({ drivingMinutesPerDay: 60 }))).toBe(128);
});

it('drives at the DC-DC current of the settings sheet', () => {
  const plan = buildForecastPlan({
    alternatorA: 150,
    maxChargeA: 52,
    partChoices: { solarPanel: PANEL_CHOICE },
  });
  const calculateChargeWh = (drivingMinutesPerDay) =>
    calculateDailyChargeWh(plan, buildConditions({ drivingMinutesPerDay }));

  // A 15 A controller and a 50 A charger share 52 A as 12 A and 40 A.
  expect(calculateChargeWh(60) - calculateChargeWh(0)).toBeCloseTo(40 * 12.8);
});

it('limits solar to the chargeCurrentA of the controller', () => {
  const plan = buildForecastPlan({
    partChoices: {
      solarPanel: { ...PANEL_CHOICE, qty: 2 },
      solarController: { source: 'catalogue', sku: 'SCC075010060R', qty: 1, ownedQty: 0 },
    },
  });

  const hourlyWh = calculateHourlyChargeWh(
    plan,
    buildConditions({ regionId: 'southernSpain', month: 'July' }),
  );

  expect(Math.max(...hourlyWh)).toBe(128);
});

it('yields 30% of the mean in dull weather', () => {
  expect(calculateDailyChargeWh(solarPlan, buildConditions({ isDullWeather: true }))).toBeCloseTo(
    190 * 1.92 * 0.75 * 0.3,
  );
});

it('yields solar from 08:00 to 16:00 in an English December', () => {
  const hourlyWh = calculateHourlyChargeWh(solarPlan, buildConditions({ month: 'December' }));

  expect(hourlyWh.flatMap((chargeWh, hour) => (chargeWh > 0 ? [hour] : []))).toEqual([
    8, 9, 10, 11, 12, 13, 14, 15,
  ]);
});
