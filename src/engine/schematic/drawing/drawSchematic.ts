import type { DrawingPalette } from '@/lib/palette';

import { getWireBounds } from '../bounds';
import { getCentre } from '../geometry';
import { TEXT_STYLES } from '../metrics';
import type { BusbarName, NodeSymbol, Schematic, Wire } from '../schematic.types';
import { drawAnnotation } from './drawAnnotation';
import { drawSymbol } from './drawSymbol';
import { drawTitleBlock } from './drawTitleBlock';
import { drawWire } from './drawWire';
import type { Drawing, Figure, Shape } from './shape.types';
import { drawText } from './shapes';

export type Elements = Pick<Schematic, 'symbols' | 'wires' | 'busbarNames'>;

function drawAnnotations(wire: Wire, palette: DrawingPalette): Shape[] {
  return wire.annotations.flatMap((annotation) => drawAnnotation(annotation, wire.style, palette));
}

function drawBusbarName({ text, rect }: BusbarName, palette: DrawingPalette): Shape[] {
  return [drawText(text, getCentre(rect), TEXT_STYLES.tag, palette.surface, 'middle')];
}

export function drawElements(
  { symbols, wires, busbarNames }: Elements,
  palette: DrawingPalette,
): Drawing {
  const createSymbolFigure = (symbol: NodeSymbol): Figure => ({
    bounds: symbol.rect,
    shapes: drawSymbol(symbol, palette),
  });
  const createWireFigure = (wire: Wire): Figure => ({
    bounds: getWireBounds(wire),
    shapes: drawWire(wire, palette),
  });
  return {
    background: [
      ...symbols.filter(({ form }) => form === 'bar').map(createSymbolFigure),
      ...busbarNames.map((name) => ({ bounds: name.rect, shapes: drawBusbarName(name, palette) })),
      // Data cables go first, so that the gap at a crossing is theirs and power wires are unbroken.
      ...wires.filter(({ style }) => style === 'data').map(createWireFigure),
      ...wires.filter(({ style }) => style !== 'data').map(createWireFigure),
    ],
    foreground: [
      ...symbols.filter(({ form }) => form !== 'bar').map(createSymbolFigure),
      ...wires.map((wire) => ({
        bounds: getWireBounds(wire),
        shapes: drawAnnotations(wire, palette),
      })),
    ],
  };
}

/** Returns every shape from back to front. */
export function listShapes({ background, foreground }: Drawing): Shape[] {
  return [...background, ...foreground].flatMap((figure) => figure.shapes);
}

export function drawSchematic(
  schematic: Schematic,
  title: string,
  palette: DrawingPalette,
): Drawing {
  const { titleBlock, wires } = schematic;
  const shapes = drawTitleBlock(titleBlock, title, wires, palette);
  const { background, foreground } = drawElements(schematic, palette);
  return { background, foreground: [...foreground, { bounds: titleBlock, shapes }] };
}
