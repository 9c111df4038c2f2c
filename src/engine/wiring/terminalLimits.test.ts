import { buildAppliance } from '../testing/buildProject';
import { buildChoice, buildPlan, findDiagnostic, SKUS } from '../testing/planHelpers';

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

  it('is limited to 35 mm² on an M5 fuse holder', () => {
    expect(findRemedy({ measuredLengthsM: { starter: 7.9 } })).toBe(
      'Shorten this run to 7.8 m or less. A smaller DC-DC charger allows a longer run.',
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
