import type { Netlist } from '../wiring/wiring.types';
import { getContentBounds } from './bounds';
import { getBounds, type Point, type Rect, translateRect } from './geometry';
import { createDraft, type Draft } from './layout/draft';
import { layoutAlternator } from './layout/layoutAlternator';
import { layoutBattery } from './layout/layoutBattery';
import { layoutLoads } from './layout/layoutLoads';
import { layoutMains } from './layout/layoutMains';
import { layoutSolar } from './layout/layoutSolar';
import { placeBusbarNames } from './layout/placeBusbarNames';
import { getLowerOriginY } from './layout/placeDataCables';
import { placeUnnamedSymbol } from './layout/placeSymbol';
import {
  BUSBAR_THICKNESS,
  COLUMN_GAP,
  NEGATIVE_BUSBAR_Y,
  POSITIVE_BUSBAR_Y,
} from './layout/spacing';
import type { Schematic } from './schematic.types';

const SHEET_MARGIN = 40;
const TITLE_BLOCK_HEIGHT = 112;

function layoutSources(draft: Draft): void {
  const solar = draft.nodesById.has('solarController') ? layoutSolar(draft, 0) : null;
  const alternatorRight = layoutAlternator(draft, solar ? solar.right + COLUMN_GAP : 0);
  layoutMains(draft, Math.max(alternatorRight, solar?.arrayRight ?? 0) + COLUMN_GAP);
}

function placeBusbar(draft: Draft, nodeId: string, y: number, content: Rect): Rect {
  const bar = { ...content, y: y - BUSBAR_THICKNESS / 2, height: BUSBAR_THICKNESS };
  placeUnnamedSymbol(draft, nodeId, 'bar', bar);
  return bar;
}

function translateDraft({ symbols, wires }: Draft, offset: Point): void {
  for (const symbol of symbols) {
    symbol.rect = translateRect(symbol.rect, offset);
  }
  for (const wire of wires) {
    wire.points = wire.points.map(({ x, y }) => ({ x: x + offset.x, y: y + offset.y }));
    for (const annotation of wire.annotations) {
      annotation.rect = translateRect(annotation.rect, offset);
    }
  }
}

/** Lays out two busbars with the sources above them, and the battery and the loads below. */
export function layoutSchematic(plan: Netlist): Schematic {
  const draft = createDraft(plan);
  layoutSources(draft);
  const lowerOriginY = getLowerOriginY(draft);
  layoutLoads(draft, layoutBattery(draft, lowerOriginY), lowerOriginY);

  const content = getContentBounds(draft.symbols, draft.wires);
  const busbarBand = getBounds([
    placeBusbar(draft, 'positiveBusbar', POSITIVE_BUSBAR_Y, content),
    placeBusbar(draft, 'negativeBusbar', NEGATIVE_BUSBAR_Y, content),
  ]);

  const offset = { x: SHEET_MARGIN - content.x, y: SHEET_MARGIN + TITLE_BLOCK_HEIGHT - content.y };
  translateDraft(draft, offset);

  return {
    size: {
      width: content.width + 2 * SHEET_MARGIN,
      height: content.height + 2 * SHEET_MARGIN + TITLE_BLOCK_HEIGHT,
    },
    titleBlock: {
      x: SHEET_MARGIN,
      y: SHEET_MARGIN,
      width: content.width,
      height: TITLE_BLOCK_HEIGHT,
    },
    busbarBand: translateRect(busbarBand, offset),
    sectionNames: draft.sectionNames,
    symbols: draft.symbols,
    wires: draft.wires,
    busbarNames: placeBusbarNames(draft.symbols, draft.wires),
  };
}
