import { formatCount, MINUTES_PER_HOUR } from '../format';
import type { Plan } from '../plan.types';
import type { Project } from '../project/project.schema';
import { calculateDailyChargeWh } from './charging';
import { getDefaultConditions, type TripConditions } from './conditions';
import { calculateDailyUse } from './dailyUse';

export const MAX_DRIVING_MINUTES = 8 * MINUTES_PER_HOUR;
const STEP_MINUTES = 5;

/** The least daily driving that, with solar, replaces a day's use. Null above `MAX_DRIVING_MINUTES`. */
export function findRequiredDrivingMinutes(plan: Plan, conditions: TripConditions): number | null {
  const { totalWh } = calculateDailyUse(plan, conditions);
  const isSufficient = (stepCount: number): boolean =>
    calculateDailyChargeWh(plan, {
      ...conditions,
      drivingMinutesPerDay: stepCount * STEP_MINUTES,
    }) >= totalWh;

  // The bank's charge limit makes the yield non-linear, but it never falls as driving increases.
  let lowerBound = 0;
  let upperBound = MAX_DRIVING_MINUTES / STEP_MINUTES;
  if (!isSufficient(upperBound)) {
    return null;
  }
  while (lowerBound < upperBound) {
    const midpoint = Math.floor((lowerBound + upperBound) / 2);
    if (isSufficient(midpoint)) {
      upperBound = midpoint;
    } else {
      lowerBound = midpoint + 1;
    }
  }
  return upperBound * STEP_MINUTES;
}

/** Formats 95 as "1 hour 35 minutes". */
function formatDrivingTime(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  return [hours > 0 && formatCount(hours, 'hour'), minutes > 0 && formatCount(minutes, 'minute')]
    .filter(Boolean)
    .join(' ');
}

export function describeDrivingNeed(
  plan: Plan,
  conditions: TripConditions,
): { headline: string; detail: string } {
  const minutes = findRequiredDrivingMinutes(plan, conditions);
  const period = conditions.isDullWeather
    ? `in a dull ${conditions.month}`
    : `in ${conditions.month}`;
  if (minutes === null) {
    return {
      headline: 'Plan on hookups:',
      detail: `even ${formatDrivingTime(MAX_DRIVING_MINUTES)} of driving a day would not replace what you use ${period}.`,
    };
  }
  if (minutes === 0) {
    return { headline: 'No driving needed:', detail: `solar replaces what you use ${period}.` };
  }
  return {
    headline: `${formatDrivingTime(minutes)} of driving a day`,
    detail: `would keep you topped up ${period}.`,
  };
}

/** One sentence for a plan whose roof limits solar. */
export function summariseDrivingNeed(project: Project, plan: Plan): string {
  const { headline, detail } = describeDrivingNeed(plan, getDefaultConditions(project));
  return `${headline} ${detail}`;
}
