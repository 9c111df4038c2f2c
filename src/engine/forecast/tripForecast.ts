import { clamp } from '../clamp';
import { formatCount } from '../format';
import type { Plan } from '../plan.types';
import type { Project } from '../project/project.schema';
import { HOURS_PER_DAY } from './calendar';
import { calculateDailyChargeWh } from './charging';
import type { TripConditions } from './conditions';
import { calculateDailyUse } from './dailyUse';
import { simulateTrip } from './simulateTrip';

export const HORIZON_DAY_COUNT = 30;

interface Endurance {
  headline: string;
  detail: string;
}

export interface TripForecast extends Endurance {
  /** The project's days without hookup, from 1 to `HORIZON_DAY_COUNT`. */
  dayCount: number;
  /** Hourly, over `dayCount` days. */
  stateOfCharge: number[];
}

/** Rounds down, so that the headline never overstates. */
function describeEndurance(daysUntilReserve: number | null, isUseReplaced: boolean): Endurance {
  const detail = 'before you need to drive or plug in';
  if (daysUntilReserve === null) {
    return isUseReplaced
      ? { headline: 'It keeps up', detail: 'Each day’s charging replaces what you use' }
      : { headline: `${HORIZON_DAY_COUNT}+ days`, detail };
  }
  const hours = Math.floor(daysUntilReserve * HOURS_PER_DAY);
  if (hours >= 2 * HOURS_PER_DAY) {
    return { headline: formatCount(Math.floor(daysUntilReserve), 'day'), detail };
  }
  return { headline: hours === 0 ? 'Under 1 hour' : formatCount(hours, 'hour'), detail };
}

export function forecastTrip(
  project: Project,
  plan: Plan,
  conditions: TripConditions,
): TripForecast {
  const dayCount = clamp(project.offGridDays, 1, HORIZON_DAY_COUNT);
  const { stateOfCharge, daysUntilReserve } = simulateTrip(plan, conditions, HORIZON_DAY_COUNT);
  const isUseReplaced =
    calculateDailyChargeWh(plan, conditions) >= calculateDailyUse(plan, conditions).totalWh;
  return {
    ...describeEndurance(daysUntilReserve, isUseReplaced),
    dayCount,
    stateOfCharge: stateOfCharge.slice(0, dayCount * HOURS_PER_DAY + 1),
  };
}
