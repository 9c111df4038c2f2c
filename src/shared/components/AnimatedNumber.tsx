import { type ReactElement, useDeferredValue, useEffect, useRef } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { formatNumber } from '@/engine/format';

import { AppText, type AppTextProps } from './AppText';

const AnimatedText = Animated.createAnimatedComponent(AppText);
const PEAK_OFFSET = 5;
const RISE_DURATION_MS = 70;
const RETURN_DURATION_MS = 150;

interface AnimatedNumberProps extends Omit<AppTextProps, 'children'> {
  value: number;
  format?: (value: number) => string;
}

/** Shows a new `value` at once, and nudges it up for an increase or down for a decrease. */
export function AnimatedNumber({
  value,
  format = formatNumber,
  style,
  ...textProps
}: AnimatedNumberProps): ReactElement {
  const offsetY = useSharedValue(0);
  const previousValue = useRef(value);
  // Starting the animation must not delay the new text.
  const deferredValue = useDeferredValue(value);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => {
    const direction = Math.sign(previousValue.current - deferredValue);
    previousValue.current = deferredValue;
    if (direction === 0) return;
    offsetY.set(
      withSequence(
        withTiming(direction * PEAK_OFFSET, { duration: RISE_DURATION_MS }),
        withTiming(0, { duration: RETURN_DURATION_MS }),
      ),
    );
  }, [deferredValue, offsetY]);

  return (
    <AnimatedText tabular style={[style, animatedStyle]} {...textProps}>
      {format(value)}
    </AnimatedText>
  );
}
