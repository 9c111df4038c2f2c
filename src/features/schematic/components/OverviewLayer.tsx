import { memo, type ReactElement, useDeferredValue } from 'react';

import type { Drawing } from '@/engine/schematic/drawing/shape.types';
import type { Size } from '@/engine/schematic/geometry';

import { DiagramLayer } from './DiagramLayer';

// Android draws each SVG into one bitmap, and crashes near 1,700 dp square.
const MAX_SIDE_DP = 1100;
const MAX_AREA_DP2 = 800 * 800;

/** The whole sheet at low resolution. It fills what a gesture uncovers until the next commit. */
export const OverviewLayer = memo(function OverviewLayer({
  drawing,
  size,
}: {
  drawing: Drawing;
  size: Size;
}): ReactElement | null {
  // Each shape is a native view, so the sharp layer's few hundred are shown before these thousands.
  const deferredDrawing = useDeferredValue<Drawing | null>(drawing, null);
  const { width, height } = size;
  const scale = Math.min(
    MAX_SIDE_DP / Math.max(width, height),
    Math.sqrt(MAX_AREA_DP2 / (width * height)),
  );
  const region = { x: 0, y: 0, width, height };
  return (
    deferredDrawing && <DiagramLayer drawing={deferredDrawing} region={region} scale={scale} />
  );
});
