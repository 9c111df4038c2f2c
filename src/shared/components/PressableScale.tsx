import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const SPRING_CONFIG = { mass: 0.5, damping: 18, stiffness: 420 };

interface PressableScaleProps extends Omit<PressableProps, 'onPressIn' | 'onPressOut'> {
  role: Role;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  pressedScale?: number;
}

/** Under Reduce Motion, Reanimated applies `pressedScale` without the spring. */
export function PressableScale({
  pressedScale = 0.97,
  style,
  ...pressableProps
}: PressableScaleProps): ReactElement {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <AnimatedPressable
      onPressIn={() => scale.set(withSpring(pressedScale, SPRING_CONFIG))}
      onPressOut={() => scale.set(withSpring(1, SPRING_CONFIG))}
      style={[style, animatedStyle]}
      {...pressableProps}
    />
  );
}
