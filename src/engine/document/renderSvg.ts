import type { Shape } from '../schematic/drawing/shape.types';
import type { Rect } from '../schematic/geometry';
import { type Html, html } from './html';
import { CONTENT_WIDTH_PT } from './page';

function convertToKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

function renderShape(shape: Shape): Html {
  const attributes = Object.entries(shape.attributes).map(([name, value]) => [
    ' ',
    html`${convertToKebabCase(name)}="${value}"`,
  ]);
  return shape.tag === 'text'
    ? html`<text ${attributes}>${shape.text}</text>`
    : html`<${shape.tag} ${attributes} />`;
}

/**
 * Renders `viewBox` at `scale` points per unit. The width is a share of the page, because the
 * print engines of iOS and Android convert absolute CSS lengths differently.
 */
export function renderSvg(shapes: Shape[], { x, y, width, height }: Rect, scale: number): Html {
  const widthPct = (100 * width * scale) / CONTENT_WIDTH_PT;
  return html`<svg viewBox="${x} ${y} ${width} ${height}" width="${widthPct}%">
    ${shapes.map(renderShape)}
  </svg>`;
}
