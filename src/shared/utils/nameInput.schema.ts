import { z } from 'zod';

import { LIMITS } from '@/engine/project/limits';

const { min, max } = LIMITS.nameLength;

export const nameInputSchema = z
  .string()
  .trim()
  .min(min, 'Enter a name')
  .max(max, `Use ${max} characters or fewer`);
