import { z } from 'zod';

import { LIMITS } from '@/engine/project/limits';
import { CLIMATES, COOKING_TYPES, USAGES } from '@/engine/project/project.schema';
import type { QuizAnswers } from '@/engine/project/quizAnswers';
import { createNumberInputSchema } from '@/shared/utils/numberInput.schema';
import {
  type QuizStepId,
  type QuizValues,
  quizValuesSchema,
} from '@/shared/utils/quizDraft.schema';
import { textInputSchema } from '@/shared/utils/textInput.schema';

const { shape } = quizValuesSchema;
const MAX_MODEL_LENGTH = LIMITS.vanModelLength.max;

/** Each schema validates one step's fields and strips the others. */
export const STEP_SCHEMAS = {
  van: z.object({
    vanModel: textInputSchema.max(MAX_MODEL_LENGTH, `Use ${MAX_MODEL_LENGTH} characters or fewer`),
    wheelbase: shape.wheelbase,
    roofAreaM2: createNumberInputSchema({
      range: LIMITS.roofAreaM2,
      subject: 'a roof area',
      unit: 'm²',
    }),
  }),
  usage: z.object({ usage: shape.usage.pipe(z.enum(USAGES, 'Choose how you’ll use your van')) }),
  trips: z
    .object({
      tripDays: createNumberInputSchema({
        range: LIMITS.tripDays,
        subject: 'a trip length',
        unit: 'days',
        integer: true,
      }),
      offGridDays: createNumberInputSchema({
        range: LIMITS.offGridDays,
        subject: 'a number',
        unit: 'days',
        integer: true,
      }),
    })
    .refine(({ tripDays, offGridDays }) => offGridDays <= tripDays, {
      path: ['offGridDays'],
      error: 'This can’t be more than your trip length',
    }),
  climate: z.object({ climate: shape.climate.pipe(z.enum(CLIMATES, 'Choose when you’ll travel')) }),
  cooking: z.object({
    cooking: shape.cooking.pipe(z.enum(COOKING_TYPES, 'Choose how you’ll cook')),
  }),
  alternator: z.object({
    alternatorA: createNumberInputSchema({
      range: LIMITS.alternatorA,
      subject: 'a rating',
      unit: 'A',
      integer: true,
    }),
  }),
} satisfies Record<QuizStepId, z.ZodType<Partial<QuizAnswers>, Partial<QuizValues>>>;

export const quizAnswersSchema = STEP_SCHEMAS.van
  .and(STEP_SCHEMAS.usage)
  .and(STEP_SCHEMAS.trips)
  .and(STEP_SCHEMAS.climate)
  .and(STEP_SCHEMAS.cooking)
  .and(STEP_SCHEMAS.alternator);
