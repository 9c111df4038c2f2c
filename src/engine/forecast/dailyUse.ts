import { sumBy } from '../collections';
import type { Plan } from '../plan.types';
import { HOURS_PER_DAY } from './calendar';
import type { TripConditions } from './conditions';

export interface DailyUse {
  appliancesWh: number;
  inverterStandbyWh: number;
  monitorWh: number;
  totalWh: number;
}

/** Assumes that AC appliances run one after another, which keeps the inverter on the longest. */
function calculateInverterRunHours(plan: Plan): number {
  const acEntries = plan.energy.byAppliance.filter(({ appliance }) => appliance.kind === 'AC');
  return Math.min(
    HOURS_PER_DAY,
    sumBy(acEntries, ({ appliance }) => appliance.hoursPerDay),
  );
}

/** Adds the standing loads that the sizing figure omits. */
export function calculateDailyUse(plan: Plan, conditions: TripConditions): DailyUse {
  const { inverter, monitoring } = plan.system;
  const inverterHours = conditions.isInverterOffBetweenUses
    ? calculateInverterRunHours(plan)
    : HOURS_PER_DAY;
  const monitorPowerW = sumBy(
    [monitoring.shunt, monitoring.gxController, monitoring.touchscreen],
    (item) => item?.specifications.idlePowerW ?? 0,
  );
  const appliancesWh = plan.sizing.dailyWh;
  const inverterStandbyWh = (inverter?.specifications.zeroLoadPowerW ?? 0) * inverterHours;
  const monitorWh = monitorPowerW * HOURS_PER_DAY;
  return {
    appliancesWh,
    inverterStandbyWh,
    monitorWh,
    totalWh: appliancesWh + inverterStandbyWh + monitorWh,
  };
}
