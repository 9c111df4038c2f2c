import { drawingPalette } from '@/lib/palette';

import { planSystem } from '../../planSystem';
import type { Rect } from '../../schematic/geometry';
import { layoutSchematic } from '../../schematic/layoutSchematic';
import { findObstructedWires, findOverlaps } from '../../schematic/testing/geometryChecks';
import { samplePlans } from '../../schematic/testing/samplePlans';
import { topSpecInduction } from '../../schematic/testing/sampleVans';
import { testCatalogue } from '../../testing/testCatalogue';
import { drawElements, listShapes } from '../../schematic/drawing/drawSchematic';
import { type Sheet, splitSheets } from './splitSheets';

const samples = samplePlans(200).map(({ plan }) => ({
  plan,
  sheets: splitSheets(layoutSchematic(plan)),
}));
const allSheets = samples.flatMap(({ sheets }) => sheets);

function listTexts({ wires }: Sheet) {
  return wires.flatMap(({ annotations }) => annotations.map(({ text }) => text));
}

function containsRect(outer: Rect, { x, y, width, height }: Rect) {
  return (
    x >= outer.x &&
    y >= outer.y &&
    x + width <= outer.x + outer.width &&
    y + height <= outer.y + outer.height
  );
}

describe('splitSheets', () => {
  it('prints no text below 7 pt', () => {
    const hasSmallText = (sheet: Sheet) =>
      listShapes(drawElements(sheet, drawingPalette)).some(
        (shape) => shape.tag === 'text' && shape.attributes.fontSize * sheet.scale < 7,
      );

    expect(allSheets.filter(hasSmallText).map(({ sectionNames }) => sectionNames)).toEqual([]);
  });

  it('cuts through no box or label', () => {
    const cutElements = allSheets.flatMap(({ bounds, symbols, wires }) =>
      [...symbols, ...wires.flatMap(({ annotations }) => annotations)].filter(
        ({ rect }) => !containsRect(bounds, rect),
      ),
    );

    expect(cutElements).toEqual([]);
  });

  it('shows each cable’s label on exactly one sheet', () => {
    for (const { plan, sheets } of samples) {
      const labels = sheets.flatMap(listTexts).filter((text) => /^W\d+$/.test(text));

      expect(labels.sort()).toEqual(plan.cables.map(({ label }) => label).sort());
    }
  });

  it('keeps continuation tags clear of other elements', () => {
    expect(
      allSheets.flatMap((sheet) => [...findOverlaps(sheet), ...findObstructedWires(sheet)]),
    ).toEqual([]);
  });

  it('tags both ends of a cable between two sheets with the other sheet’s number', () => {
    const plan = planSystem(topSpecInduction, testCatalogue);
    const { label } = plan.cables.find(({ id }) => id === 'data:bms')!;

    const [batterySheet, fuseBoxSheet] = splitSheets(layoutSchematic(plan));

    expect(listTexts(batterySheet!)).toContain(`${label}›S2`);
    expect(listTexts(fuseBoxSheet!)).toContain(`${label}›S1`);
  });
});
