import type { Point, Rect } from '../geometry';
import { BAR_NAME_WIDTH, BOX, TEXT_STYLES } from '../metrics';
import type { SymbolForm } from '../schematic.types';
import { wrapText } from '../textFit';
import { type Draft, getNode, getSectionIndex } from './draft';

const BOX_LINE_COUNT = 3;
const CHASSIS_SIZE = { width: 56, height: 36 };

/** Wraps the node's name, then its detail into the lines that remain. */
export function placeSymbol(draft: Draft, nodeId: string, form: SymbolForm, rect: Rect): Rect {
  const node = getNode(draft, nodeId);
  const innerWidth = rect.width - (form === 'box' ? BOX.textOffset : 0) - BOX.padding / 2;
  const maxWidth = form === 'bar' ? BAR_NAME_WIDTH : innerWidth;
  const nameLines = wrapText(node.name, {
    fontSize: TEXT_STYLES.name.fontSize,
    maxWidth,
    maxLineCount: BOX_LINE_COUNT,
  });
  const maxLineCount = BOX_LINE_COUNT - nameLines.length;
  const detailLines = wrapText(node.detail, {
    fontSize: TEXT_STYLES.detail.fontSize,
    maxWidth,
    maxLineCount,
  });
  draft.symbols.push({
    node,
    sectionIndex: getSectionIndex(draft),
    form,
    rect,
    nameLines,
    detailLines,
  });
  return rect;
}

export function placeUnnamedSymbol(
  draft: Draft,
  nodeId: string,
  form: SymbolForm,
  rect: Rect,
): void {
  draft.symbols.push({
    node: getNode(draft, nodeId),
    sectionIndex: getSectionIndex(draft),
    form,
    rect,
    nameLines: [],
    detailLines: [],
  });
}

export function placeBox(
  draft: Draft,
  nodeId: string,
  centreX: number,
  top: number,
  width: number = BOX.width,
): Rect {
  return placeWideBox(draft, nodeId, {
    left: centreX - width / 2,
    right: centreX + width / 2,
    top,
  });
}

export function placeWideBox(
  draft: Draft,
  nodeId: string,
  { left, right, top }: { left: number; right: number; top: number },
): Rect {
  const rect = { x: left, y: top, width: right - left, height: BOX.height };
  return placeSymbol(draft, nodeId, 'box', rect);
}

export function placeChassis(draft: Draft, terminal: Point): void {
  const rect = { x: terminal.x - CHASSIS_SIZE.width / 2, y: terminal.y, ...CHASSIS_SIZE };
  placeUnnamedSymbol(draft, 'chassis', 'chassis', rect);
}
