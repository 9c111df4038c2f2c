import type { DrawingPalette } from '@/lib/palette';

import type { Catalogue } from '../../catalogue/catalogue';
import type { PlanComponent } from '../../components/component.types';
import { formatLength } from '../../format';
import type { Plan } from '../../plan.types';
import {
  describeConnection,
  formatDrop,
  formatFuse,
  groupCablesByCircuit,
  isLengthEstimated,
} from '../../schematic/cableTable';
import { COLOUR_NAMES, formatGauge, FUSE_FAMILY_NAMES } from '../../wiring/cableText';
import type { Cable, Fuse, Terminal, Termination } from '../../wiring/wiring.types';
import { type Html, html } from '../html';
import { renderCableTag, renderFuseTag, renderTable } from './fragments';

const CABLE_COLUMNS = ['Cable', 'From', 'To', 'Length', 'Gauge', 'Fuse', 'Drop'];

function renderCableEnd(name: string, terminal: Terminal, termination: Termination): Html {
  return html`${name}
    <p class="muted">${describeConnection(terminal, termination)}</p>`;
}

/** A panel's own lead has a gauge and a colour, but must not be mistaken for a cable to cut. */
function describeMaterial({ supplied, gaugeMm2, colour }: Cable): string | null {
  if (supplied && gaugeMm2 !== null) {
    return 'Ready-made';
  }
  return colour && COLOUR_NAMES[colour];
}

function renderCableRow(cable: Cable, fuses: Fuse[], palette: DrawingPalette): Html {
  const { fault } = cable;
  const protection =
    cable.conductorType === 'mains'
      ? 'Breaker'
      : fuses.find(({ id }) => id === cable.fuseId)?.label;
  return html`<tr class="${fault && 'error'}">
    <td>${renderCableTag(cable, palette)}</td>
    <td class="value">
      ${renderCableEnd(cable.fromName, cable.fromTerminal, cable.fromTermination)}
    </td>
    <td>
      ${renderCableEnd(cable.toName, cable.toTerminal, cable.toTermination)}
      ${fault && html`<b>${fault.remedy}</b>`}
    </td>
    <td class="value">
      ${formatLength(cable.lengthM)}
      <p class="muted">${isLengthEstimated(cable) && 'Estimate'}</p>
    </td>
    <td class="value">
      <b>${formatGauge(cable)}</b>
      <p class="muted">${describeMaterial(cable)}</p>
    </td>
    <td class="value">
      ${formatFuse(cable)}
      <p class="muted">${protection ?? null}</p>
    </td>
    <td class="value">${formatDrop(cable)}</td>
  </tr>`;
}

export function renderCableTable(plan: Plan, palette: DrawingPalette): Html {
  const rows = groupCablesByCircuit(plan).map(({ name, cables }) => [
    html`<tr class="group">
      <th colspan="${CABLE_COLUMNS.length}">${name}</th>
    </tr>`,
    cables.map((cable) => renderCableRow(cable, plan.fuses, palette)),
  ]);
  return html`<section class="page">
    <h2>Cables</h2>
    <p class="muted">
      Lengths are one way. “2 ×” means two cables of the same length, side by side.
    </p>
    ${renderTable(CABLE_COLUMNS, rows)}
  </section>`;
}

export function renderFuseTable({ fuses, cables }: Plan): Html {
  const rows = fuses.map(
    (fuse) =>
      html`<tr>
        <td>${renderFuseTag(fuse.label)}</td>
        <td class="value"><b>${fuse.ratingA} A</b> ${FUSE_FAMILY_NAMES[fuse.family]}</td>
        <td>${fuse.position}</td>
        <td>${fuse.protects}</td>
        <td class="value">${cables.find(({ id }) => id === fuse.cableId)?.label ?? null}</td>
      </tr>`,
  );
  return html`<section class="block">
    <h2>Fuses</h2>
    ${renderTable(['Fuse', 'Rating', 'Position', 'Circuit', 'Cable'], rows)}
  </section>`;
}

function describeSupply({ ownedQty, orderedQty }: PlanComponent): string {
  return [ownedQty > 0 && `${ownedQty} owned`, orderedQty > 0 && `${orderedQty} ordered`]
    .filter(Boolean)
    .join(', ');
}

export function renderPartsList({ components }: Plan, catalogue: Catalogue): Html {
  const rows = components.map(
    (component) =>
      html`<tr>
        <td class="value"><b>${component.qty}</b></td>
        <td>${component.item.name}</td>
        <td class="muted">${component.title}</td>
        <td class="value muted">${catalogue.itemsBySku.has(component.sku) && component.sku}</td>
        <td class="value">${describeSupply(component)}</td>
      </tr>`,
  );
  return html`<section>
    <h2>Parts</h2>
    ${renderTable(['Qty', 'Part', 'Used as', 'Part number', 'You have'], rows)}
  </section>`;
}
