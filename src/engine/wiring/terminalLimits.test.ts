import { buildAppliance } from '../testing/buildProject';
import { buildChoice, buildPlan, findDiagnostic, SKUS } from '../testing/planHelpers';
import { getById } from './testing/wiringFixtures';

function findRemedy(overrides) {
  return findDiagnostic(buildPlan(overrides), 'noValidGauge')?.remedy;
}

// Each length is 0.03 × V × mm² ÷ (0.0172 × 2 × A), rounded down.
describe('a run that needs a thicker cable than its terminals take', () => {
  it('is limited to 16 mm² on a fuse box screw', () => {
    const remedy = findRemedy({
      appliances: [buildAppliance({ watts: 256 })],
      measuredLengthsM: { 'appliance:custom-1': 9 },
    });

    expect(remedy).toBe('Shorten this run to 8.9 m or less.');
  });

  it('moves to a fuse family with a larger holder', () => {
    const { cables, fuses } = buildPlan({
      systemTier: 'budget',
      appliances: [buildAppliance({ watts: 1280 })],
    });

    expect(getById(fuses, 'fuse:appliance:custom-1').family).toBe('mega');
    expect(getById(cables, 'appliance:custom-1:positive')).toMatchObject({
      gaugeMm2: 50,
      fuseA: 125,
    });
  });

  it('reaches a battery in the far corner of a long van through an M6 fuse holder', () => {
    const { cables } = buildPlan({ wheelbase: 'long', measuredLengthsM: { starter: 11 } });

    expect(getById(cables, 'starter:positive')).toMatchObject({
      gaugeMm2: 50,
      fuseA: 70,
      fromTermination: { stud: 'M6' },
    });
  });

  it('is limited to 50 mm² where only a MIDI fuse is within the maker’s range', () => {
    expect(findRemedy({ measuredLengthsM: { starter: 11.2 } })).toBe(
      'Shorten this run to 11.1 m or less.',
    );
  });

  it('is limited to a 35 mm² reducing pin in a 16 mm² terminal', () => {
    expect(
      findRemedy({
        partChoices: { solarController: buildChoice(SKUS.controller100V30A) },
        measuredLengthsM: { solarController: 14 },
      }),
    ).toBe('Shorten this run to 13.0 m or less.');
  });

  it('is limited to 10 mm² in an MC4 connector, over both PV runs', () => {
    const remedy = findRemedy({
      partChoices: { solarPanel: buildChoice(SKUS.panel130W) },
      measuredLengthsM: { 'pv:roof': 25, 'pv:controller': 5 },
    });

    expect(remedy).toBe('Shorten this run and the one that it joins to 29.7 m or less in total.');
  });
});
