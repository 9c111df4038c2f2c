import type { QuizDraft, QuizStepId, QuizValues } from '@/shared/utils/quizDraft.schema';

const VALID_VALUES: QuizValues = {
  vanModel: 'VW Crafter',
  wheelbase: 'long',
  roofAreaM2: '2,5',
  usage: 'offgrid',
  tripDays: '7',
  offGridDays: '4',
  climate: 'mild',
  cooking: 'gas',
  alternatorA: '140',
};

export function buildQuizDraft(stepId: QuizStepId, values: Partial<QuizValues> = {}): QuizDraft {
  return { stepId, values: { ...VALID_VALUES, ...values } };
}
