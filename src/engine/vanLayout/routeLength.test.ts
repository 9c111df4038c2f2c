import fc from 'fast-check';

import { planSystem } from '../planSystem';
import { LIMITS } from '../project/limits';
import { WHEELBASES } from '../project/project.schema';
import { PROPERTY_OPTIONS } from '../testing/arbitraries';
import { buildProject } from '../testing/buildProject';
import { testCatalogue } from '../testing/testCatalogue';
import { clearMeasuredLength, moveLayoutPoint, setMeasuredLength } from './layoutEdits';
import { estimateRouteLengthM } from './routeLength';

const FRIDGE = 'appliance:compressorFridge';

function buildLayout(fridgePosition) {
  return buildProject({
    wheelbase: 'medium',
    layoutPositions: { battery: { x: 1, y: 0.9 }, [FRIDGE]: fridgePosition },
  });
}

function findFridgeCable(project) {
  return planSystem(project, testCatalogue).cables.find(({ id }) => id === `${FRIDGE}:positive`);
}

describe('estimateRouteLengthM', () => {
  it('returns null until a point has been moved', () => {
    expect(estimateRouteLengthM(buildProject(), 'battery', 'starterBattery')).toBeNull();
  });

  it('returns null for an appliance that has no position', () => {
    const project = moveLayoutPoint(buildProject(), 'battery', { x: 0, y: 1 });

    expect(estimateRouteLengthM(project, 'battery', FRIDGE)).toBeNull();
  });

  it('adds the vertical run and slack to a route along one wall', () => {
    // (0.5 × 5.8 m + 0.6 m) × 1.1 + 0.4 m = 4.25 m
    expect(estimateRouteLengthM(buildLayout({ x: 1, y: 0.4 }), 'battery', FRIDGE)).toBe(4.3);
  });

  it('crosses at the rear wall when that is shorter than the bulkhead', () => {
    // (0.58 m + 1.9 m + 0.58 m + 0.6 m) × 1.1 + 0.4 m = 4.43 m
    expect(estimateRouteLengthM(buildLayout({ x: 0, y: 0.9 }), 'battery', FRIDGE)).toBe(4.5);
  });

  it('stays within the cable length limits for every position', () => {
    const fraction = fc.double({ min: 0, max: 1, noNaN: true });
    const position = fc.record({ x: fraction, y: fraction });
    const property = fc.property(
      fc.constantFrom(...WHEELBASES),
      position,
      position,
      (wheelbase, battery, roofEntry) => {
        const project = buildProject({ wheelbase, layoutPositions: { battery, roofEntry } });

        const lengthM = estimateRouteLengthM(project, 'roofEntry', 'battery');

        expect(lengthM).toBeGreaterThanOrEqual(LIMITS.cableLengthM.min);
        expect(lengthM).toBeLessThanOrEqual(LIMITS.cableLengthM.max);
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('planSystem with a van layout', () => {
  it('selects a larger gauge when the appliance moves away from the battery', () => {
    const nearCable = findFridgeCable(buildLayout({ x: 1, y: 0.8 }));
    const farCable = findFridgeCable(buildLayout({ x: 0, y: 0.4 }));

    expect([nearCable.gaugeMm2, farCable.gaugeMm2]).toEqual([2.5, 10]);
  });

  it('prefers a measured length to the layout', () => {
    const project = buildLayout({ x: 1, y: 0.4 });

    const measuredProject = setMeasuredLength(project, findFridgeCable(project).runId, 2.35);

    expect(findFridgeCable(measuredProject)).toMatchObject({
      lengthM: 2.35,
      lengthSource: 'measured',
    });
  });

  it('returns to the layout length when the measurement is cleared', () => {
    const project = buildLayout({ x: 1, y: 0.4 });
    const { runId } = findFridgeCable(project);

    const clearedProject = clearMeasuredLength(setMeasuredLength(project, runId, 2), runId);

    expect(findFridgeCable(clearedProject)).toMatchObject({ lengthM: 4.3, lengthSource: 'layout' });
  });
});
