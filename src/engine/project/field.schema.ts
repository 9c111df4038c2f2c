import { z } from 'zod';

import { LIMITS, type Range } from './limits';

export function createRangeSchema({ min, max }: Range): z.ZodNumber {
  // Zod also uses this message for a chained `.int()`, the only check that a value in range fails.
  const error = ({ input }: { input?: unknown }): string =>
    typeof input === 'number' && input >= min && input <= max
      ? `must be an integer, got ${input}`
      : `must be a number in [${min}, ${max}], got ${JSON.stringify(input)}`;
  return z.number({ error }).min(min, { error }).max(max, { error });
}

export const idSchema = z.string().min(1).max(64);

export const nameSchema = z.string().trim().min(LIMITS.nameLength.min).max(LIMITS.nameLength.max);
