import type { Point, Rect, Size } from '@/engine/schematic/geometry';
import type { Schematic } from '@/engine/schematic/schematic.types';

/** Maps a sheet point to the viewport: `viewportPoint = sheetPoint × scale + (x, y)`. */
export interface Camera extends Point {
  scale: number;
}

export interface CameraFrame {
  viewport: Size;
  sheet: Size;
}

const MAX_SCALE = 3;
/** `zoomCamera` clamps this factor to the scale that shows the whole sheet. */
export const FIT_ZOOM_FACTOR = 0;
/** The sheet's smallest text measures 11 pt at this scale. */
export const READABLE_SCALE = 0.92;
/** Lets the sheet's edge be dragged clear of the zoom buttons. */
const OVERSCROLL = 48;
const OPENING_MARGIN = 16;

function getFitScale({ viewport, sheet }: CameraFrame): number {
  'worklet';
  return Math.min(viewport.width / sheet.width, viewport.height / sheet.height);
}

/** Returns the offset's [min, max] on one axis. Content smaller than the viewport is centred. */
export function getOffsetRange(viewportLength: number, contentLength: number): [number, number] {
  'worklet';
  const slack = viewportLength - contentLength;
  return slack >= 0 ? [slack / 2, slack / 2] : [slack - OVERSCROLL, OVERSCROLL];
}

function clampValue(value: number, [min, max]: [number, number]): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function clampCamera({ x, y, scale }: Camera, { viewport, sheet }: CameraFrame): Camera {
  'worklet';
  return {
    x: clampValue(x, getOffsetRange(viewport.width, sheet.width * scale)),
    y: clampValue(y, getOffsetRange(viewport.height, sheet.height * scale)),
    scale,
  };
}

/** Multiplies the scale by `factor`, keeping the sheet point under `focalPoint` fixed. */
export function zoomCamera(
  camera: Camera,
  factor: number,
  focalPoint: Point,
  frame: CameraFrame,
): Camera {
  'worklet';
  const scale = clampValue(camera.scale * factor, [getFitScale(frame), MAX_SCALE]);
  const ratio = scale / camera.scale;
  const x = focalPoint.x - (focalPoint.x - camera.x) * ratio;
  const y = focalPoint.y - (focalPoint.y - camera.y) * ratio;
  return clampCamera({ x, y, scale }, frame);
}

export function centreCamera(sheetPoint: Point, scale: number, frame: CameraFrame): Camera {
  const x = frame.viewport.width / 2 - sheetPoint.x * scale;
  const y = frame.viewport.height / 2 - sheetPoint.y * scale;
  return clampCamera({ x, y, scale }, frame);
}

/** Shows the left end of the busbars, where the battery and the first charger join them. */
export function getOpeningCamera(
  { busbarBand, size }: Schematic,
  viewport: Size,
  scale = READABLE_SCALE,
): Camera {
  const x = busbarBand.x + (viewport.width / 2 - OPENING_MARGIN) / scale;
  return centreCamera({ x, y: busbarBand.y + busbarBand.height }, scale, { viewport, sheet: size });
}

export function convertToSheetPoint(viewportPoint: Point, { x, y, scale }: Camera): Point {
  'worklet';
  return { x: (viewportPoint.x - x) / scale, y: (viewportPoint.y - y) / scale };
}

export function getVisibleRect(camera: Camera, viewport: Size): Rect {
  return {
    ...convertToSheetPoint({ x: 0, y: 0 }, camera),
    width: viewport.width / camera.scale,
    height: viewport.height / camera.scale,
  };
}
