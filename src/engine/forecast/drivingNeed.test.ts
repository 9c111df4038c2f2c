import { describeDrivingNeed, findRequiredDrivingMinutes } from './drivingNeed';
import { buildConditions, buildForecastPlan, PANEL_CHOICE } from './testing/buildForecastPlan';

const solarPlan = buildForecastPlan({ partChoices: { solarPanel: PANEL_CHOICE } });

it('rounds the deficit ÷ charger power up to five minutes', () => {
  // (480.3 Wh − 273.6 Wh) ÷ 384 W = 32.3 minutes
  expect(findRequiredDrivingMinutes(solarPlan, buildConditions())).toBe(35);
});

it('returns 0 when solar covers the daily use', () => {
  expect(findRequiredDrivingMinutes(solarPlan, buildConditions({ month: 'June' }))).toBe(0);
});

it('returns null when eight hours of driving are insufficient', () => {
  expect(
    findRequiredDrivingMinutes(buildForecastPlan({ loadW: 200 }), buildConditions()),
  ).toBeNull();
});

it('states the driving time in hours and minutes', () => {
  expect(describeDrivingNeed(buildForecastPlan(), buildConditions()).headline).toBe(
    '1 hour 20 minutes of driving a day',
  );
});
