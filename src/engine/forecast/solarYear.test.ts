import { REGIONS } from './regions';
import { calculateSolarYear, describeSolarYear } from './solarYear';
import { buildConditions, buildForecastPlan, PANEL_CHOICE } from './testing/buildForecastPlan';

it.each([
  [1, 'Solar keeps up all year'],
  [20, 'Solar keeps up April to August'],
  [32, 'Solar keeps up in June only'],
  [40, 'Solar alone does not keep up'],
])('describes a 190 W panel against a constant %i W load as "%s"', (loadW, expected) => {
  const plan = buildForecastPlan({ loadW, partChoices: { solarPanel: PANEL_CHOICE } });

  expect(describeSolarYear(calculateSolarYear(plan, buildConditions()))).toBe(expected);
});

it('describes a plan without an array', () => {
  expect(describeSolarYear(calculateSolarYear(buildForecastPlan(), buildConditions()))).toBe(
    'This plan has no solar',
  );
});

it.each(Object.entries(REGIONS))(
  'has one irradiation peak in %s',
  (_, { irradiationKwhPerM2: values }) => {
    const peaks = values.filter(
      (value, index) => value > (values[index - 1] ?? 0) && value > (values[index + 1] ?? 0),
    );

    expect(peaks).toHaveLength(1);
  },
);
