import type { DrawingPalette } from '@/lib/palette';

import { formatLength } from '../../format';
import { formatGauge, formatInlineName } from '../../wiring/cableText';
import type { Cable } from '../../wiring/wiring.types';
import { type Html, html } from '../html';
import { renderCableTag } from './fragments';

/** Returns one label per end of each parallel conductor. */
function renderLabels(cable: Cable, palette: DrawingPalette): Html[] {
  const ends = [
    { name: cable.fromName, marking: cable.fromTerminal.marking, otherName: cable.toName },
    { name: cable.toName, marking: cable.toTerminal.marking, otherName: cable.fromName },
  ];
  return Array.from({ length: cable.conductorCount }, () => ends)
    .flat()
    .map(
      ({ name, marking, otherName }) =>
        html`<div class="cutout block">
          <p class="single-line">
            ${renderCableTag(cable, palette)} ${formatGauge(cable)} · ${formatLength(cable.lengthM)}
          </p>
          <p class="single-line"><b>“${marking}”</b> ${name}</p>
          <p class="single-line muted">to ${formatInlineName(otherName)}</p>
        </div>`,
    );
}

export function renderCableLabels(cables: Cable[], palette: DrawingPalette): Html {
  return html`<section class="page">
    <h2>Cable labels</h2>
    <p class="muted">
      Cut these out and fix one to each end with clear heat-shrink or tape. The middle line is where
      that end connects.
    </p>
    <br />
    <div>${cables.map((cable) => renderLabels(cable, palette))}</div>
  </section>`;
}
