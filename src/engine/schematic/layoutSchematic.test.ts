import { formatLength } from '../format';
import type { Plan } from '../plan.types';
import { formatGauge } from '../wiring/cableText';
import { layoutSchematic } from './layoutSchematic';
import type { Schematic } from './schematic.types';
import {
  findDetachedTags,
  findDiagonalSegments,
  findMisconnectedWires,
  findObstructedWires,
  findOverlaps,
  findSharedSegments,
} from './testing/geometryChecks';
import { samplePlans } from './testing/samplePlans';

const samples = samplePlans(500).map((sample) => ({
  ...sample,
  schematic: layoutSchematic(sample.plan),
}));

function collectFaults(findFaults: (schematic: Schematic, plan: Plan) => string[]) {
  return samples.flatMap(({ schematic, plan }, index) =>
    findFaults(schematic, plan).map((fault) => `sample ${index}: ${fault}`),
  );
}

function getWireText({ wires }: Schematic, cableId: string) {
  return wires
    .find(({ id }) => id === cableId)!
    .annotations.map(({ text }) => text)
    .join(' · ');
}

describe('layoutSchematic, over 500 seeded plans', () => {
  it('is tested with no appliances and with 40', () => {
    const applianceCounts = samples.map(({ project }) => project.appliances.length);

    expect([Math.min(...applianceCounts), Math.max(...applianceCounts)]).toEqual([0, 40]);
  });

  it('draws every cable and joint once, between its own terminals', () => {
    expect(collectFaults(findMisconnectedWires)).toEqual([]);
  });

  it('draws every node but the chassis once', () => {
    const faults = collectFaults(({ symbols }, { nodes }) =>
      nodes
        .filter(
          ({ id, kind }) =>
            kind !== 'chassis' && symbols.filter(({ node }) => node.id === id).length !== 1,
        )
        .map(({ id }) => id),
    );

    expect(faults).toEqual([]);
  });

  it('shows each cable’s label, gauge and length', () => {
    const faults = collectFaults((schematic, { cables }) =>
      cables
        .filter((cable) => {
          const expectedText = `${cable.label} · ${formatGauge(cable)} · ${formatLength(cable.lengthM)}`;
          return !getWireText(schematic, cable.id).includes(expectedText);
        })
        .map(({ id }) => id),
    );

    expect(faults).toEqual([]);
  });

  it('shows each fuse and its rating on the cable that starts at it', () => {
    const faults = collectFaults((schematic, { fuses }) =>
      fuses
        .filter(
          ({ cableId, label, ratingA }) =>
            !getWireText(schematic, cableId).includes(`${label} · ${ratingA} A`),
        )
        .map(({ id }) => id),
    );

    expect(faults).toEqual([]);
  });

  it('puts every label and fuse on its own wire', () => {
    expect(collectFaults(findDetachedTags)).toEqual([]);
  });

  it('uses only horizontal and vertical segments', () => {
    expect(collectFaults(findDiagonalSegments)).toEqual([]);
  });

  it('overlaps no boxes or labels', () => {
    expect(collectFaults(findOverlaps)).toEqual([]);
  });

  it('runs no wire through a box or another wire’s label', () => {
    expect(collectFaults(findObstructedWires)).toEqual([]);
  });

  it('runs no two wires along one segment', () => {
    expect(collectFaults(findSharedSegments)).toEqual([]);
  });

  it('returns the same geometry for the same plan', () => {
    const { plan, schematic } = samples[0]!;

    expect(layoutSchematic(plan)).toEqual(schematic);
  });
});
