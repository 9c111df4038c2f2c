import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ActionSheet } from '@/shared/components/ActionSheet';
import { IconButton } from '@/shared/components/IconButton';
import { useQuizDraft } from '@/shared/hooks/useQuizDraft';
import { showToast } from '@/shared/utils/toast';
import { PROJECT_LIMIT_MESSAGE, useIsProjectLimitReached } from '@/stores/projectStore';

export function NewProjectButton(): ReactElement {
  const navigation = useNavigation();
  const draft = useQuizDraft();
  const isLimitReached = useIsProjectLimitReached();
  const [isPromptVisible, setIsPromptVisible] = useState(false);

  function openQuiz(): void {
    navigation.navigate('Quiz');
  }

  function restartQuiz(): void {
    draft.saveValue(null);
    openQuiz();
  }

  function startProject(): void {
    if (isLimitReached) showToast({ message: PROJECT_LIMIT_MESSAGE });
    else if (draft.value) setIsPromptVisible(true);
    else openQuiz();
  }

  return (
    <>
      <IconButton icon="add" label="New build" variant="accent" onPress={startProject} />
      <ActionSheet
        visible={isPromptVisible}
        title="You have an unfinished plan"
        onClose={() => setIsPromptVisible(false)}
        actions={[
          { label: 'Carry on with it', icon: 'arrow-forward', onPress: openQuiz },
          {
            label: 'Discard it and start again',
            icon: 'refresh',
            destructive: true,
            onPress: restartQuiz,
          },
        ]}
      />
    </>
  );
}
