import type { PlanComponent } from '../../components/component.types';
import type { Diagnostic } from '../../diagnostic.types';
import { formatCount, formatNumber } from '../../format';
import type { Plan } from '../../plan.types';
import { SYSTEM_TIER_LABELS, WHEELBASE_LABELS } from '../../project/labels';
import { isMainRole } from '../../project/partOwnership';
import type { Project } from '../../project/project.schema';
import { isLengthEstimated } from '../../schematic/cableTable';
import { type Html, html } from '../html';

const LIMITATIONS = [
  'This plan is not a certificate. It is worked out from your answers, the makers’ figures and published summaries of the wiring standards, and no electrician has reviewed it.',
  'Follow each part’s manual where it differs from this plan.',
  'Have a qualified electrician inspect and test all 230 V work before you use it.',
  'Cable sizes are for fine-stranded copper rated 90 °C, in air at 30 °C. Never fit a thinner cable or a larger fuse than the one shown.',
];

function renderDiagnostic({ severity, message, remedy }: Diagnostic): Html {
  return severity === 'error'
    ? html`<p class="notice error"><b>Fix before you build: ${message}</b> ${remedy}</p>`
    : html`<p class="notice"><b>${message}</b><br />${remedy}</p>`;
}

function renderMainPart({ title, headline = '', qty, item }: PlanComponent): Html {
  return html`<tr>
    <td class="value muted">${title}</td>
    <td class="value"><b>${headline}</b></td>
    <td>${qty > 1 && `${qty} × `}${item.name}</td>
  </tr>`;
}

/** They plug into sockets, so they have no cable and appear nowhere in the diagram. */
function renderMainsAppliances({ appliances }: Project): Html | false {
  const descriptions = appliances
    .filter(({ enabled, kind }) => enabled && kind === 'AC')
    .map(
      ({ qty, name, watts, hookupOnly }) =>
        `${qty > 1 ? `${qty} × ` : ''}${name}, ${formatNumber(watts)} W${hookupOnly ? ', hookup only' : ''}`,
    );
  return (
    descriptions.length > 0 &&
    html`<tr>
      <td class="value muted">230 V appliances</td>
      <td colspan="2">${descriptions.join(' · ')}</td>
    </tr>`
  );
}

export function renderSummary(project: Project, plan: Plan): Html {
  const facts = [
    project.vanModel,
    `${WHEELBASE_LABELS[project.wheelbase]} wheelbase`,
    SYSTEM_TIER_LABELS[project.systemTier],
    `${formatNumber(plan.sizing.dailyWh)} Wh a day`,
    formatCount(plan.cables.length, 'cable'),
    formatCount(plan.fuses.length, 'fuse'),
  ];
  const estimatedCount = plan.cables.filter(isLengthEstimated).length;
  const lengthNote = `The length of ${formatCount(estimatedCount, 'cable')} is still an estimate. Measure each run and enter it in the app before you cut: a longer run can need a thicker cable.`;
  const notes = estimatedCount > 0 ? [...LIMITATIONS, lengthNote] : LIMITATIONS;

  return html`<section>
    <p class="overline">Vanloom wiring plan</p>
    <h1>${project.name}</h1>
    <p class="muted">${facts.filter(Boolean).join(' · ')}</p>
    ${plan.diagnostics.filter(({ severity }) => severity === 'error').map(renderDiagnostic)}
    <h2>Your system</h2>
    <table>
      ${plan.components.filter(({ role }) => isMainRole(role) || role === 'bms').map(renderMainPart)}
      ${renderMainsAppliances(project)}
    </table>
    <h2>Before you start</h2>
    <ul>
      ${notes.map((note) => html`<li>${note}</li>`)}
    </ul>
    ${plan.diagnostics.filter(({ severity }) => severity !== 'error').map(renderDiagnostic)}
  </section>`;
}
