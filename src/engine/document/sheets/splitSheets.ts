import { getContentBounds } from '../../schematic/bounds';
import type { Elements } from '../../schematic/drawing/drawSchematic';
import { getCentre, getBounds, inflateRect, type Rect } from '../../schematic/geometry';
import { createTag } from '../../schematic/layout/annotations';
import { placeBusbarNames } from '../../schematic/layout/placeBusbarNames';
import type { Schematic, Wire } from '../../schematic/schematic.types';
import { CONTENT_WIDTH_PT, MAX_PRINT_SCALE, MIN_PRINT_SCALE, SHEET_HEIGHT_PT } from '../page';
import { listSections, type Section, type Stub } from './sections';

const SHEET_PADDING = 8;
const MAX_CONTENT_WIDTH = CONTENT_WIDTH_PT / MIN_PRINT_SCALE - 2 * SHEET_PADDING;

/** A part of the diagram that fits on a page: whole sections, with the length of the busbars that they use. */
export interface Sheet extends Elements {
  sheetNumber: number;
  sectionNames: string[];
  /** In the schematic's coordinates. */
  bounds: Rect;
  /** Points per sheet unit. */
  scale: number;
}

function groupSections(sections: Section[], busbarY: number): Section[][] {
  const isAboveBusbars = ({ bounds }: Section): boolean => getCentre(bounds).y < busbarY;
  const fitsOneSheet = (group: Section[]): boolean =>
    new Set(group.map(isAboveBusbars)).size === 1 &&
    getBounds(group.map(({ bounds }) => bounds)).width <= MAX_CONTENT_WIDTH;

  const groups: Section[][] = [];
  for (const section of sections) {
    const group = groups.at(-1);
    if (group && fitsOneSheet([...group, section])) {
      group.push(section);
    } else {
      groups.push([section]);
    }
  }
  // The battery's sheet comes first, because every other circuit starts there.
  return [
    ...groups.filter((group) => !group.some(isAboveBusbars)),
    ...groups.filter((group) => group.some(isAboveBusbars)),
  ];
}

/** Ends the stub in a tag that names the sheet with the wire's other end. */
function flagStub({ wire, fullWire, end }: Stub, otherSheetNumber: number): Wire {
  const label = fullWire.annotations.find(({ kind }) => kind === 'label')?.text;
  const flag = createTag('label', `${label}›S${otherSheetNumber}`, end);
  return { ...wire, annotations: [...wire.annotations, flag] };
}

export function splitSheets(schematic: Schematic): Sheet[] {
  const { busbarBand } = schematic;
  const groups = groupSections(listSections(schematic), getCentre(busbarBand).y);
  const findSheetNumber = (sectionIndex: number): number =>
    groups.findIndex((group) => group.some(({ index }) => index === sectionIndex)) + 1;
  const busbars = schematic.symbols.filter(({ node }) => node.kind === 'busbar');

  return groups.map((group, groupIndex) => {
    const sheetNumber = groupIndex + 1;
    const symbols = group.flatMap((section) => section.symbols);
    const outgoingWires = group
      .flatMap(({ stubs }) => stubs)
      .map((stub) => {
        const otherSheetNumber = findSheetNumber(stub.otherSectionIndex);
        return otherSheetNumber === sheetNumber ? stub.fullWire : flagStub(stub, otherSheetNumber);
      });
    const wires = [...group.flatMap((section) => section.wires), ...new Set(outgoingWires)];

    const content = getContentBounds(symbols, wires);
    const span = { x: content.x, width: content.width };
    const bounds = inflateRect(getBounds([content, { ...busbarBand, ...span }]), SHEET_PADDING);
    const bars = busbars.map((busbar) => ({ ...busbar, rect: { ...busbar.rect, ...span } }));
    return {
      sheetNumber,
      sectionNames: [...new Set(group.map(({ name }) => name))],
      symbols: [...bars, ...symbols],
      wires,
      busbarNames: placeBusbarNames(bars, wires),
      bounds,
      scale: Math.min(
        MAX_PRINT_SCALE,
        CONTENT_WIDTH_PT / bounds.width,
        SHEET_HEIGHT_PT / bounds.height,
      ),
    };
  });
}
