import type { DrawingPalette } from '@/lib/palette';

import type { NodeKind } from '../../wiring/wiring.types';
import { centreRect, getBottom, getCentre, inflateRect, type Point } from '../geometry';
import { BOX, LINE_HEIGHT, TEXT_STYLES } from '../metrics';
import type { NodeSymbol, SymbolForm, TextAnchor } from '../schematic.types';
import type { Shape } from './shape.types';
import { drawIcon, drawPolyline, drawRect, drawText } from './shapes';
import { getSymbolIcon } from './symbolIcons';

const BOX_RADIUS = 14;
const OUTLINE_WIDTH = 1.5;
const TILE_RADIUS = 10;
const TILE_ICON_SIZE = 22;
const CHASSIS_BAR_HALF_WIDTHS = [15, 10, 5];
const CHASSIS_BAR_PITCH = 6;

/** Parts that store or convert energy have a blue tile. */
const POWER_KINDS = new Set<NodeKind>([
  'battery',
  'bms',
  'inverter',
  'dcdcCharger',
  'solarController',
  'mainsCharger',
]);

function drawLines(
  { nameLines, detailLines }: NodeSymbol,
  centre: Point,
  anchor: TextAnchor,
  palette: DrawingPalette,
): Shape[] {
  const lines = [...nameLines, ...detailLines];
  // Two lines have room for more leading than three.
  const lineHeight = lines.length > 2 ? LINE_HEIGHT : LINE_HEIGHT + 3;
  return lines.map((line, index) => {
    const position = { x: centre.x, y: centre.y + (index - (lines.length - 1) / 2) * lineHeight };
    return index < nameLines.length
      ? drawText(line, position, TEXT_STYLES.name, palette.text, anchor)
      : drawText(line, position, TEXT_STYLES.detail, palette.mutedText, anchor);
  });
}

function drawBox(symbol: NodeSymbol, palette: DrawingPalette): Shape[] {
  const { rect, node } = symbol;
  const y = rect.y + Math.min(rect.height, BOX.height) / 2;
  const tileCentre = { x: rect.x + BOX.padding + BOX.iconTileSize / 2, y };
  const tile = centreRect(tileCentre, { width: BOX.iconTileSize, height: BOX.iconTileSize });
  return [
    drawRect(rect, BOX_RADIUS, {
      fill: palette.surface,
      stroke: palette.outline,
      strokeWidth: OUTLINE_WIDTH,
    }),
    drawRect(tile, TILE_RADIUS, {
      fill: POWER_KINDS.has(node.kind) ? palette.infoTint : palette.accentTint,
    }),
    drawIcon(getSymbolIcon(node), tileCentre, TILE_ICON_SIZE, palette.text),
    ...drawLines(symbol, { x: rect.x + BOX.textOffset, y }, 'start', palette),
  ];
}

function drawFuseBox(symbol: NodeSymbol, palette: DrawingPalette): Shape[] {
  const { rect } = symbol;
  const headerHeight = BOX.height - BOX.padding / 2;
  const ways = { ...rect, y: rect.y + headerHeight, height: rect.height - headerHeight };
  const well = inflateRect(ways, -BOX.padding / 2);
  const captionPosition = { x: rect.x + BOX.padding, y: well.y + BOX.padding };
  return [
    ...drawBox(symbol, palette),
    drawRect(well, TILE_RADIUS, { fill: palette.accentTint }),
    drawText('Blade fuses', captionPosition, TEXT_STYLES.detail, palette.mutedText),
  ];
}

function drawPanel(symbol: NodeSymbol, palette: DrawingPalette): Shape[] {
  const frame = { fill: palette.surface, stroke: palette.wires.data, strokeWidth: OUTLINE_WIDTH };
  return [
    drawRect(symbol.rect, 6, frame),
    drawRect(inflateRect(symbol.rect, -3), 4, { fill: palette.infoTint }),
    ...drawLines(symbol, getCentre(symbol.rect), 'middle', palette),
  ];
}

function drawBar({ rect, node, nameLines }: NodeSymbol, palette: DrawingPalette): Shape[] {
  const isPositive = node.terminals.some(({ polarity }) => polarity === 'positive');
  const fill = isPositive ? palette.wires.positive : palette.wires.negative;
  const name = nameLines.map((line, index) => {
    const position = { x: getCentre(rect).x, y: getBottom(rect) + (index + 1) * LINE_HEIGHT };
    return drawText(line, position, TEXT_STYLES.tag, fill, 'middle');
  });
  return [drawRect(rect, Math.min(rect.width, rect.height) / 2, { fill }), ...name];
}

function drawChassis({ rect }: NodeSymbol, palette: DrawingPalette): Shape[] {
  const { x } = getCentre(rect);
  const bars = CHASSIS_BAR_HALF_WIDTHS.map((halfWidth, index) => {
    const y = rect.y + index * CHASSIS_BAR_PITCH;
    return drawPolyline(
      [
        { x: x - halfWidth, y },
        { x: x + halfWidth, y },
      ],
      {
        stroke: palette.text,
        strokeWidth: 2.5,
        strokeLinecap: 'round',
      },
    );
  });
  const namePosition = { x, y: getBottom(rect) - LINE_HEIGHT / 2 };
  return [
    ...bars,
    drawText('Chassis', namePosition, TEXT_STYLES.caption, palette.mutedText, 'middle'),
  ];
}

const RENDERERS: Record<SymbolForm, (symbol: NodeSymbol, palette: DrawingPalette) => Shape[]> = {
  box: (symbol, palette) =>
    (symbol.node.kind === 'fuseBox' ? drawFuseBox : drawBox)(symbol, palette),
  panel: drawPanel,
  bar: drawBar,
  chassis: drawChassis,
  // A holder is drawn as its fuse, which is an annotation of the fused wire.
  fuse: () => [],
};

export function drawSymbol(symbol: NodeSymbol, palette: DrawingPalette): Shape[] {
  return RENDERERS[symbol.form](symbol, palette);
}
