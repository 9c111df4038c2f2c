import type { DrawingPalette } from '@/lib/palette';

import { moveTowards, type Point } from '../geometry';
import type { Wire, WireStyle } from '../schematic.types';
import type { Shape } from './shape.types';
import { drawPolyline } from './shapes';

/** The clear space on each side of a wire where it crosses another. */
const CROSSING_GAP = 4;
/** The gap stops short of both ends, so that it does not cut the busbar that the wire joins. */
const END_CLEARANCE = 12;

type Stroke = Pick<Wire, 'points' | 'style' | 'strokeWidth'>;

function trimEnds(points: Point[]): Point[] {
  return points.map((point, index) => {
    const neighbour = index === 0 ? points[1] : index === points.length - 1 && points[index - 1];
    return neighbour ? moveTowards(point, neighbour, END_CLEARANCE) : point;
  });
}

/** Returns the width of a wire including its pattern's outer stroke. */
export function getOuterWidth(style: WireStyle, strokeWidth: number): number {
  const widths: Partial<Record<WireStyle, number>> = {
    mains: 6,
    earth: strokeWidth + 2,
    fault: 10,
  };
  return widths[style] ?? strokeWidth;
}

/** Each style has its own pattern as well as its colour, so that it reads in black and white. */
export function drawStroke(
  { points, style, strokeWidth }: Stroke,
  palette: DrawingPalette,
): Shape[] {
  const stroke = palette.wires[style];
  const outerWidth = getOuterWidth(style, strokeWidth);
  switch (style) {
    case 'positive':
    case 'negative':
      return [drawPolyline(points, { stroke, strokeWidth })];
    case 'data':
      return [drawPolyline(points, { stroke, strokeWidth: 1.8, strokeDasharray: '6 4' })];
    case 'mains':
      return [
        drawPolyline(points, { stroke, strokeWidth: outerWidth }),
        drawPolyline(points, { stroke: palette.surface, strokeWidth: 1.6 }),
      ];
    case 'earth':
      return [
        drawPolyline(points, { stroke, strokeWidth: outerWidth }),
        drawPolyline(points, { stroke: palette.accent, strokeWidth, strokeDasharray: '5 7' }),
      ];
    case 'fault':
      return [
        drawPolyline(points, { stroke: palette.errorTint, strokeWidth: outerWidth }),
        drawPolyline(points, { stroke, strokeWidth: 4, strokeDasharray: '3 3' }),
      ];
  }
}

/** A wider stroke in the paper's colour leaves a gap in everything that was drawn before. */
export function drawWire(wire: Wire, palette: DrawingPalette): Shape[] {
  const gapWidth = getOuterWidth(wire.style, wire.strokeWidth) + 2 * CROSSING_GAP;
  return [
    drawPolyline(trimEnds(wire.points), { stroke: palette.paper, strokeWidth: gapWidth }),
    ...drawStroke(wire, palette),
  ];
}
