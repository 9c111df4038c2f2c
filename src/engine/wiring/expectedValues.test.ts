import { buildAppliance, buildKettle, buildStandardAppliance } from '../testing/buildProject';
import { testCatalogue } from '../testing/testCatalogue';
import { createDcLoad, selectCableSize } from './cableSize';
import { MEGA_FIRST, selectBranchFuse } from './fuseSelection';
import { buildPlan } from '../testing/planHelpers';
import { getById } from './testing/wiringFixtures';

function planApplianceCable(appliance, lengthM) {
  const runId = `appliance:${appliance.id}`;
  const { cables } = buildPlan({ appliances: [appliance], measuredLengthsM: { [runId]: lengthM } });
  return getById(cables, `${runId}:positive`);
}

describe('faults that van builders have reported', () => {
  it('gives 175 A over 1 m a 225 A fuse and 50 mm²', () => {
    const fuse = selectBranchFuse(testCatalogue, { currentA: 175, minRatingA: 0 }, MEGA_FIRST);
    const size = selectCableSize({
      load: createDcLoad(175),
      lengthM: 1,
      minAmpacityA: fuse.ratingA,
    });

    expect([fuse.ratingA, size.gaugeMm2]).toEqual([225, 50]);
  });

  it('reads the length of a 20 A run as one way', () => {
    expect(planApplianceCable(buildAppliance({ watts: 256 }), 6.1)).toMatchObject({
      currentA: 20,
      gaugeMm2: 16,
      fuseA: 25,
    });
  });

  it('sizes a fridge-freezer on its circuit current', () => {
    expect(planApplianceCable(buildStandardAppliance('fridgeFreezer'), 4)).toMatchObject({
      gaugeMm2: 4,
      fuseA: 15,
    });
  });

  it('sizes a diesel heater on its glow plug current', () => {
    expect(planApplianceCable(buildStandardAppliance('dieselHeater'), 4)).toMatchObject({
      gaugeMm2: 4,
      fuseA: 20,
    });
  });

  it('gives a 5 m Orion-Tr 30 A input 25 mm², 60 A and a reducing pin', () => {
    const { cables } = buildPlan({ alternatorA: 120, wheelbase: 'long' });

    expect(getById(cables, 'starter:positive')).toMatchObject({
      lengthM: 5,
      currentA: 40,
      gaugeMm2: 25,
      fuseA: 60,
      toTermination: { kind: 'reducingPin' },
    });
  });

  it('sizes a 60 W fridge on its own current beside a large inverter', () => {
    const { cables } = buildPlan({
      appliances: [buildKettle(), buildAppliance({ id: 'fridge', watts: 60 })],
    });

    expect(getById(cables, 'appliance:fridge:positive')).toMatchObject({
      currentA: 4.6875,
      gaugeMm2: 2.5,
      fuseA: 10,
    });
  });

  it.each(['shunt', 'compact', 'touchscreen'])(
    'gives the %s tier’s supply wire its own fuse',
    (monitorTier) => {
      expect(getById(buildPlan({ monitorTier }).cables, 'shunt:positive')).toMatchObject({
        fuseId: 'fuse:shunt',
        fuseA: 3,
        gaugeMm2: 1.5,
      });
    },
  );
});
