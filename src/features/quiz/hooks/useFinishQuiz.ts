import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { createProjectFromAnswers, type QuizAnswers } from '@/engine/project/quizAnswers';
import { createId } from '@/lib/createId';
import { useQuizDraft } from '@/shared/hooks/useQuizDraft';
import { showToast } from '@/shared/utils/toast';
import { createProject, PROJECT_LIMIT_MESSAGE, useProjectRecords } from '@/stores/projectStore';

import { createProjectName } from '../utils/projectName';

/** Returns a function that creates the project and opens its Configurator above its hub. */
export function useFinishQuiz(): (answers: QuizAnswers) => void {
  const navigation = useNavigation();
  const records = useProjectRecords();
  const draft = useQuizDraft();
  // One id per quiz, so that a double tap on the last step creates one project.
  const [projectId] = useState(() => createId());

  return (answers) => {
    const existingNames = records.map(({ project }) => project.name);
    const name = createProjectName(answers.usage, existingNames);
    if (!createProject(createProjectFromAnswers({ id: projectId, name }, answers))) {
      showToast({ message: PROJECT_LIMIT_MESSAGE });
      return;
    }
    draft.saveValue(null);
    navigation.reset({
      index: 2,
      routes: [
        { name: 'Tabs' },
        { name: 'ProjectHub', params: { projectId } },
        { name: 'Configurator', params: { projectId } },
      ],
    });
  };
}
