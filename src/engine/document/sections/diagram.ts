import type { DrawingPalette } from '@/lib/palette';

import { formatList } from '../../format';
import { drawElements, listShapes } from '../../schematic/drawing/drawSchematic';
import { drawLegend } from '../../schematic/drawing/drawTitleBlock';
import { redactDrawing } from '../../schematic/drawing/redactDrawing';
import type { Shape } from '../../schematic/drawing/shape.types';
import { drawRect, drawText } from '../../schematic/drawing/shapes';
import { centreRect, getCentre, getBounds } from '../../schematic/geometry';
import type { Schematic } from '../../schematic/schematic.types';
import { formatInlineName } from '../../wiring/cableText';
import { type Html, html } from '../html';
import { CONTENT_WIDTH_PT } from '../page';
import { renderSvg } from '../renderSvg';
import { type Sheet, splitSheets } from '../sheets/splitSheets';

const OVERVIEW_HEIGHT_PT = 260;
const SHEET_MARKER_SIZE_PT = 26;
const LEGEND_SCALE = 0.6;
const LEGEND_BOUNDS = { x: 0, y: -10, width: CONTENT_WIDTH_PT / LEGEND_SCALE, height: 20 };

function formatSheetTitle({ sectionNames }: Sheet): string {
  return formatList(sectionNames.map((name, index) => (index > 0 ? formatInlineName(name) : name)));
}

function drawSheetMarker(
  { sheetNumber, bounds }: Sheet,
  scale: number,
  palette: DrawingPalette,
): Shape[] {
  const size = SHEET_MARKER_SIZE_PT / scale;
  const centre = getCentre(bounds);
  const paint = { fill: palette.text, stroke: palette.surface, strokeWidth: size / 10 };
  return [
    drawRect(centreRect(centre, { width: size, height: size }), size / 2, paint),
    drawText(
      `S${sheetNumber}`,
      centre,
      { fontSize: size * 0.4, fontWeight: '700' },
      palette.surface,
      'middle',
    ),
  ];
}

/** A map of the sheets. It has no text of the diagram, which would be too small to read. */
function renderOverview(schematic: Schematic, sheets: Sheet[], palette: DrawingPalette): Html {
  const bounds = getBounds(sheets.map((sheet) => sheet.bounds));
  const scale = Math.min(CONTENT_WIDTH_PT / bounds.width, OVERVIEW_HEIGHT_PT / bounds.height);
  const shapes = [
    ...listShapes(redactDrawing(drawElements(schematic, palette))),
    ...sheets.flatMap((sheet) => drawSheetMarker(sheet, scale, palette)),
  ];
  const entries = sheets.map(
    (sheet) => html`<b>S${sheet.sheetNumber}</b> ${formatSheetTitle(sheet)}. `,
  );
  return html`<section class="block">
    <h2>The diagram, sheet by sheet</h2>
    <p>${entries}</p>
    <p class="muted">
      The same two busbars appear on every sheet. A cable whose tag ends in “›S2” continues on sheet
      S2.
    </p>
    ${renderSvg(shapes, bounds, scale)}
  </section>`;
}

function renderSheet(
  sheet: Sheet,
  sheetCount: number,
  projectName: string,
  palette: DrawingPalette,
): Html {
  const legend = drawLegend({ x: 0, y: 0 }, sheet.wires, palette);
  return html`<section class="block ${sheet.sheetNumber === 1 && 'page'}">
    <h2>S${sheet.sheetNumber} · ${formatSheetTitle(sheet)}</h2>
    <p class="muted single-line">
      Sheet ${sheet.sheetNumber} of ${sheetCount} · Lengths are one way · ${projectName}
    </p>
    ${renderSvg(legend, LEGEND_BOUNDS, LEGEND_SCALE)}
    ${renderSvg(listShapes(drawElements(sheet, palette)), sheet.bounds, sheet.scale)}
  </section>`;
}

export function renderDiagram(
  schematic: Schematic,
  projectName: string,
  palette: DrawingPalette,
): Html[] {
  const sheets = splitSheets(schematic);
  return [
    renderOverview(schematic, sheets, palette),
    ...sheets.map((sheet) => renderSheet(sheet, sheets.length, projectName, palette)),
  ];
}
