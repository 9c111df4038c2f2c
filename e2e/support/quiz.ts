import type { Page } from '@playwright/test';

import { QUIZ_STEP_IDS, type QuizStepId } from '@/shared/utils/quizDraft.schema';

/** The answers for a full-time, winter, induction van. */
const STEP_INPUTS: Record<QuizStepId, { choice?: string; fields?: Record<string, string> }> = {
  van: { choice: 'Long', fields: { 'Make and model': 'Mercedes Sprinter', 'Roof area': '4,5' } },
  usage: { choice: 'Full-time' },
  trips: { fields: { 'Trip length': '14', 'Days without hookup': '2' } },
  climate: { choice: 'Winter' },
  cooking: { choice: 'Induction' },
  alternator: { fields: { 'Alternator rating': '180' } },
};

export async function answerQuizStep(page: Page, stepId: QuizStepId) {
  const { choice, fields = {} } = STEP_INPUTS[stepId];
  for (const [name, text] of Object.entries(fields)) {
    await page.getByRole('textbox', { name }).fill(text);
  }
  if (choice) await page.getByRole('radio', { name: choice }).click();
}

export function submitQuizStep(page: Page) {
  return page.getByRole('button', { name: /^(Next|See my plan)$/ }).click();
}

export async function completeQuizSteps(page: Page, stepCount: number = QUIZ_STEP_IDS.length) {
  for (const stepId of QUIZ_STEP_IDS.slice(0, stepCount)) {
    await answerQuizStep(page, stepId);
    await submitQuizStep(page);
  }
}
