import type { DrawingPalette } from '@/lib/palette';

import { getCentre, getRight } from '../geometry';
import { TEXT_STYLES, WARNING_ICON_SIZE } from '../metrics';
import type { Annotation, WireStyle } from '../schematic.types';
import type { Shape } from './shape.types';
import { drawIcon, drawRect, drawText } from './shapes';

const TAG_RADIUS = 6;
const TAG_OUTLINE_WIDTH = 1.5;

function drawLabel({ rect, text }: Annotation, style: WireStyle, palette: DrawingPalette): Shape[] {
  const { x, y } = getCentre(rect);
  const iconWidth = style === 'fault' ? WARNING_ICON_SIZE : 0;
  const shapes = [
    drawRect(rect, TAG_RADIUS, { fill: palette.wires[style] }),
    drawText(text, { x: x + iconWidth / 2, y }, TEXT_STYLES.tag, palette.surface, 'middle'),
  ];
  const iconCentre = { x: rect.x + iconWidth * 0.75, y };
  return iconWidth
    ? [...shapes, drawIcon('warning', iconCentre, iconWidth, palette.surface)]
    : shapes;
}

export function drawAnnotation(
  annotation: Annotation,
  style: WireStyle,
  palette: DrawingPalette,
): Shape[] {
  const { kind, rect, text, anchor } = annotation;
  const centre = getCentre(rect);
  const strokeWidth = TAG_OUTLINE_WIDTH;
  switch (kind) {
    case 'label':
      return drawLabel(annotation, style, palette);
    case 'fuse':
      return [
        drawRect(rect, TAG_RADIUS, { fill: palette.accent, stroke: palette.text, strokeWidth }),
        drawText(text, centre, TEXT_STYLES.tag, palette.text, anchor),
      ];
    case 'terminal': {
      // The lead between two panels in series ends on terminals of opposite polarity.
      const stroke = palette.wires[annotation.polarity ?? style];
      return [
        drawRect(rect, rect.height / 2, { fill: palette.surface, stroke, strokeWidth }),
        drawText(text, centre, TEXT_STYLES.tag, palette.text, anchor),
      ];
    }
    case 'caption': {
      const x = { start: rect.x, middle: centre.x, end: getRight(rect) }[anchor];
      const fill = style === 'fault' ? palette.wires.fault : palette.secondaryText;
      return [drawText(text, { x, y: centre.y }, TEXT_STYLES.caption, fill, anchor)];
    }
  }
}
