import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/lib/theme';

import { AppText } from './AppText';

interface StepProgressProps {
  stepNames: readonly string[];
  stepIndex: number;
  showNames?: boolean;
}

/** Sits below a `ScreenHeader` and has the same horizontal padding. */
export function StepProgress({
  stepNames,
  stepIndex,
  showNames = false,
}: StepProgressProps): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Progress"
      aria-valuemin={1}
      aria-valuemax={stepNames.length}
      aria-valuenow={stepIndex + 1}
      aria-valuetext={`Step ${stepIndex + 1} of ${stepNames.length}: ${stepNames[stepIndex]}`}
      style={styles.row}
    >
      {stepNames.map((name, index) => (
        <View key={name} style={styles.step}>
          <View style={[styles.segment, index <= stepIndex && styles.reached]} />
          {showNames && (
            <AppText
              variant={index === stepIndex ? 'captionStrong' : 'caption'}
              color={index === stepIndex ? 'primary' : 'muted'}
              maxFontSizeMultiplier={1.4}
            >
              {name}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  step: { flex: 1, gap: spacing.xs },
  segment: { height: 5, borderRadius: radii.pill, backgroundColor: colors.track },
  reached: { backgroundColor: colors.accent },
});
