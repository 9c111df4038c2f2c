import { type ReactElement, useEffect, useEffectEvent, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { drawSchematic } from '@/engine/schematic/drawing/drawSchematic';
import { drawSelection } from '@/engine/schematic/drawing/drawSelection';
import {
  inflateRect,
  measureDistanceToRect,
  type Point,
  type Size,
} from '@/engine/schematic/geometry';
import { findSelection, locateSelection } from '@/engine/schematic/hitTest';
import type { Schematic, Selection } from '@/engine/schematic/schematic.types';
import { drawingPalette } from '@/lib/theme';

import { useCamera } from '../hooks/useCamera';
import {
  centreCamera,
  clampCamera,
  getOpeningCamera,
  getVisibleRect,
  READABLE_SCALE,
  zoomCamera,
} from '../utils/camera';
import { createDiagramGesture } from '../utils/diagramGesture';
import { DiagramLayer } from './DiagramLayer';
import { DiagramShortcuts } from './DiagramShortcuts';
import { OverviewLayer } from './OverviewLayer';
import { ZoomControls } from './ZoomControls';

/** How far the sharp layer extends beyond each edge of the viewport, in points. */
const OVERSCAN = 96;
/** A selection nearer than this to the viewport's edge is moved to the centre, in points. */
const REVEAL_MARGIN = 40;

export interface DiagramSelection extends Selection {
  /** Where the builder tapped, in sheet units. Absent for a selection made outside the diagram. */
  tapPoint?: Point;
}

interface DiagramCanvasProps {
  viewport: Size;
  schematic: Schematic;
  title: string;
  selection: DiagramSelection | null;
  onSelect: (selection: DiagramSelection | null) => void;
}

/**
 * Gestures transform the sheet on the UI thread. The sharp layer is positioned on the sheet, not
 * on the screen, so redrawing it after a gesture resets no transform and nothing jumps.
 */
export function DiagramCanvas({
  schematic,
  title,
  selection,
  onSelect,
  viewport,
}: DiagramCanvasProps): ReactElement {
  const frame = { viewport, sheet: schematic.size };
  const focalPoint = selection && (selection.tapPoint ?? locateSelection(schematic, selection));
  const { committedCamera, controls, sheetStyle } = useCamera(
    focalPoint
      ? centreCamera(focalPoint, READABLE_SCALE, frame)
      : getOpeningCamera(schematic, viewport),
  );
  const drawing = useMemo(
    () => drawSchematic(schematic, title, drawingPalette),
    [schematic, title],
  );

  const navigateTo = (sheetPoint: Point): void =>
    controls.animateCamera(
      centreCamera(sheetPoint, Math.max(committedCamera.scale, READABLE_SCALE), frame),
    );

  const revealSelection = useEffectEvent(() => {
    const camera = controls.getCamera();
    const clearRect = inflateRect(getVisibleRect(camera, viewport), -REVEAL_MARGIN / camera.scale);
    const isTapInView =
      selection?.tapPoint && measureDistanceToRect(selection.tapPoint, clearRect) === 0;
    if (focalPoint && !isTapInView) {
      navigateTo(focalPoint);
    } else {
      controls.animateCamera(clampCamera(camera, frame));
    }
  });
  // The details panel resizes the viewport one layout pass after the selection changes.
  useEffect(() => revealSelection(), [selection, viewport.width, viewport.height]);

  const gesture = createDiagramGesture(controls, frame, (tapPoint, radius) => {
    const target = findSelection(schematic, tapPoint, radius);
    onSelect(target && { ...target, tapPoint });
  });
  const zoomAtCentre = (factor: number): void => {
    const centre = { x: viewport.width / 2, y: viewport.height / 2 };
    controls.animateCamera(zoomCamera(controls.getCamera(), factor, centre, frame));
  };

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          collapsable={false}
          role="img"
          aria-label="Wiring diagram. The Cables tab lists the same connections."
          style={styles.viewport}
        >
          <Animated.View aria-hidden style={[styles.sheet, schematic.size, sheetStyle]}>
            <OverviewLayer drawing={drawing} size={schematic.size} />
            <DiagramLayer
              drawing={drawing}
              highlight={
                selection ? drawSelection(schematic, selection, drawingPalette) : undefined
              }
              region={inflateRect(
                getVisibleRect(committedCamera, viewport),
                OVERSCAN / committedCamera.scale,
              )}
              scale={committedCamera.scale}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <ZoomControls onZoom={zoomAtCentre} />
      {!selection && <DiagramShortcuts symbols={schematic.symbols} onNavigate={navigateTo} />}
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  sheet: { position: 'absolute', transformOrigin: 'top left', pointerEvents: 'none' },
});
