import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { LayoutPoint } from '@/engine/vanLayout/layoutPoints';
import { colors, radii, shadows, sizes, spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { PressableScale } from '@/shared/components/PressableScale';

import { MARKER_SLOT, type CanvasPoint } from '../utils/canvasGeometry';
import { getPointIcon } from '../utils/getPointIcon';

const MARKER_SIZE = sizes.touchTarget;
/** Below the scroll view's own threshold, so that a drag on a marker never scrolls. */
const DRAG_THRESHOLD = 3;
const PARENTHESISED_SUFFIX = / \(.*\)$/;

interface PointMarkerProps {
  point: LayoutPoint;
  center: CanvasPoint;
  isSelected: boolean;
  isDragged: boolean;
  onSelect: () => void;
  onDrag: (center: CanvasPoint) => void;
  onDrop: (center: CanvasPoint) => void;
}

export function PointMarker({
  point,
  center,
  isSelected,
  isDragged,
  onSelect,
  onDrag,
  onDrop,
}: PointMarkerProps): ReactElement {
  const x = useSharedValue(center.x);
  const y = useSharedValue(center.y);

  useEffect(() => {
    if (!isDragged) {
      x.set(withTiming(center.x));
      y.set(withTiming(center.y));
    }
  }, [center.x, center.y, isDragged, x, y]);

  const panGesture = Gesture.Pan()
    .withTestId(`marker-${point.id}`)
    .minDistance(DRAG_THRESHOLD)
    .onChange(({ changeX, changeY }) => {
      x.set(x.get() + changeX);
      y.set(y.get() + changeY);
      scheduleOnRN(onDrag, { x: x.get(), y: y.get() });
    })
    .onEnd(() => scheduleOnRN(onDrop, { x: x.get(), y: y.get() }));

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: x.get() - MARKER_SIZE / 2 },
      { translateY: y.get() - MARKER_SIZE / 2 },
    ],
  }));

  return (
    <GestureDetector gesture={panGesture}>
      <Animated.View style={[styles.marker, isSelected && styles.raised, animatedStyle]}>
        <PressableScale
          role="radio"
          aria-label={point.name}
          aria-checked={isSelected}
          onPress={onSelect}
          style={[
            styles.tile,
            !point.position && styles.unpositioned,
            isSelected && styles.selected,
          ]}
        >
          <Icon name={getPointIcon(point)} />
        </PressableScale>
        <View aria-hidden style={styles.labelFrame}>
          <AppText
            variant="small"
            align="center"
            numberOfLines={2}
            // Larger labels would overlap. The panel shows the selected name at the user's size.
            allowFontScaling={false}
            style={styles.label}
          >
            {point.name.replace(PARENTHESISED_SUFFIX, '')}
          </AppText>
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', top: 0, left: 0 },
  raised: { zIndex: 1 },
  tile: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    borderRadius: radii.iconButton,
    backgroundColor: colors.white,
    ...shadows.card,
  },
  unpositioned: { borderStyle: 'dashed', borderColor: colors.controlOutline },
  selected: { borderColor: colors.text, backgroundColor: colors.accent },
  label: { paddingHorizontal: spacing.xxs, borderRadius: spacing.xs, backgroundColor: colors.card },
  labelFrame: {
    alignItems: 'center',
    position: 'absolute',
    top: MARKER_SIZE + spacing.xxs,
    left: (MARKER_SIZE - MARKER_SLOT.width) / 2,
    width: MARKER_SLOT.width,
    pointerEvents: 'none',
  },
});
