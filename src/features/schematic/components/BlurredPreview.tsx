import { BlurTargetView, BlurView } from 'expo-blur';
import { type ReactElement, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Plan } from '@/engine/plan.types';
import { drawElements } from '@/engine/schematic/drawing/drawSchematic';
import { redactDrawing } from '@/engine/schematic/drawing/redactDrawing';
import type { Size } from '@/engine/schematic/geometry';
import { layoutSchematic } from '@/engine/schematic/layoutSchematic';
import { drawingPalette } from '@/lib/theme';

import { getOpeningCamera, getVisibleRect } from '../utils/camera';
import { DrawingSvg } from './DrawingSvg';

const PREVIEW_SCALE = 0.62;
const BLUR_INTENSITY = 14;

/** The blur is only a visual effect. What hides the values is that the shapes contain no text. */
export function BlurredPreview({ plan, viewport }: { plan: Plan; viewport: Size }): ReactElement {
  const blurTargetRef = useRef<View>(null);
  const schematic = useMemo(() => layoutSchematic(plan), [plan]);
  const drawing = useMemo(
    () => redactDrawing(drawElements(schematic, drawingPalette)),
    [schematic],
  );
  const region = getVisibleRect(getOpeningCamera(schematic, viewport, PREVIEW_SCALE), viewport);

  return (
    <View
      accessible
      role="img"
      aria-label="Blurred preview of your wiring diagram"
      style={StyleSheet.absoluteFill}
    >
      <BlurTargetView ref={blurTargetRef} style={styles.paper}>
        <DrawingSvg drawing={drawing} region={region} scale={PREVIEW_SCALE} />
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
