import { type ReactElement, useState } from 'react';

import type { Project } from '@/engine/project/project.schema';
import { AppText } from '@/shared/components/AppText';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { SystemFigureTiles } from '@/shared/components/SystemFigureTiles';
import { usePlan } from '@/shared/hooks/usePlan';
import { QUIZ_STEP_IDS, type QuizStepId } from '@/shared/utils/quizDraft.schema';

import { AnswerEditor } from '../components/AnswerEditor';
import { QUIZ_STEPS } from '../components/quizSteps';

export function EditAnswersScreen({ project }: { project: Project }): ReactElement {
  const plan = usePlan(project);
  const [editedStepId, setEditedStepId] = useState<QuizStepId | null>(null);

  if (editedStepId) {
    return (
      <AnswerEditor project={project} stepId={editedStepId} onClose={() => setEditedStepId(null)} />
    );
  }
  return (
    <Screen header={<ScreenHeader title="Your answers" />}>
      <SystemFigureTiles system={plan.system} />
      <ListCard>
        {QUIZ_STEP_IDS.map((stepId) => (
          <ListRow
            key={stepId}
            icon={QUIZ_STEPS[stepId].icon}
            title={QUIZ_STEPS[stepId].name}
            subtitle={QUIZ_STEPS[stepId].describeAnswer(project)}
            onPress={() => setEditedStepId(stepId)}
          />
        ))}
      </ListCard>
      <AppText variant="caption" color="muted" align="center">
        Change an answer and your system is resized. Appliances you’ve edited or added stay as they
        are.
      </AppText>
    </Screen>
  );
}
