import type { DrawingPalette } from '@/lib/palette';

import type { Catalogue } from '../catalogue/catalogue';
import { buildFittingGuide } from '../fitting/fittingGuide';
import type { Plan } from '../plan.types';
import type { Project } from '../project/project.schema';
import { layoutSchematic } from '../schematic/layoutSchematic';
import { html } from './html';
import { renderCableLabels } from './sections/cableLabels';
import { renderDiagram } from './sections/diagram';
import { renderFittingSteps, renderSettingsSheet } from './sections/fitting';
import { renderSummary } from './sections/summary';
import { renderCableTable, renderFuseTable, renderPartsList } from './sections/tables';
import { renderStylesheet } from './stylesheet';

interface DocumentInput {
  project: Project;
  plan: Plan;
  catalogue: Catalogue;
  palette: DrawingPalette;
}

/** Returns the PDF's source: one HTML file with no script and no external resource. */
export function renderDocument({ project, plan, catalogue, palette }: DocumentInput): string {
  const { phases, settingsSheet } = buildFittingGuide(project, plan);
  const sections = [
    renderSummary(project, plan),
    renderDiagram(layoutSchematic(plan), project.name, { ...palette, paper: palette.surface }),
    renderCableTable(plan, palette),
    renderFuseTable(plan),
    renderPartsList(plan, catalogue),
    renderFittingSteps(project, phases, plan.cables, palette),
    renderSettingsSheet(settingsSheet),
    renderCableLabels(plan.cables, palette),
  ];
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <title>${project.name} wiring plan</title>
        ${renderStylesheet(palette)}
      </head>
      <body>
        ${sections}
      </body>
    </html>`.markup;
}
