import { LIMITS } from '@/engine/project/limits';

import { textInputSchema } from './textInput.schema';

const { min, max } = LIMITS.nameLength;

export const nameInputSchema = textInputSchema
  .min(min, 'Enter a name')
  .max(max, `Use ${max} characters or fewer`);
