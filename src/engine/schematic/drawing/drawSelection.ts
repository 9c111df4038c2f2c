import type { DrawingPalette } from '@/lib/palette';

import { inflateRect } from '../geometry';
import type { Schematic, Selection } from '../schematic.types';
import { drawStroke, getOuterWidth } from './drawWire';
import type { Shape } from './shape.types';
import { drawPolyline, drawRect } from './shapes';

/** How far the highlight extends beyond the selected wire or symbol. */
const HIGHLIGHT_MARGIN = 5;
const MAX_CORNER_RADIUS = 16;

/** Returns the shapes that go between a drawing's background and its foreground. */
export function drawSelection(
  schematic: Schematic,
  { kind, id }: Selection,
  palette: DrawingPalette,
): Shape[] {
  if (kind === 'node') {
    const paint = { fill: 'none', stroke: palette.accent, strokeWidth: HIGHLIGHT_MARGIN };
    return schematic.symbols
      .filter(({ node }) => node.id === id)
      .map(({ rect }) => inflateRect(rect, HIGHLIGHT_MARGIN / 2))
      .map((rect) =>
        drawRect(rect, Math.min(MAX_CORNER_RADIUS, rect.width / 3, rect.height / 3), paint),
      );
  }
  return schematic.wires
    .filter((wire) => wire.id === id)
    .flatMap((wire) => [
      drawPolyline(wire.points, {
        stroke: palette.accent,
        strokeWidth: getOuterWidth(wire.style, wire.strokeWidth) + 2 * HIGHLIGHT_MARGIN,
      }),
      ...drawStroke(wire, palette),
    ]);
}
