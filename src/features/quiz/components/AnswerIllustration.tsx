import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme';
import { VanIllustration } from '@/shared/components/VanIllustration';
import { VanScene } from '@/shared/components/VanScene';
import type { QuizStepId, QuizValues } from '@/shared/utils/quizDraft.schema';

import { TripDiagram } from './TripDiagram';

interface AnswerIllustrationProps {
  stepId: QuizStepId;
  values: QuizValues;
}

/** A picture below a step's fields that follows the answers as they change. */
export function AnswerIllustration({
  stepId,
  values,
}: AnswerIllustrationProps): ReactElement | null {
  switch (stepId) {
    case 'van':
      return (
        <View style={styles.van}>
          <VanIllustration width="84%" wheelbase={values.wheelbase} panelCount={2} />
        </View>
      );
    case 'trips':
      return <TripDiagram values={values} />;
    case 'climate':
    case 'cooking':
      return (
        <View style={styles.scene}>
          <VanScene
            climate={values.climate ?? 'mild'}
            wheelbase={values.wheelbase}
            panelCount={2}
          />
        </View>
      );
    default:
      return null;
  }
}

const styles = StyleSheet.create({
  van: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  scene: { marginTop: 'auto', marginBottom: -spacing.xl },
});
