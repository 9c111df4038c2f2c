import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@/engine/schematic/geometry';

import type { CameraControls } from '../hooks/useCamera';
import {
  type CameraFrame,
  clampCamera,
  convertToSheetPoint,
  FIT_ZOOM_FACTOR,
  zoomCamera,
} from './camera';

const DOUBLE_TAP_ZOOM_FACTOR = 2;
/** At or above this scale, a double tap zooms out to the whole sheet. */
const DOUBLE_TAP_RESET_SCALE = 1.6;
const DOUBLE_TAP_MAX_DELAY_MS = 220;
const TAP_MAX_DISTANCE = 10;
/** Half of a 44 pt touch target. */
const TAP_RADIUS = 22;

export function createDiagramGesture(
  { getCamera, setCamera, animateCamera, flingCamera, commitCamera }: CameraControls,
  frame: CameraFrame,
  onTap: (sheetPoint: Point, sheetRadius: number) => void,
): ComposedGesture {
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = getCamera();
      setCamera(clampCamera({ x: x + changeX, y: y + changeY, scale }, frame));
    })
    .onEnd(({ velocityX, velocityY }) => flingCamera({ x: velocityX, y: velocityY }, frame));

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) =>
      setCamera(zoomCamera(getCamera(), scaleChange, { x: focalX, y: focalY }, frame)),
    )
    .onEnd(() => commitCamera());

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_MAX_DELAY_MS)
    .onStart(({ x, y }) => {
      const camera = getCamera();
      const factor =
        camera.scale < DOUBLE_TAP_RESET_SCALE ? DOUBLE_TAP_ZOOM_FACTOR : FIT_ZOOM_FACTOR;
      animateCamera(zoomCamera(camera, factor, { x, y }, frame));
    });

  const tap = Gesture.Tap()
    .withTestId('diagram-tap')
    .maxDistance(TAP_MAX_DISTANCE)
    .onStart(({ x, y }) => {
      const camera = getCamera();
      scheduleOnRN(onTap, convertToSheetPoint({ x, y }, camera), TAP_RADIUS / camera.scale);
    });

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), Gesture.Exclusive(doubleTap, tap));
}
