import { findMinimum } from '../collections';
import {
  getCentre,
  getBounds,
  listSegments,
  measureDistanceToRect,
  type Point,
  type Rect,
} from './geometry';
import type { Schematic, Selection, Wire } from './schematic.types';

interface Target {
  selection: Selection;
  rect: Rect;
}

function findLabelRect({ annotations }: Wire): Rect | undefined {
  return annotations.find(({ kind }) => kind === 'label')?.rect;
}

function listWireTargets(wire: Wire): Target[] {
  // A bolted joint has no label, and is part of the node that it starts at.
  const selection: Selection = findLabelRect(wire)
    ? { kind: 'cable', id: wire.id }
    : { kind: 'node', id: wire.fromNode };
  return [
    ...wire.annotations.map(({ rect }) => rect),
    ...listSegments(wire.points).map(({ start, end }) => getBounds([start, end])),
  ].map((rect) => ({ selection, rect }));
}

/** Returns the element nearest to `point` within `radius`. A cable's tag wins over a symbol. */
export function findSelection(
  schematic: Schematic,
  point: Point,
  radius: number,
): Selection | null {
  const targets: Target[] = [
    ...schematic.wires.flatMap(listWireTargets),
    ...schematic.symbols.map(({ node, rect }): Target => ({
      selection: { kind: 'node', id: node.id },
      rect,
    })),
  ];
  const nearest = findMinimum(targets, ({ rect }) => [measureDistanceToRect(point, rect)]);
  return nearest && measureDistanceToRect(point, nearest.rect) <= radius ? nearest.selection : null;
}

/** Returns the centre of a cable's label or of a node, or null if the schematic has neither. */
export function locateSelection(
  { wires, symbols }: Schematic,
  { kind, id }: Selection,
): Point | null {
  const wire = kind === 'cable' && wires.find((candidate) => candidate.id === id);
  const rect = wire
    ? findLabelRect(wire)
    : symbols.find(({ node }) => kind === 'node' && node.id === id)?.rect;
  return rect ? getCentre(rect) : null;
}
