import { z } from 'zod';

import { LIMITS } from '@/engine/project/limits';
import { createNumberInputSchema } from '@/shared/utils/numberInput.schema';

export const cableLengthSchema = z.object({
  lengthM: createNumberInputSchema({ range: LIMITS.cableLengthM, subject: 'a length', unit: 'm' }),
});
