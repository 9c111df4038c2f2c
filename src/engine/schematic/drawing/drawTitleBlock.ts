import type { DrawingPalette } from '@/lib/palette';

import { centreRect, type Point, type Rect } from '../geometry';
import { MIN_FONT_SIZE, TEXT_STYLES } from '../metrics';
import type { Wire, WireStyle } from '../schematic.types';
import { estimateTextWidth, wrapText } from '../textFit';
import { drawAnnotation } from './drawAnnotation';
import { drawStroke } from './drawWire';
import type { Shape } from './shape.types';
import { drawText } from './shapes';

const SAMPLE_SIZE = { width: 26, height: 14 };
const SAMPLE_GAP = 7;
const ENTRY_GAP = 16;
const TITLE_OFFSET = 10;
const SUBTITLE_OFFSET = 38;
const LEGEND_OFFSET = 70;

const LEGEND_ENTRIES: [sample: WireStyle | 'fuse', name: string][] = [
  ['positive', 'Positive (+)'],
  ['negative', 'Negative (−)'],
  ['mains', '230 V (electrician to inspect)'],
  ['earth', 'Chassis bond'],
  ['data', 'Data'],
  ['fuse', 'Fuse'],
  ['fault', 'No size fits'],
];

function drawSample(sample: WireStyle | 'fuse', { x, y }: Point, palette: DrawingPalette): Shape[] {
  if (sample === 'fuse') {
    const rect = centreRect({ x: x + SAMPLE_SIZE.width / 2, y }, SAMPLE_SIZE);
    return drawAnnotation({ kind: 'fuse', rect, text: 'F', anchor: 'middle' }, 'positive', palette);
  }
  const points = [
    { x, y },
    { x: x + SAMPLE_SIZE.width, y },
  ];
  return drawStroke({ points, style: sample, strokeWidth: 3.5 }, palette);
}

/** Draws one row, whose left end is vertically centred on `start`. */
export function drawLegend(start: Point, wires: Wire[], palette: DrawingPalette): Shape[] {
  const hasFault = wires.some(({ style }) => style === 'fault');
  const shapes: Shape[] = [];
  let { x } = start;
  for (const [sample, name] of LEGEND_ENTRIES) {
    if (sample !== 'fault' || hasFault) {
      shapes.push(...drawSample(sample, { x, y: start.y }, palette));
      x += SAMPLE_SIZE.width + SAMPLE_GAP;
      shapes.push(drawText(name, { x, y: start.y }, TEXT_STYLES.caption, palette.secondaryText));
      x += estimateTextWidth(name, MIN_FONT_SIZE) + ENTRY_GAP;
    }
  }
  return shapes;
}

export function drawTitleBlock(
  { x, y, width }: Rect,
  title: string,
  wires: Wire[],
  palette: DrawingPalette,
): Shape[] {
  const [titleLine = ''] = wrapText(title, {
    ...TEXT_STYLES.title,
    maxWidth: width,
    maxLineCount: 1,
  });
  const subtitle =
    'Wiring schematic · 12 V · Lengths are one way · Wires join only at a marked terminal';
  return [
    drawText(titleLine, { x, y: y + TITLE_OFFSET }, TEXT_STYLES.title, palette.text),
    drawText(subtitle, { x, y: y + SUBTITLE_OFFSET }, TEXT_STYLES.caption, palette.mutedText),
    ...drawLegend({ x, y: y + LEGEND_OFFSET }, wires, palette),
  ];
}
