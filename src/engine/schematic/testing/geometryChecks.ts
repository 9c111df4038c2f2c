// These checks share no code with the layout, so that a fault there cannot hide itself.
import type { Plan } from '../../plan.types';
import type { Elements } from '../drawing/drawSchematic';
import type { Point, Rect } from '../geometry';
import type { Wire } from '../schematic.types';

/** Parallel wires closer than this would read as one. */
const MIN_WIRE_SEPARATION = 8;

interface Extent {
  name: string;
  ownerId: string;
  left: number;
  top: number;
  right: number;
  bottom: number;
}

function createExtent(name: string, ownerId: string, { x, y, width, height }: Rect): Extent {
  return { name, ownerId, left: x, top: y, right: x + width, bottom: y + height };
}

function overlaps(first: Extent, second: Extent, margin = 0) {
  return (
    first.left < second.right + margin &&
    second.left < first.right + margin &&
    first.top < second.bottom + margin &&
    second.top < first.bottom + margin
  );
}

function containsPoint({ x, y, width, height }: Rect, point: Point) {
  return x <= point.x && point.x <= x + width && y <= point.y && point.y <= y + height;
}

function listSegmentExtents({ id, points }: Wire): Extent[] {
  return points.slice(1).map((end, index) => {
    const start = points[index] as Point;
    return {
      name: `wire ${id}`,
      ownerId: id,
      left: Math.min(start.x, end.x),
      top: Math.min(start.y, end.y),
      right: Math.max(start.x, end.x),
      bottom: Math.max(start.y, end.y),
    };
  });
}

function listSymbolExtents({ symbols }: Elements, forms: string[]) {
  return symbols
    .filter(({ form }) => forms.includes(form))
    .map(({ node, rect }) => createExtent(`node ${node.id}`, node.id, rect));
}

function listAnnotationExtents({ wires }: Elements, kinds: string[]) {
  return wires.flatMap(({ id, annotations }) =>
    annotations
      .filter(({ kind }) => kinds.includes(kind))
      .map(({ kind, text, rect }) => createExtent(`${kind} "${text}" of ${id}`, id, rect)),
  );
}

function findPairs(
  firsts: Extent[],
  seconds: Extent[],
  conflicts: (a: Extent, b: Extent) => boolean,
) {
  return firsts.flatMap((first) =>
    seconds
      .filter((second) => first !== second && conflicts(first, second))
      .map((second) => `${first.name} and ${second.name}`),
  );
}

export function findOverlaps(schematic: Elements) {
  const symbols = listSymbolExtents(schematic, ['box', 'panel', 'chassis', 'bar']);
  const texts = listAnnotationExtents(schematic, ['label', 'fuse', 'caption']);
  // A terminal's tag straddles the edge of its own symbol, and of no other.
  const terminals = listAnnotationExtents(schematic, ['terminal']);
  const solids = [...symbols, ...texts];
  return [
    ...findPairs(solids, solids, overlaps),
    ...findPairs(terminals, [...terminals, ...texts], overlaps),
    ...terminals
      .filter((terminal) => symbols.filter((symbol) => overlaps(terminal, symbol)).length !== 1)
      .map(({ name }) => name),
  ];
}

export function findObstructedWires(schematic: Elements) {
  const segments = schematic.wires.flatMap(listSegmentExtents);
  const obstacles = [
    ...listSymbolExtents(schematic, ['box', 'panel', 'chassis', 'fuse']),
    ...listAnnotationExtents(schematic, ['caption']),
    ...schematic.busbarNames.map(({ text, rect }) => createExtent(text, '', rect)),
  ];
  const tags = listAnnotationExtents(schematic, ['label', 'fuse', 'terminal']);
  return [
    ...findPairs(segments, obstacles, overlaps),
    ...findPairs(
      segments,
      tags,
      (wire, tag) => wire.ownerId !== tag.ownerId && overlaps(wire, tag),
    ),
  ];
}

export function findSharedSegments(schematic: Elements) {
  const segments = schematic.wires.flatMap(listSegmentExtents);
  const isVertical = ({ left, right }: Extent) => left === right;
  return findPairs(
    segments,
    segments,
    (first, second) =>
      isVertical(first) === isVertical(second) && overlaps(first, second, MIN_WIRE_SEPARATION),
  );
}

export function findDiagonalSegments(schematic: Elements) {
  return schematic.wires
    .flatMap(listSegmentExtents)
    .filter(({ left, top, right, bottom }) => (left === right) === (top === bottom))
    .map(({ name }) => name);
}

export function findMisconnectedWires({ wires, symbols }: Elements, plan: Plan) {
  const endsOn = (wire: Wire, point: Point, nodeId: string, polarity: string) =>
    symbols.some(({ node, rect }) => node.id === nodeId && containsPoint(rect, point)) &&
    wire.annotations
      .filter(({ kind, rect }) => kind === 'terminal' && containsPoint(rect, point))
      .every((tag) => tag.polarity === polarity);

  return [...plan.cables, ...plan.joints]
    .filter((link) => {
      const [wire, duplicate] = wires.filter(({ id }) => id === link.id);
      return (
        !wire ||
        duplicate ||
        !endsOn(wire, wire.points[0] as Point, link.fromNode, link.fromTerminal.polarity) ||
        !endsOn(wire, wire.points.at(-1) as Point, link.toNode, link.toTerminal.polarity)
      );
    })
    .map(({ id }) => id);
}

/** Returns the labels and fuses that do not touch the wire that they describe. */
export function findDetachedTags(schematic: Elements) {
  const segments = schematic.wires.flatMap(listSegmentExtents);
  return listAnnotationExtents(schematic, ['label', 'fuse'])
    .filter(
      (tag) => !segments.some((wire) => wire.ownerId === tag.ownerId && overlaps(wire, tag, 1)),
    )
    .map(({ name }) => name);
}
