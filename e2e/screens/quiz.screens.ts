import { QUIZ_STEP_IDS } from '@/shared/utils/quizDraft.schema';

import { seedGuestSession } from '../support/auth';
import { captureScreen } from '../support/captureScreen';
import { seedProject } from '../support/projects';
import { answerQuizStep, submitQuizStep } from '../support/quiz';
import { test } from '../support/test';

test('quiz steps', async ({ page }) => {
  await seedGuestSession(page);
  await page.goto('/quiz');
  for (const [index, stepId] of QUIZ_STEP_IDS.entries()) {
    await answerQuizStep(page, stepId);
    await captureScreen(page, `quiz-${index + 1}-${stepId}`);
    await submitQuizStep(page);
  }
});

test('quiz suggestions, error and help', async ({ page }) => {
  await seedGuestSession(page);
  await page.goto('/quiz');
  await page.getByRole('textbox', { name: 'Make and model' }).fill('tra');
  await submitQuizStep(page);
  await captureScreen(page, 'quiz-error');
  await page.getByRole('button', { name: 'Not sure?' }).click();
  await captureScreen(page, 'quiz-help');
});

test('answers', async ({ page }) => {
  const project = await seedProject(page, { usage: 'offgrid' });
  await page.goto(`/builds/${project.id}/answers`);
  await page.getByRole('heading', { name: 'Your answers' }).waitFor();
  await captureScreen(page, 'quiz-answers');
});
