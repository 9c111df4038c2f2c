import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { colors, illustrationColors, radii, tones } from '@/lib/theme';

const TRANSITION_DURATION_MS = 300;

const FILL_COLORS = {
  accent: colors.accent,
  success: tones.success.foreground,
  warning: illustrationColors.orange,
  error: tones.error.foreground,
} as const;

interface MeterProps {
  label: string;
  /** Clamped to [0, 1]. */
  fraction: number;
  tone?: keyof typeof FILL_COLORS;
}

export function Meter({ label, fraction, tone = 'accent' }: MeterProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const percentage = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <Animated.View
        style={[
          styles.fill,
          {
            width: `${percentage}%`,
            backgroundColor: FILL_COLORS[tone],
            transitionProperty: 'width',
            transitionDuration: isMotionReduced ? 0 : TRANSITION_DURATION_MS,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radii.pill, backgroundColor: colors.recessed },
  fill: { height: '100%', borderRadius: radii.pill },
});
