import type { DrawingPalette } from '@/lib/palette';

import { getWireStyle } from '../../schematic/wireStyle';
import type { Cable } from '../../wiring/wiring.types';
import { type Html, html, type HtmlValue } from '../html';

export function renderCableTag(cable: Cable, palette: DrawingPalette): Html {
  const colour = palette.wires[getWireStyle(cable)];
  return html`<span class="tag" style="background: ${colour}">${cable.label}</span>`;
}

export function renderFuseTag(label: string): Html {
  return html`<span class="tag fuse">${label}</span>`;
}

export function renderTable(columnNames: string[], rows: HtmlValue): Html {
  return html`<table>
    <thead>
      <tr>
        ${columnNames.map((name) => html`<th>${name}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}
