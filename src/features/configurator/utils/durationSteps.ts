import { MINUTES_PER_HOUR } from '@/engine/format';
import { LIMITS } from '@/engine/project/limits';
import { removeFloatError } from '@/engine/rounding';

function getStepMinutes(minutes: number): number {
  if (minutes < 10) return 1;
  if (minutes < MINUTES_PER_HOUR) return 5;
  if (minutes < 4 * MINUTES_PER_HOUR) return 30;
  return MINUTES_PER_HOUR;
}

/** Returns the next round duration above `hours`. Short uses step by minutes. */
export function increaseDuration(hours: number): number {
  const minutes = removeFloatError(hours * MINUTES_PER_HOUR);
  const step = getStepMinutes(minutes);
  const nextMinutes = (Math.floor(minutes / step) + 1) * step;
  return Math.min(nextMinutes / MINUTES_PER_HOUR, LIMITS.hoursPerDay.max);
}

/** Returns the next round duration below `hours`. */
export function decreaseDuration(hours: number): number {
  const minutes = Math.ceil(removeFloatError(hours * MINUTES_PER_HOUR)) - 1;
  const step = getStepMinutes(minutes);
  const nextMinutes = Math.floor(minutes / step) * step;
  return Math.max(nextMinutes / MINUTES_PER_HOUR, LIMITS.hoursPerDay.min);
}
