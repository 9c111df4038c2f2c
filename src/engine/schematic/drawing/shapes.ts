import type { Point, Rect } from '../geometry';
import type { TextAnchor } from '../schematic.types';
import { ICON_PATHS, ICON_SIZE, type SchematicIcon } from './iconPaths';
import type { Paint, Shape, TextStyle } from './shape.types';

/** Half the cap height. Renderers disagree on `dominant-baseline`, so text is centred by hand. */
const BASELINE_OFFSET_EM = 0.36;
const ICON_STROKE_WIDTH = 1.7;

export function drawRect(rect: Rect, radius: number, paint: Paint): Shape {
  return { tag: 'rect', attributes: { ...rect, rx: radius, ...paint } };
}

export function drawPolyline(points: readonly Point[], paint: Omit<Paint, 'fill'>): Shape {
  const d = `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
  return { tag: 'path', attributes: { d, fill: 'none', strokeLinejoin: 'round', ...paint } };
}

/** `position.y` is the vertical centre of the line. */
export function drawText(
  text: string,
  position: Point,
  { fontSize, fontWeight }: TextStyle,
  fill: string,
  textAnchor: TextAnchor = 'start',
): Shape {
  const y = position.y + Math.round(fontSize * BASELINE_OFFSET_EM * 2) / 2;
  return {
    tag: 'text',
    attributes: { x: position.x, y, fontSize, fontWeight, fill, textAnchor },
    text,
  };
}

export function drawIcon(icon: SchematicIcon, centre: Point, size: number, stroke: string): Shape {
  return {
    tag: 'path',
    attributes: {
      d: ICON_PATHS[icon],
      transform: `translate(${centre.x - size / 2} ${centre.y - size / 2}) scale(${size / ICON_SIZE})`,
      fill: 'none',
      stroke,
      strokeWidth: ICON_STROKE_WIDTH,
      strokeLinecap: 'round',
      strokeLinejoin: 'round',
    },
  };
}
