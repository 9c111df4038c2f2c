import {
  centreRect,
  getCentre,
  getRight,
  listSegments,
  type Rect,
  type Segment,
} from '../geometry';
import { MIN_FONT_SIZE } from '../metrics';
import type { BusbarName, NodeSymbol, Wire } from '../schematic.types';
import { estimateTextWidth } from '../textFit';

const NAME_CLEARANCE = 14;
/** About one phone screen, so that a name is in view wherever the builder pans. */
const NAME_INTERVAL = 320;

/** Returns, in order, the x of each wire that meets or crosses the horizontal line at `y`. */
function listCrossingXValues(segments: Segment[], y: number): number[] {
  return segments
    .filter(({ start, end }) => (start.y - y) * (end.y - y) <= 0)
    .map(({ start }) => start.x)
    .sort((first, second) => first - second);
}

function repeatName(text: string, bar: Rect, segments: Segment[]): BusbarName[] {
  const { y } = getCentre(bar);
  const size = { width: estimateTextWidth(text, MIN_FONT_SIZE), height: bar.height };
  const names: BusbarName[] = [];
  let spanStart = bar.x;
  let previousX = -Infinity;
  for (const spanEnd of [...listCrossingXValues(segments, y), getRight(bar)]) {
    const x = (spanStart + spanEnd) / 2;
    if (spanEnd - spanStart >= size.width + 2 * NAME_CLEARANCE && x - previousX >= NAME_INTERVAL) {
      names.push({ text, rect: centreRect({ x, y }, size) });
      previousX = x;
    }
    spanStart = spanEnd;
  }
  return names;
}

/** Prints each busbar's name along it, in the spans between wires that are long enough. */
export function placeBusbarNames(symbols: NodeSymbol[], wires: Wire[]): BusbarName[] {
  const segments = wires.flatMap((wire) => listSegments(wire.points));
  return symbols
    .filter(({ node }) => node.kind === 'busbar')
    .flatMap(({ node, rect }) => repeatName(node.name, rect, segments));
}
