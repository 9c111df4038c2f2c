import { describeGaugeLimit, formatDefiniteName, formatGauge } from './cableText';
import { buildPlan } from '../testing/planHelpers';
import { getById } from './testing/wiringFixtures';

const { cables } = buildPlan({ cooking: 'induction', monitorTier: 'compact' });

describe('formatGauge', () => {
  it.each([
    ['inverter:positive', '2 × 70 mm²'],
    ['shunt:positive', '1.5 mm²'],
    ['mains:inlet', '3-core 2.5 mm²'],
    ['data:display', 'Ready-made'],
  ])('formats %s as %s', (cableId, expectedText) => {
    expect(formatGauge(getById(cables, cableId))).toBe(expectedText);
  });
});

describe('formatDefiniteName', () => {
  it.each([
    ['Solar controller', 'the solar controller'],
    ['DC-DC charger', 'the DC-DC charger'],
    ['Starlink Mini', 'the Starlink Mini'],
    ['Battery 2', 'battery 2'],
  ])('formats %s as "%s"', (name, expectedText) => {
    expect(formatDefiniteName(name)).toBe(expectedText);
  });
});

describe('describeGaugeLimit', () => {
  it('states the current and the limit', () => {
    expect(describeGaugeLimit(getById(cables, 'appliance:compressorFridge:positive'))).toBe(
      'Carries up to 11.1 A. A thinner cable would lose more than 3% of the voltage along this circuit.',
    );
  });
});
