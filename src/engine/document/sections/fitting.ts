import type { DrawingPalette } from '@/lib/palette';

import type {
  DeviceSettings,
  FittingPhase,
  FittingStep,
  SettingsSheet,
} from '../../fitting/fitting.types';
import { isStepComplete } from '../../fitting/progress';
import type { Project } from '../../project/project.schema';
import type { Cable } from '../../wiring/wiring.types';
import { type Html, html } from '../html';
import { renderCableTag, renderFuseTag } from './fragments';

function renderStep(step: FittingStep, tag: Html | null, isComplete: boolean): Html {
  return html`<div class="step block">
    <span class="checkbox">${isComplete && '✓'}</span>
    <div>
      <p>
        ${tag} <b>${step.title}</b>
        <span class="muted"
          >· ${step.summary}${step.needsElectrician && ' · Needs an electrician'}</span
        >
      </p>
      ${step.warning && html`<p><b>Take care:</b> ${step.warning}</p>`}
      <ul>
        ${step.instructions.map((instruction) => html`<li>${instruction}</li>`)}
      </ul>
    </div>
  </div>`;
}

export function renderFittingSteps(
  project: Project,
  phases: FittingPhase[],
  cables: Cable[],
  palette: DrawingPalette,
): Html {
  const renderTag = ({ label }: FittingStep): Html | null => {
    const cable = cables.find((candidate) => candidate.label === label);
    if (cable) {
      return renderCableTag(cable, palette);
    }
    return label ? renderFuseTag(label) : null;
  };
  return html`<section class="page">
    <h2>Fitting steps</h2>
    <p class="muted">Work through them in this order.</p>
    ${phases.map(({ name, steps }, index) => [
      html`<h3>${index + 1}. ${name}</h3>`,
      steps.map((step) => renderStep(step, renderTag(step), isStepComplete(project, step))),
    ])}
  </section>`;
}

function renderDeviceSettings({ title, productName, method, settings }: DeviceSettings): Html {
  const rows = settings.map(
    ({ label, value, note = '' }) =>
      html`<tr>
        <td width="30%">${label}</td>
        <td width="20%"><b>${value}</b></td>
        <td class="muted">${note}</td>
      </tr>`,
  );
  return html`<div class="block">
    <h3>${title}: ${productName}</h3>
    <p class="muted">${method}</p>
    <table>
      ${rows}
    </table>
  </div>`;
}

export function renderSettingsSheet({ summary, warning, devices }: SettingsSheet): Html {
  return html`<section class="page">
    <h2>Settings</h2>
    <p>${summary}</p>
    ${warning && html`<p class="notice">${warning}</p>`} ${devices.map(renderDeviceSettings)}
  </section>`;
}
