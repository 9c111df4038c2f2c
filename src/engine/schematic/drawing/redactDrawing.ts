import { centreRect } from '../geometry';
import { estimateTextWidth, getAnchoredCentreX } from '../textFit';
import type { Drawing, Figure, Shape } from './shape.types';
import { drawRect } from './shapes';

const REDACTED_WIDTH_RATIO = 0.85;

function redactShape(shape: Shape): Shape {
  if (shape.tag !== 'text') {
    return shape;
  }
  const { x, y, fontSize, fill, textAnchor } = shape.attributes;
  const width = estimateTextWidth(shape.text, fontSize) * REDACTED_WIDTH_RATIO;
  const height = fontSize / 3;
  const centre = { x: getAnchoredCentreX(x, width, textAnchor), y: y - height };
  return drawRect(centreRect(centre, { width, height }), height / 2, { fill });
}

function redactFigure({ bounds, shapes }: Figure): Figure {
  return { bounds, shapes: shapes.map(redactShape) };
}

/** Replaces each text with a plain bar. */
export function redactDrawing({ background, foreground }: Drawing): Drawing {
  return { background: background.map(redactFigure), foreground: foreground.map(redactFigure) };
}
