import { BlurTargetView, BlurView } from 'expo-blur';
import { type ReactElement, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { Plan } from '@/engine/plan.types';
import { drawElements } from '@/engine/schematic/drawing/drawSchematic';
import { listRedactedShapes } from '@/engine/schematic/drawing/listShapes';
import type { Size } from '@/engine/schematic/geometry';
import { layoutSchematic } from '@/engine/schematic/layoutSchematic';
import { drawingPalette } from '@/lib/theme';

import { getOpeningCamera, getVisibleRect } from '../utils/camera';
import { ShapeList } from './ShapeList';

const PREVIEW_SCALE = 0.62;
const BLUR_INTENSITY = 14;

/** The blur is only a visual effect. What hides the values is that the shapes contain no text. */
export function BlurredPreview({ plan, viewport }: { plan: Plan; viewport: Size }): ReactElement {
  const blurTargetRef = useRef<View>(null);
  const schematic = useMemo(() => layoutSchematic(plan), [plan]);
  const shapes = useMemo(
    () => listRedactedShapes(drawElements(schematic, drawingPalette)),
    [schematic],
  );
  const { x, y, width, height } = getVisibleRect(
    getOpeningCamera(schematic, viewport, PREVIEW_SCALE),
    viewport,
  );

  return (
    <View
      accessible
      role="img"
      aria-label="Blurred preview of your wiring diagram"
      style={StyleSheet.absoluteFill}
    >
      <BlurTargetView ref={blurTargetRef} style={styles.paper}>
        <Svg {...viewport} viewBox={`${x} ${y} ${width} ${height}`}>
          <ShapeList shapes={shapes} />
        </Svg>
      </BlurTargetView>
      <BlurView
        blurTarget={blurTargetRef}
        blurMethod="dimezisBlurView"
        intensity={BLUR_INTENSITY}
        blurReductionFactor={1}
        tint="light"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { flex: 1, backgroundColor: drawingPalette.paper },
});
