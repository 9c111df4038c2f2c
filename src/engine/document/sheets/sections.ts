import { getContentBounds } from '../../schematic/bounds';
import {
  getBounds,
  inflateRect,
  intersectsRect,
  moveTowards,
  type Point,
  type Rect,
} from '../../schematic/geometry';
import type { NodeSymbol, Schematic, Wire } from '../../schematic/schematic.types';

const HORIZONTAL_STUB_LENGTH = 128;

/** The part of a wire that is drawn when its other end is on another sheet. */
export interface Stub {
  wire: Wire;
  fullWire: Wire;
  end: Point;
  otherSectionIndex: number;
}

export interface Section {
  index: number;
  name: string;
  symbols: NodeSymbol[];
  /** The wires that stay inside the section or end on a busbar. */
  wires: Wire[];
  stubs: Stub[];
  bounds: Rect;
}

/** Keeps the first segment of `points`, with the tags that are on it and their captions. */
function createStub(fullWire: Wire, points: Point[], otherSectionIndex: number): Stub[] {
  const [start, corner] = points;
  if (!start || !corner) {
    return [];
  }
  const end = start.x === corner.x ? corner : moveTowards(start, corner, HORIZONTAL_STUB_LENGTH);
  const segment = inflateRect(getBounds([start, end]), 1);
  const tags = fullWire.annotations.filter(({ rect }) => intersectsRect(rect, segment));
  const hasLabel = tags.some(({ kind }) => kind === 'label');
  const captions = fullWire.annotations.filter(({ kind }) => hasLabel && kind === 'caption');
  const wire = { ...fullWire, points: [start, end], annotations: [...tags, ...captions] };
  return [{ wire, fullWire, end, otherSectionIndex }];
}

/** Divides everything but the two busbars among the schematic's sections. */
export function listSections(schematic: Schematic): Section[] {
  const parts = schematic.symbols.filter(({ node }) => node.kind !== 'busbar');
  const sectionIndexesByNode = new Map(
    parts
      .filter(({ form }) => form !== 'chassis')
      .map(({ node, sectionIndex }) => [node.id, sectionIndex]),
  );

  return schematic.sectionNames.map((name, index) => {
    const symbols = parts.filter(({ sectionIndex }) => sectionIndex === index);
    const wires: Wire[] = [];
    const stubs: Stub[] = [];
    for (const wire of schematic.wires) {
      const fromIndex = sectionIndexesByNode.get(wire.fromNode) ?? wire.sectionIndex;
      const toIndex = sectionIndexesByNode.get(wire.toNode) ?? wire.sectionIndex;
      if (fromIndex === index && toIndex === index) {
        wires.push(wire);
      } else if (fromIndex === index) {
        stubs.push(...createStub(wire, wire.points, toIndex));
      } else if (toIndex === index) {
        stubs.push(...createStub(wire, [...wire.points].reverse(), fromIndex));
      }
    }
    const bounds = getContentBounds(symbols, [...wires, ...stubs.map(({ wire }) => wire)]);
    return { index, name, symbols, wires, stubs, bounds };
  });
}
