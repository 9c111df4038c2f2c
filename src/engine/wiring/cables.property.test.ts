import { listItems } from '../catalogue/catalogue';
import { testCatalogue } from '../testing/testCatalogue';
import { resolveJoints } from './resolveJoints';
import { getById, samplePlans } from './testing/wiringFixtures';

// The oracles repeat the published figures, so that they do not depend on the engine's constants.
const AMPACITIES_A = {
  1.5: 21,
  2.5: 30,
  4: 40,
  6: 50,
  10: 70,
  16: 100,
  25: 140,
  35: 185,
  50: 230,
  70: 285,
  95: 330,
  120: 400,
};
const GAUGES_MM2 = Object.keys(AMPACITIES_A)
  .map(Number)
  .sort((a, b) => a - b);
const TOLERANCE = 1e-6;

const samples = samplePlans(600);

/** Lists "sample index: cable id" for each cable that `isViolation` accepts. */
function findViolations(isViolation) {
  return samples.flatMap(({ plan }, sampleIndex) =>
    plan.cables
      .filter((cable) => isViolation(cable, plan))
      .map(({ id }) => `${sampleIndex}: ${id}`),
  );
}

function getDerating({ id }) {
  if (/^(appliance|gxDevice)/.test(id)) return 0.7;
  return id.startsWith('starter:') ? 0.82 : 1;
}

const isFusedPositive = (cable) =>
  cable.status === 'ok' && cable.conductorType === 'positive' && cable.fuseA !== null;
const isOverfused = (cable) =>
  cable.fuseA >
  AMPACITIES_A[cable.gaugeMm2] * cable.conductorCount * getDerating(cable) + TOLERANCE;
const hasExcessDrop = ({ lengthM, currentA, gaugeMm2, conductorCount }, voltageV = 12.8) =>
  (0.0172 * 2 * lengthM * currentA) / (0.03 * voltageV) > gaugeMm2 * conductorCount + TOLERANCE;
const hasEqualSize = (a, b) => a.gaugeMm2 === b.gaugeMm2 && a.conductorCount === b.conductorCount;

function findReachableNodes(cables, startNode) {
  const reached = new Set([startNode]);
  for (const node of reached) {
    for (const { fromNode, toNode } of cables) {
      if (fromNode === node) reached.add(toNode);
      if (toNode === node) reached.add(fromNode);
    }
  }
  return reached;
}

describe('the cables of any project', () => {
  it('are sampled with and without red runs', () => {
    const redCount = samples.filter(({ plan }) => plan.cables.some(({ fault }) => fault)).length;

    expect(redCount).toBeGreaterThan(20);
    expect(redCount).toBeLessThan(samples.length / 2);
  });

  it('have no fuse above their derated ampacity', () => {
    expect(findViolations((cable) => isFusedPositive(cable) && isOverfused(cable))).toEqual([]);
  });

  it('have no fuse below 1.25 × their current', () => {
    expect(
      findViolations(
        (cable) => isFusedPositive(cable) && cable.fuseA < 1.25 * cable.currentA - TOLERANCE,
      ),
    ).toEqual([]);
  });

  it('drop at most 3% at 12.8 V', () => {
    const isDc = ({ conductorType }) =>
      conductorType === 'positive' || conductorType === 'negative';

    expect(
      findViolations((cable) => cable.status === 'ok' && isDc(cable) && hasExcessDrop(cable)),
    ).toEqual([]);
  });

  it('give an appliance no thicker a cable than it needs', () => {
    const violations = findViolations((cable) => {
      if (!isFusedPositive(cable) || !cable.id.startsWith('appliance') || cable.gaugeMm2 === 1.5)
        return false;
      const thinner = { ...cable, gaugeMm2: GAUGES_MM2[GAUGES_MM2.indexOf(cable.gaugeMm2) - 1] };
      return !isOverfused(thinner) && !hasExcessDrop(thinner);
    });

    expect(violations).toEqual([]);
  });

  it('meet the minimum in the maker’s table', () => {
    const violations = findViolations((cable, { system }) => {
      const item = { inverter: system.inverter, dcdcCharger: system.dcdcCharger }[cable.toNode];
      if (!item || !isFusedPositive(cable)) return false;
      const row = item.specifications.manualCable.find(
        ({ maxLengthM }) => cable.lengthM <= maxLengthM,
      );
      return (
        row && cable.gaugeMm2 * cable.conductorCount < row.crossSectionMm2 * row.conductorCount
      );
    });

    expect(violations).toEqual([]);
  });

  it('leave no positive unfused, except a 0.2 m lead in the gauge of the run that it feeds', () => {
    const violations = findViolations((cable, { cables, nodes }) => {
      if (cable.status !== 'ok' || cable.conductorType !== 'positive' || cable.fuseA !== null)
        return false;
      const fedCable = cables.find(({ fromNode }) => fromNode === cable.toNode);
      return !(
        cable.lengthM === 0.2 &&
        getById(nodes, cable.toNode).kind === 'fuseHolder' &&
        hasEqualSize(cable, fedCable)
      );
    });

    expect(violations).toEqual([]);
  });

  it('give each negative and the chassis bond the size of their positive', () => {
    const violations = findViolations((cable, { cables }) => {
      if (cable.conductorType !== 'negative' && cable.id !== 'bond:chassis') return false;
      const positiveId = cable.id.replace('bond:', 'main:').replace(/\w+$/, 'positive');
      return !hasEqualSize(cable, getById(cables, positiveId));
    });

    expect(violations).toEqual([]);
  });

  it('size the PV run on 1.56 × Isc, the drop at Imp and a 4 mm² minimum', () => {
    const violations = findViolations((cable, { system, cables }) => {
      if (cable.id !== 'pv:roof:positive' || cable.status !== 'ok') return false;
      const {
        panel: { specifications },
        seriesCount,
        parallelCount,
      } = system.solar;
      const lengthM = cable.lengthM + getById(cables, 'pv:controller:positive').lengthM;
      const currentA = specifications.maxPowerCurrentA * parallelCount;
      return (
        cable.gaugeMm2 < 4 ||
        AMPACITIES_A[cable.gaugeMm2] <
          1.56 * specifications.shortCircuitCurrentA * parallelCount - TOLERANCE ||
        hasExcessDrop(
          { ...cable, lengthM, currentA },
          specifications.maxPowerVoltageV * seriesCount,
        )
      );
    });

    expect(violations).toEqual([]);
  });

  it('use 2.5 mm² flex behind a 16 A breaker and 1.5 mm² behind a 10 A one', () => {
    const isFlex = ({ conductorType, supplied }) => conductorType === 'mains' && !supplied;

    expect(
      findViolations(
        (cable) => isFlex(cable) && cable.gaugeMm2 !== { 16: 2.5, 10: 1.5 }[cable.fuseA],
      ),
    ).toEqual([]);
  });

  it('end in two terminations that the catalogue stocks', () => {
    const stocked = new Set(
      listItems(testCatalogue, 'termination').map(
        ({ specifications: { kind, stud, gaugeMm2 } }) => `${kind} ${stud} ${gaugeMm2}`,
      ),
    );
    const violations = findViolations(
      ({ supplied, status, gaugeMm2, fromTermination, toTermination }) => {
        const isStocked = ({ kind, stud }) =>
          stocked.has(`${kind} ${stud} ${gaugeMm2}`) ||
          stocked.has(`${kind} ${stud} null`) ||
          (kind === 'mc4' && gaugeMm2 <= 10);
        return (
          !supplied && status === 'ok' && !(isStocked(fromTermination) && isStocked(toTermination))
        );
      },
    );

    expect(violations).toEqual([]);
  });

  it('are red only together with an error diagnostic', () => {
    const violations = findViolations(
      ({ status }, { diagnostics }) =>
        status === 'noValidGauge' &&
        !diagnostics.some(({ code, severity }) => code === 'noValidGauge' && severity === 'error'),
    );

    expect(violations).toEqual([]);
  });

  it.each(['positive', 'negative'])('connect every 12 V device to the battery’s %s', (pole) => {
    const deviceKinds = [
      'battery',
      'inverter',
      'dcdcCharger',
      'starterBattery',
      'solarController',
      'mainsCharger',
      'fuseBox',
      'appliance',
      'shunt',
      'gxDevice',
    ];
    const unreachedIds = samples.flatMap(({ plan }) => {
      const cables = resolveJoints(plan).filter(({ conductorType }) => conductorType === pole);
      const reached = findReachableNodes(cables, 'battery1');
      return plan.nodes
        .filter(({ id, kind }) => deviceKinds.includes(kind) && !reached.has(id))
        .map(({ id }) => id);
    });

    expect(unreachedIds).toEqual([]);
  });

  it('leave only the bank on the battery side of the two main cables', () => {
    const bankKinds = ['battery', 'bankBusbar', 'fuseHolder'];
    const bypassingIds = samples.flatMap(({ plan }) => {
      const cables = plan.cables.filter(
        ({ id, conductorType }) =>
          conductorType !== 'data' && id !== 'main:positive' && id !== 'main:negative',
      );
      return [...findReachableNodes(cables, 'battery1')].filter(
        (id) => !bankKinds.includes(getById(plan.nodes, id).kind),
      );
    });

    expect(bypassingIds).toEqual([]);
  });
});
