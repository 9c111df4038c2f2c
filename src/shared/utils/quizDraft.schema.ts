import { z } from 'zod';

import { CLIMATES, COOKING_TYPES, USAGES, WHEELBASES } from '@/engine/project/project.schema';

export const QUIZ_STEP_IDS = ['van', 'usage', 'trips', 'climate', 'cooking', 'alternator'] as const;
export type QuizStepId = (typeof QUIZ_STEP_IDS)[number];

/** The quiz's fields as typed, before validation. Null is an unanswered choice. */
export const quizValuesSchema = z.object({
  vanModel: z.string(),
  wheelbase: z.enum(WHEELBASES),
  roofAreaM2: z.string(),
  usage: z.enum(USAGES).nullable(),
  tripDays: z.string(),
  offGridDays: z.string(),
  climate: z.enum(CLIMATES).nullable(),
  cooking: z.enum(COOKING_TYPES).nullable(),
  alternatorA: z.string(),
});

export const quizDraftSchema = z.object({
  stepId: z.enum(QUIZ_STEP_IDS),
  values: quizValuesSchema,
});

export type QuizValues = z.infer<typeof quizValuesSchema>;
export type QuizDraft = z.infer<typeof quizDraftSchema>;

/** Formats "usage" as "Step 2 of 6". */
export function formatQuizProgress(stepId: QuizStepId): string {
  return `Step ${QUIZ_STEP_IDS.indexOf(stepId) + 1} of ${QUIZ_STEP_IDS.length}`;
}
