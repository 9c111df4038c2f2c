import { buildPlan } from '../testing/planHelpers';
import { getById } from './testing/wiringFixtures';

describe('run lengths', () => {
  const layoutPositions = { starterBattery: { x: 0.1, y: 0.1 } };

  it.each([
    ['short', 3],
    ['medium', 4],
    ['long', 5],
  ])('default to the %s wheelbase’s %d m', (wheelbase, lengthM) => {
    expect(getById(buildPlan({ wheelbase }).runs, 'starter')).toMatchObject({
      lengthM,
      lengthSource: 'default',
    });
  });

  it('follow the van layout', () => {
    expect(getById(buildPlan({ layoutPositions }).cables, 'starter:negative').lengthSource).toBe(
      'layout',
    );
  });

  it('prefer a measurement to the van layout', () => {
    const { cables } = buildPlan({ layoutPositions, measuredLengthsM: { starter: 2.3 } });

    expect(getById(cables, 'starter:negative')).toMatchObject({
      lengthM: 2.3,
      lengthSource: 'measured',
    });
  });
});
