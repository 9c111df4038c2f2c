import { type ReactElement, useState } from 'react';

import type { Project } from '@/engine/project/project.schema';
import { applyAnswers } from '@/engine/project/quizAnswers';
import { DiscardChangesSheet } from '@/shared/components/DiscardChangesSheet';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { useBackOverride } from '@/shared/hooks/useBackOverride';
import type { QuizStepId } from '@/shared/utils/quizDraft.schema';
import { showToast } from '@/shared/utils/toast';
import { updateProject } from '@/stores/projectStore';

import { STEP_SCHEMAS } from '../schemas/quiz.schema';
import { convertAnswersToValues, type StepValues } from '../utils/quizValues';
import { QuizStepForm } from './QuizStepForm';
import { QUIZ_STEPS } from './quizSteps';

interface AnswerEditorProps {
  project: Project;
  stepId: QuizStepId;
  onClose: () => void;
}

export function AnswerEditor({ project, stepId, onClose }: AnswerEditorProps): ReactElement {
  const [isDirty, setIsDirty] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  useBackOverride(true, () => (isDirty ? setIsConfirming(true) : onClose()));

  function saveAnswers(values: StepValues): void {
    const answers = STEP_SCHEMAS[stepId].parse(values);
    updateProject(project.id, (current) => applyAnswers(current, answers));
    showToast({ message: 'Saved. Your plan is up to date.' });
    onClose();
  }

  return (
    <>
      <QuizStepForm
        stepId={stepId}
        initialValues={convertAnswersToValues(project)}
        header={<ScreenHeader title={QUIZ_STEPS[stepId].name} />}
        submitLabel="Save"
        onChange={() => setIsDirty(true)}
        onSubmit={saveAnswers}
      />
      <DiscardChangesSheet
        guard={{ isConfirming, discardChanges: onClose, keepEditing: () => setIsConfirming(false) }}
      />
    </>
  );
}
