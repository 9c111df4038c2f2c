import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { drawSchematic } from '@/engine/schematic/drawing/drawSchematic';
import { drawSelection } from '@/engine/schematic/drawing/drawSelection';
import { inflateRect, type Point, type Size } from '@/engine/schematic/geometry';
import { findSelection, locateSelection } from '@/engine/schematic/hitTest';
import type { Schematic } from '@/engine/schematic/schematic.types';
import { drawingPalette } from '@/lib/theme';

import { useCamera } from '../hooks/useCamera';
import { type DiagramSelection, useCameraFocus } from '../hooks/useCameraFocus';
import {
  centreCamera,
  getOpeningCamera,
  getVisibleRect,
  READABLE_SCALE,
  zoomCamera,
} from '../utils/camera';
import { createDiagramGesture } from '../utils/diagramGesture';
import { DiagramLayer } from './DiagramLayer';
import { OverviewLayer } from './OverviewLayer';
import { ZoomControls } from './ZoomControls';

/** How far the sharp layer extends beyond each edge of the viewport, in points. */
const OVERSCAN = 96;

interface DiagramCanvasProps {
  viewport: Size;
  schematic: Schematic;
  title: string;
  selection: DiagramSelection | null;
  /** The camera moves to each new value. */
  destination: Point | null;
  isHidden: boolean;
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
  destination,
  isHidden,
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

  useCameraFocus({ controls, frame, selection, focalPoint, destination });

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
      {!isHidden && <ZoomControls onZoom={zoomAtCentre} />}
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  sheet: { position: 'absolute', transformOrigin: 'top left', pointerEvents: 'none' },
});
