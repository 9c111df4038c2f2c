import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@/engine/format';
import { colors, radii, spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import type { QuizValues } from '@/shared/utils/quizDraft.schema';

import { STEP_SCHEMAS } from '../schemas/quiz.schema';

const MAX_CELL_COUNT = 21;

/** One cell per day, or per share of a long trip, with the days without hookup filled. */
export function TripDiagram({ values }: { values: QuizValues }): ReactElement | null {
  const { data: trip } = STEP_SCHEMAS.trips.safeParse(values);
  if (!trip) return null;

  const cellCount = Math.min(trip.tripDays, MAX_CELL_COUNT);
  const filledCount = (cellCount * trip.offGridDays) / trip.tripDays;

  return (
    <Card variant="highlighted">
      <View accessible>
        <AppText variant="heading">
          {trip.offGridDays} of {formatCount(trip.tripDays, 'day')}
        </AppText>
        <AppText variant="caption" color="muted">
          on battery, solar and driving alone
        </AppText>
      </View>
      <View style={styles.cells}>
        {Array.from({ length: cellCount }, (_, index) => (
          <View key={index} style={[styles.cell, index < filledCount && styles.filled]} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: spacing.xs },
  cell: { flex: 1, height: spacing.xl, borderRadius: radii.small, backgroundColor: colors.track },
  filled: { backgroundColor: colors.accent },
});
