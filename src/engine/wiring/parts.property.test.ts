import { testCatalogue } from '../testing/testCatalogue';
import { samplePlans } from './testing/wiringFixtures';

const plans = samplePlans(600).map(({ plan }) => plan);

const getSpecifications = (sku) => testCatalogue.itemsBySku.get(sku).specifications;
const getQty = ({ components }, sku) =>
  components.find((component) => component.sku === sku)?.qty ?? 0;
const findDuplicates = (values) => values.filter((value, index) => values.indexOf(value) !== index);

/** Lists "sample index: id" for each of a plan's `field` values that `isViolation` accepts. */
function findViolations(field, isViolation) {
  return plans.flatMap((plan, sampleIndex) =>
    plan[field]
      .filter((value) => isViolation(value, plan))
      .map(({ id }) => `${sampleIndex}: ${id}`),
  );
}

describe('the supporting parts of any project', () => {
  it('include every fuse', () => {
    const violations = findViolations(
      'fuses',
      ({ sku }, plan) => getQty(plan, sku) !== plan.fuses.filter((fuse) => fuse.sku === sku).length,
    );

    expect(violations).toEqual([]);
  });

  it('hold every fuse in a holder of its family and rating', () => {
    const violations = findViolations('fuses', ({ holderSku, family, ratingA }) => {
      const { fuseFamily, minFuseA, maxFuseA } = getSpecifications(holderSku);
      return fuseFamily !== family || ratingA < (minFuseA ?? 0) || ratingA > (maxFuseA ?? Infinity);
    });

    expect(violations).toEqual([]);
  });

  it('have a holder position for every fuse', () => {
    const violations = findViolations('fuses', ({ holderSku }, plan) => {
      const positionCount =
        getQty(plan, holderSku) * getSpecifications(holderSku).fusePositionCount;
      return plan.fuses.filter((fuse) => fuse.holderSku === holderSku).length > positionCount;
    });

    expect(violations).toEqual([]);
  });

  it('keep each charger’s fuse within its maker’s range', () => {
    const violations = findViolations('fuses', ({ id, ratingA }, { system }) => {
      const charger = {
        'fuse:starter': system.dcdcCharger,
        'fuse:dcdcCharger': system.dcdcCharger,
        'fuse:solarController': system.solar?.controller,
      }[id];
      return (
        charger &&
        (ratingA < charger.specifications.designFuseA ||
          ratingA > charger.specifications.manualFuseMaxA)
      );
    });

    expect(violations).toEqual([]);
  });

  it('give each battery a fuse that interrupts 5 kA per 100 Ah, or an error', () => {
    const violations = findViolations('fuses', ({ id, sku }, { system: { bank }, diagnostics }) => {
      const isBatteryFuse = bank.count === 1 ? id === 'fuse:main' : id.startsWith('fuse:battery');
      const isTooWeak =
        getSpecifications(sku).interruptRatingA <
        (5000 * bank.item.specifications.capacityAh) / 100;
      return (
        isBatteryFuse &&
        isTooWeak !== diagnostics.some(({ code }) => code === 'batteryFaultCurrentTooHigh')
      );
    });

    expect(violations).toEqual([]);
  });

  it('give a parallel bank a Class T main fuse', () => {
    expect(
      findViolations(
        'fuses',
        ({ id, family }, { system }) =>
          id === 'fuse:main' && system.bank.count > 1 && family !== 'classT',
      ),
    ).toEqual([]);
  });

  it('have no branch fuse above the fuse that feeds it', () => {
    const violations = findViolations('fuses', ({ id, circuitId, nodeId, ratingA }, { fuses }) => {
      if (circuitId === 'battery' || id === 'fuse:starter') return false;
      const upstreamId = nodeId.startsWith('fuseBox') ? `fuse:${nodeId}` : 'fuse:main';
      return ratingA > fuses.find((fuse) => fuse.id === upstreamId)?.ratingA;
    });

    expect(violations).toEqual([]);
  });

  it('rate the isolator, busbars and fuse boxes at least at the fuse that feeds them', () => {
    const violations = findViolations('nodes', ({ id, kind, sku }, { fuses }) => {
      if (!['isolator', 'busbar', 'bankBusbar', 'fuseBox'].includes(kind)) return false;
      const fuseId = kind === 'fuseBox' ? `fuse:${id}` : 'fuse:main';
      return (
        getSpecifications(sku).continuousCurrentA <
        fuses.find((fuse) => fuse.id === fuseId)?.ratingA
      );
    });

    expect(violations).toEqual([]);
  });

  it('put one cable on each terminal', () => {
    expect(
      findViolations(
        'nodes',
        ({ terminals }) =>
          terminals.length === 0 || findDuplicates(terminals.map(({ id }) => id)).length > 0,
      ),
    ).toEqual([]);
  });

  it('buy enough bars for the highest stud that each busbar uses', () => {
    const violations = findViolations('components', ({ sku, qty, item }, { nodes }) => {
      if (item.category !== 'busbar' && item.category !== 'distributor') return false;
      const countBars = (nodeId) => {
        const node = nodes.find((candidate) => candidate.id === nodeId && candidate.sku === sku);
        const studNumbers = node?.terminals.map(({ id }) => Number(id.replace('stud', '')) || 0);
        return Math.ceil(
          Math.max(0, ...(studNumbers ?? [])) / (item.specifications.studCount ?? 4),
        );
      };
      // A Lynx unit contains both poles.
      const countUnits = (positiveId, negativeId) =>
        item.category === 'busbar'
          ? countBars(positiveId) + countBars(negativeId)
          : Math.max(countBars(positiveId), countBars(negativeId));
      return (
        qty <
        countUnits('positiveBusbar', 'negativeBusbar') + countUnits('bankPositive', 'bankNegative')
      );
    });

    expect(violations).toEqual([]);
  });

  it.each([
    ['nodes', 'id'],
    ['cables', 'id'],
    ['cables', 'label'],
    ['fuses', 'label'],
    ['runs', 'id'],
  ])('have %s with a unique %s', (field, key) => {
    expect(plans.flatMap((plan) => findDuplicates(plan[field].map((value) => value[key])))).toEqual(
      [],
    );
  });
});
