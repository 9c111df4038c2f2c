import { selectionAsync } from 'expo-haptics';
import { type ReactElement, useDeferredValue } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { colors, radii, shadows, sizes } from '@/lib/theme';

const TRACK_WIDTH = 48;
const TRACK_PADDING = 2;
const THUMB_SIZE = 26;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;
const TRANSITION_DURATION_MS = 160;

export interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({ label, value, onChange }: ToggleProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  // The track changes colour at once. Starting the thumb's transition must not delay that frame.
  const deferredValue = useDeferredValue(value);

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      style={styles.target}
      onPress={() => {
        onChange(!value);
        void selectionAsync();
      }}
    >
      <View style={[styles.track, value && styles.checked]}>
        <Animated.View
          style={[
            styles.thumb,
            {
              transform: [{ translateX: deferredValue ? THUMB_TRAVEL : 0 }],
              transitionProperty: 'transform',
              transitionDuration: isMotionReduced ? 0 : TRANSITION_DURATION_MS,
            },
          ]}
        />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minHeight: sizes.touchTarget },
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  checked: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
    ...shadows.thumb,
  },
});
