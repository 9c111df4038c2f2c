import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { VanIllustration } from '@/shared/components/VanIllustration';
import { useQuizDraft } from '@/shared/hooks/useQuizDraft';
import { formatQuizProgress } from '@/shared/utils/quizDraft.schema';
import { showToast } from '@/shared/utils/toast';

export function QuizDraftCard(): ReactElement | null {
  const navigation = useNavigation();
  const { value: draft, saveValue: saveDraft } = useQuizDraft();

  if (!draft) return null;

  function discardDraft(): void {
    saveDraft(null);
    showToast({
      message: 'Unfinished plan discarded',
      action: { label: 'Undo', onPress: () => saveDraft(draft) },
    });
  }

  return (
    <Card variant="highlighted">
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText variant="title">Finish your plan</AppText>
          <AppText variant="caption" color="muted" numberOfLines={2}>
            {[formatQuizProgress(draft.stepId), draft.values.vanModel.trim()]
              .filter(Boolean)
              .join(' · ')}
          </AppText>
        </View>
        <VanIllustration width="32%" wheelbase={draft.values.wheelbase} panelCount={0} />
      </View>
      <View style={layout.wrap}>
        <Button label="Discard" variant="secondary" size="compact" onPress={discardDraft} />
        <Button
          label="Carry on"
          size="compact"
          trailingIcon="arrow-forward"
          onPress={() => navigation.navigate('Quiz')}
          style={styles.resumeButton}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  resumeButton: { flexGrow: 1 },
});
