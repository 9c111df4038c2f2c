import { useEffect, useEffectEvent } from 'react';

import { inflateRect, measureDistanceToRect, type Point } from '@/engine/schematic/geometry';
import type { Selection } from '@/engine/schematic/schematic.types';

import {
  type CameraFrame,
  centreCamera,
  clampCamera,
  getVisibleRect,
  READABLE_SCALE,
} from '../utils/camera';
import type { CameraControls } from './useCamera';

/** A tapped point nearer than this to the viewport's edge is moved to the centre, in points. */
const REVEAL_MARGIN = 48;

export interface DiagramSelection extends Selection {
  /** Where the builder tapped, in sheet units. Absent for a selection made outside the diagram. */
  tapPoint?: Point;
}

interface CameraFocusOptions {
  controls: CameraControls;
  frame: CameraFrame;
  selection: DiagramSelection | null;
  /** The sheet point of `selection`. */
  focalPoint: Point | null;
  destination: Point | null;
}

/** Keeps the selection in view, and moves the camera to each new `destination`. */
export function useCameraFocus({
  controls,
  frame,
  selection,
  focalPoint,
  destination,
}: CameraFocusOptions): void {
  const moveCameraTo = useEffectEvent((sheetPoint: Point) => {
    const scale = Math.max(controls.getCamera().scale, READABLE_SCALE);
    controls.animateCamera(centreCamera(sheetPoint, scale, frame));
  });

  const revealSelection = useEffectEvent(() => {
    const camera = controls.getCamera();
    const innerRect = inflateRect(
      getVisibleRect(camera, frame.viewport),
      -REVEAL_MARGIN / camera.scale,
    );
    const isTapInView =
      selection?.tapPoint && measureDistanceToRect(selection.tapPoint, innerRect) === 0;
    if (focalPoint && !isTapInView) {
      moveCameraTo(focalPoint);
    } else {
      controls.animateCamera(clampCamera(camera, frame));
    }
  });

  // The details panel resizes the viewport one layout pass after the selection changes.
  const { width, height } = frame.viewport;
  useEffect(() => revealSelection(), [selection, width, height]);

  useEffect(() => {
    if (destination) {
      moveCameraTo(destination);
    }
  }, [destination]);
}
