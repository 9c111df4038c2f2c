import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { IconButton } from '@/shared/components/IconButton';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { StepProgress } from '@/shared/components/StepProgress';
import { useBackOverride } from '@/shared/hooks/useBackOverride';
import { formatQuizProgress, QUIZ_STEP_IDS, type QuizDraft } from '@/shared/utils/quizDraft.schema';

import { useFinishQuiz } from '../hooks/useFinishQuiz';
import { quizAnswersSchema } from '../schemas/quiz.schema';
import { findInvalidStepId, type StepValues } from '../utils/quizValues';
import { QuizStepForm } from './QuizStepForm';
import { QUIZ_STEPS } from './quizSteps';

const STEP_NAMES = QUIZ_STEP_IDS.map((stepId) => QUIZ_STEPS[stepId].name);

interface QuizStepperProps {
  initialDraft: QuizDraft;
  onDraftChange: (draft: QuizDraft) => void;
}

export function QuizStepper({ initialDraft, onDraftChange }: QuizStepperProps): ReactElement {
  const navigation = useNavigation();
  const finishQuiz = useFinishQuiz();
  const [{ stepId, values }, setDraft] = useState(initialDraft);
  const stepIndex = QUIZ_STEP_IDS.indexOf(stepId);
  const previousStepId = QUIZ_STEP_IDS[stepIndex - 1];
  const nextStepId = QUIZ_STEP_IDS[stepIndex + 1];

  function updateDraft(draft: QuizDraft): void {
    setDraft(draft);
    onDraftChange(draft);
  }

  function submitStep(stepValues: StepValues): void {
    const mergedValues = { ...values, ...stepValues };
    // A draft stored by another app version can hold an earlier answer that is now invalid.
    const remainingStepId = nextStepId ?? findInvalidStepId(mergedValues);
    if (remainingStepId) updateDraft({ stepId: remainingStepId, values: mergedValues });
    else finishQuiz(quizAnswersSchema.parse(mergedValues));
  }

  useBackOverride(stepIndex > 0, () => updateDraft({ stepId: previousStepId ?? stepId, values }));

  return (
    <QuizStepForm
      key={stepId}
      stepId={stepId}
      initialValues={values}
      submitLabel={nextStepId ? 'Next' : 'See my plan'}
      submitIcon="arrow-forward"
      onChange={(stepValues) => updateDraft({ stepId, values: { ...values, ...stepValues } })}
      onSubmit={submitStep}
      header={
        <>
          <ScreenHeader
            title={formatQuizProgress(stepId)}
            trailing={
              <IconButton
                icon="close"
                label="Finish later"
                onPress={() => navigation.dispatch(StackActions.popTo('Tabs'))}
              />
            }
          />
          <StepProgress stepNames={STEP_NAMES} stepIndex={stepIndex} />
        </>
      }
    />
  );
}
