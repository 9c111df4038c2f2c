import { buildProject } from '../testing/buildProject';
import { buildConditions, buildForecastPlan } from './testing/buildForecastPlan';
import { forecastTrip } from './tripForecast';

it.each([
  { loadW: 20, drivingMinutesPerDay: 0, expected: '4 days' },
  { loadW: 60, drivingMinutesPerDay: 0, expected: '34 hours' },
  { loadW: 2, drivingMinutesPerDay: 0, expected: '30+ days' },
  { loadW: 20, drivingMinutesPerDay: 120, expected: 'It keeps up' },
])(
  'returns "$expected" for $loadW W and $drivingMinutesPerDay minutes of driving',
  ({ loadW, drivingMinutesPerDay, expected }) => {
    const forecast = forecastTrip(
      buildProject(),
      buildForecastPlan({ loadW }),
      buildConditions({ drivingMinutesPerDay }),
    );

    expect(forecast.headline).toBe(expected);
  },
);

it.each([
  [0, 1],
  [5, 5],
  [365, 30],
])('charts offGridDays %i over %i days', (offGridDays, expectedDayCount) => {
  const project = buildProject({ tripDays: 365, offGridDays });

  expect(forecastTrip(project, buildForecastPlan(), buildConditions()).stateOfCharge).toHaveLength(
    expectedDayCount * 24 + 1,
  );
});
