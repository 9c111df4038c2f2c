import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Rating } from '@/engine/components/component.types';
import { formatNumber } from '@/engine/format';
import { roundUp } from '@/engine/rounding';
import { layout, spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Meter } from '@/shared/components/Meter';

function describeMargin(margin: number, unit: string): string {
  if (margin === 0) return 'An exact fit';
  return `${formatNumber(Math.abs(margin), 1)} ${unit} ${margin > 0 ? 'spare' : 'short'}`;
}

export function RatingMeter({ rating }: { rating: Rating }): ReactElement {
  const { provided, unit } = rating;
  const required = roundUp(rating.required);
  const isShort = provided < required;

  return (
    <View style={styles.meter}>
      <Meter
        label={`Rated ${formatNumber(provided)} ${unit}`}
        fraction={isShort ? provided / required : required / provided}
        tone={isShort ? 'warning' : 'accent'}
      />
      <View style={layout.rowBetween}>
        <AppText variant="caption" color="muted">
          You need {formatNumber(required)} {unit}
        </AppText>
        <AppText variant="caption" color={isShort ? 'warning' : 'muted'}>
          {describeMargin(provided - required, unit)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: spacing.xs },
});
