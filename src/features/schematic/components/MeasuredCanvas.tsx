import { type ReactElement, type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import type { Size } from '@/engine/schematic/geometry';
import { drawingPalette } from '@/lib/theme';

interface MeasuredCanvasProps {
  /** A hidden canvas keeps its size and its children's state. */
  isHidden?: boolean;
  children: (viewport: Size) => ReactNode;
}

/** Fills its parent with the diagram's paper, and renders `children` once its size is known. */
export function MeasuredCanvas({ isHidden = false, children }: MeasuredCanvasProps): ReactElement {
  const [viewport, setViewport] = useState<Size | null>(null);
  const updateViewport = ({ nativeEvent }: LayoutChangeEvent): void => {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) {
      // react-native-svg truncates its size to whole points, which would rescale the drawing.
      setViewport({ width: Math.round(width), height: Math.round(height) });
    }
  };

  return (
    <View
      testID="diagram-canvas"
      aria-hidden={isHidden}
      style={[styles.canvas, isHidden && styles.hidden]}
      onLayout={updateViewport}
    >
      {viewport && children(viewport)}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden', backgroundColor: drawingPalette.paper },
  // `display: 'none'` would unmount the native view that the gestures are attached to.
  hidden: { maxHeight: 0 },
});
