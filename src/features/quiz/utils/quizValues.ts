import type { Control } from 'react-hook-form';

import type { QuizAnswers } from '@/engine/project/quizAnswers';
import { QUIZ_STEP_IDS, type QuizStepId, type QuizValues } from '@/shared/utils/quizDraft.schema';

import { STEP_SCHEMAS } from '../schemas/quiz.schema';

/** The fields of one step. */
export type StepValues = Partial<QuizValues>;

export interface StepFieldsProps {
  control: Control<StepValues>;
}

export const INITIAL_QUIZ_VALUES: QuizValues = {
  vanModel: '',
  wheelbase: 'medium',
  roofAreaM2: '',
  usage: null,
  tripDays: '',
  offGridDays: '',
  climate: null,
  cooking: null,
  alternatorA: '',
};

/** Returns the fields of `stepId`. Ski trips preselect winter while the climate is unanswered. */
export function getStepValues(values: QuizValues, stepId: QuizStepId): StepValues {
  const climate = values.climate ?? (values.usage === 'ski' ? 'winter' : null);
  const entries = Object.entries({ ...values, climate });
  return Object.fromEntries(entries.filter(([name]) => name in STEP_SCHEMAS[stepId].shape));
}

export function findInvalidStepId(values: QuizValues): QuizStepId | undefined {
  return QUIZ_STEP_IDS.find((stepId) => !STEP_SCHEMAS[stepId].safeParse(values).success);
}

export function convertAnswersToValues(answers: QuizAnswers): QuizValues {
  return {
    ...answers,
    roofAreaM2: String(answers.roofAreaM2),
    tripDays: String(answers.tripDays),
    offGridDays: String(answers.offGridDays),
    alternatorA: String(answers.alternatorA),
  };
}
