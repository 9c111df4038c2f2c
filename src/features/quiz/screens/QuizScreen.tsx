import type { ReactElement } from 'react';

import { ScreenBackground } from '@/shared/components/ScreenBackground';
import { useQuizDraft } from '@/shared/hooks/useQuizDraft';

import { QuizStepper } from '../components/QuizStepper';
import { INITIAL_QUIZ_VALUES } from '../utils/quizValues';

export function QuizScreen(): ReactElement {
  const draft = useQuizDraft();

  if (draft.isLoading) return <ScreenBackground />;

  return (
    <QuizStepper
      initialDraft={draft.value ?? { stepId: 'van', values: INITIAL_QUIZ_VALUES }}
      onDraftChange={draft.saveValue}
    />
  );
}
