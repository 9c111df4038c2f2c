import { z } from 'zod';

import { LIMITS } from '@/engine/project/limits';
import { createNumberInputSchema } from '@/shared/utils/numberInput.schema';

export const quantityFormSchema = z.object({
  qty: createNumberInputSchema({ range: LIMITS.lineQty, subject: 'a quantity', integer: true }),
});
