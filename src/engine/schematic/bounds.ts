import { getCentre, getBounds, type Rect } from './geometry';
import { BAR_NAME_WIDTH, LINE_HEIGHT } from './metrics';
import type { NodeSymbol, Wire } from './schematic.types';

export function getWireBounds({ points, annotations }: Wire): Rect {
  return getBounds([...points, ...annotations.map(({ rect }) => rect)]);
}

function getSymbolBounds({ form, rect, nameLines }: NodeSymbol): Rect {
  if (form !== 'bar' || nameLines.length === 0) {
    return rect;
  }
  const height = rect.height + (nameLines.length + 1) * LINE_HEIGHT;
  return { x: getCentre(rect).x - BAR_NAME_WIDTH / 2, y: rect.y, width: BAR_NAME_WIDTH, height };
}

export function getContentBounds(symbols: NodeSymbol[], wires: Wire[]): Rect {
  return getBounds([...symbols.map(getSymbolBounds), ...wires.map(getWireBounds)]);
}
