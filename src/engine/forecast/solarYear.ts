import type { Plan } from '../plan.types';
import type { Project } from '../project/project.schema';
import { MONTH_NAMES, type Month } from './calendar';
import { calculateDailyChargeWh } from './charging';
import { getDefaultConditions, type TripConditions } from './conditions';
import { calculateDailyUse } from './dailyUse';

export interface SolarMonth {
  month: Month;
  /** Per day. */
  solarWh: number;
  coversUse: boolean;
}

export function calculateSolarYear(plan: Plan, conditions: TripConditions): SolarMonth[] {
  const { totalWh } = calculateDailyUse(plan, conditions);
  return MONTH_NAMES.map((month) => {
    const solarWh = calculateDailyChargeWh(plan, { ...conditions, month, drivingMinutesPerDay: 0 });
    return { month, solarWh, coversUse: solarWh >= totalWh };
  });
}

/** Every region has one summer peak, so the covered months are consecutive. */
export function describeSolarYear(solarYear: readonly SolarMonth[]): string {
  if (solarYear.every(({ solarWh }) => solarWh === 0)) {
    return 'This plan has no solar';
  }
  const months = solarYear.filter(({ coversUse }) => coversUse).map(({ month }) => month);
  switch (months.length) {
    case 0:
      return 'Solar alone does not keep up';
    case 1:
      return `Solar keeps up in ${months[0]} only`;
    case MONTH_NAMES.length:
      return 'Solar keeps up all year';
    default:
      return `Solar keeps up ${months[0]} to ${months.at(-1)}`;
  }
}

export function summariseSolarYear(project: Project, plan: Plan): string {
  return describeSolarYear(calculateSolarYear(plan, getDefaultConditions(project)));
}
