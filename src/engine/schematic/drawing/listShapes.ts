import { centreRect } from '../geometry';
import { estimateTextWidth, getAnchoredCentreX } from '../textFit';
import type { Drawing, Shape } from './shape.types';
import { drawRect } from './shapes';

const REDACTED_WIDTH_RATIO = 0.85;

/** Returns every shape from back to front. */
export function listShapes({ background, foreground }: Drawing): Shape[] {
  return [...background, ...foreground].flatMap((figure) => figure.shapes);
}

/** Returns the drawing's outline, with a plain bar in place of each text. */
export function listRedactedShapes(drawing: Drawing): Shape[] {
  return listShapes(drawing).map((shape) => {
    if (shape.tag !== 'text') {
      return shape;
    }
    const { x, y, fontSize, fill, textAnchor } = shape.attributes;
    const width = estimateTextWidth(shape.text, fontSize) * REDACTED_WIDTH_RATIO;
    const height = fontSize / 3;
    const centre = { x: getAnchoredCentreX(x, width, textAnchor), y: y - height };
    return drawRect(centreRect(centre, { width, height }), height / 2, { fill });
  });
}
