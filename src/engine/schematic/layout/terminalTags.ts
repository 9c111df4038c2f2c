import type { NodeKind, Polarity, Terminal } from '../../wiring/wiring.types';
import type { Segment } from '../geometry';
import type { Annotation } from '../schematic.types';
import { createTag } from './annotations';

const UNMARKED_KINDS = new Set<NodeKind>(['fuseHolder', 'chassis']);
/** Their terminals of one pole are interchangeable, so the pole is all that the diagram marks. */
const COMMON_POINT_KINDS = new Set<NodeKind>(['busbar', 'bankBusbar', 'pvCombiner']);

function getPoleSign(polarity: Polarity): string {
  return polarity === 'positive' ? '+' : '−';
}

/** Marks the terminal at `start`, from which the wire leaves towards `end`. */
export function annotateTerminal(
  nodeKind: NodeKind,
  terminal: Terminal,
  { start, end }: Segment,
): Annotation[] {
  if (UNMARKED_KINDS.has(nodeKind)) {
    return [];
  }
  const text = COMMON_POINT_KINDS.has(nodeKind) ? getPoleSign(terminal.polarity) : terminal.marking;
  const tag = createTag('terminal', text, start);
  // On a side edge the tag extends away from the box's text. A fuse box has room inside.
  const direction = Math.sign(end.x - start.x) * (nodeKind === 'fuseBox' ? -1 : 1);
  tag.rect.x += (direction * (tag.rect.width - tag.rect.height)) / 2;
  tag.polarity = terminal.polarity;
  return [tag];
}
