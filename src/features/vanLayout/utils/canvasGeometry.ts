import { clamp } from '@/engine/clamp';
import type { LayoutPosition } from '@/engine/project/project.schema';
import type { FloorPlan } from '@/engine/vanLayout/floorPlan';
import type { LayoutPoint } from '@/engine/vanLayout/layoutPoints';

const MAX_POINTS_PER_METRE = 84;
/** The markers' typical positions overlap on a shorter van. */
const MIN_VAN_LENGTH = 300;
const MAX_VAN_WIDTH = 204;
const VAN_TOP = 10;
const BOTTOM_MARGIN = 40;
export const MARKER_SLOT = { width: 72, height: 80 };

export interface CanvasPoint {
  x: number;
  y: number;
}

/** The van's rectangle on the canvas. It is wider than to scale, so that three markers fit across. */
export interface CanvasGeometry {
  left: number;
  top: number;
  width: number;
  length: number;
  cabLength: number;
  canvasHeight: number;
}

/** Fits the van into the viewport where it can, because a drag does not scroll. */
export function calculateCanvasGeometry(
  floorPlan: FloorPlan,
  canvasWidth: number,
  viewportHeight: number,
): CanvasGeometry {
  const width = clamp(canvasWidth - 2 * MARKER_SLOT.width - 8, 0, MAX_VAN_WIDTH);
  const length = clamp(
    viewportHeight - VAN_TOP - BOTTOM_MARGIN,
    MIN_VAN_LENGTH,
    floorPlan.lengthM * MAX_POINTS_PER_METRE,
  );
  return {
    left: (canvasWidth - width) / 2,
    top: VAN_TOP,
    width,
    length,
    cabLength: (length * floorPlan.cabLengthM) / floorPlan.lengthM,
    canvasHeight: VAN_TOP + length + BOTTOM_MARGIN,
  };
}

export function convertToCanvas(
  { left, top, width, length }: CanvasGeometry,
  { x, y }: LayoutPosition,
): CanvasPoint {
  return { x: left + x * width, y: top + y * length };
}

export function convertToPosition(
  { left, top, width, length }: CanvasGeometry,
  { x, y }: CanvasPoint,
): LayoutPosition {
  return { x: (x - left) / width, y: (y - top) / length };
}

/** Slots alternate between the margins on each side of the van. */
function findSideSlot(
  { left, top, width, canvasHeight }: CanvasGeometry,
  slotIndex: number,
): CanvasPoint | null {
  const y = top + (Math.floor(slotIndex / 2) + 0.35) * MARKER_SLOT.height;
  const x = slotIndex % 2 === 0 ? left / 2 - 3 : left * 1.5 + width + 3;
  return y + MARKER_SLOT.height * 0.65 <= canvasHeight ? { x, y } : null;
}

/** A point without a position takes a side slot, or is left out until a slot is free. */
export function arrangeMarkers(
  geometry: CanvasGeometry,
  points: readonly LayoutPoint[],
): { point: LayoutPoint; center: CanvasPoint }[] {
  let slotCount = 0;
  return points.flatMap((point) => {
    const center = point.position
      ? convertToCanvas(geometry, point.position)
      : findSideSlot(geometry, slotCount++);
    return center ? [{ point, center }] : [];
  });
}
