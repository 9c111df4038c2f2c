import { buildStandardAppliance } from '../testing/buildProject';
import { calculateDailyUse } from './dailyUse';
import { buildConditions, buildForecastPlan } from './testing/buildForecastPlan';

const inductionPlan = buildForecastPlan({
  cooking: 'induction',
  appliances: [buildStandardAppliance('inductionHobSingle')],
});

it('counts 24 hours of inverter standby', () => {
  expect(calculateDailyUse(inductionPlan, buildConditions()).inverterStandbyWh).toBe(432);
});

it('counts standby only while AC appliances run when isInverterOffBetweenUses', () => {
  const conditions = buildConditions({ isInverterOffBetweenUses: true });

  expect(calculateDailyUse(inductionPlan, conditions).inverterStandbyWh).toBeCloseTo(18 * 0.4);
});

it('counts the controller, screen and shunt of the touchscreen monitor', () => {
  const plan = buildForecastPlan({ monitorTier: 'touchscreen' });

  expect(calculateDailyUse(plan, buildConditions()).monitorWh).toBeCloseTo((2.8 + 2 + 0.012) * 24);
});
