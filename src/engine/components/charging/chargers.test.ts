import { buildProject } from '../../testing/buildProject';
import {
  applyFix,
  buildChoice,
  buildPlan,
  findComponent,
  findDiagnostic,
  listCodes,
  SKUS,
} from '../../testing/planHelpers';

describe('DC-DC charger', () => {
  it.each([
    { alternatorA: 55, usage: 'weekend', expectedA: 18 },
    { alternatorA: 79, usage: 'fulltime', expectedA: 18 },
    { alternatorA: 80, usage: 'weekend', expectedA: 30 },
    { alternatorA: 99, usage: 'fulltime', expectedA: 30 },
    { alternatorA: 100, usage: 'fulltime', expectedA: 50 },
    { alternatorA: 149, usage: 'weekend', expectedA: 30 },
    { alternatorA: 149, usage: 'fulltime', expectedA: 50 },
    { alternatorA: 150, usage: 'weekend', expectedA: 50 },
    { alternatorA: 150, usage: 'fulltime', expectedA: 70 },
    { alternatorA: 400, usage: 'weekend', expectedA: 50 },
  ] as const)(
    'is $expectedA A for a $alternatorA A alternator and $usage usage',
    ({ expectedA, ...answers }) => {
      expect(buildPlan(answers).sizing.dcdcA).toBe(expectedA);
    },
  );

  it('says when the alternator made it step down', () => {
    expect(findComponent(buildPlan({ alternatorA: 70 }), 'dcdcCharger')?.reason).toContain(
      'Stepped down from 30 A',
    );
  });

  it.each([
    { alternatorA: 70, expected: false },
    { alternatorA: 120, expected: true },
  ])(
    "mentions the van maker's limit only above 30 A of input: $alternatorA A alternator",
    ({ alternatorA, expected }) => {
      const reason = findComponent(buildPlan({ alternatorA }), 'dcdcCharger')?.reason;

      expect(reason?.includes('check yours')).toBe(expected);
    },
  );

  it('replaces a chosen charger that overloads the alternator through the fix', () => {
    const project = buildProject({
      alternatorA: 120,
      partChoices: { dcdcCharger: buildChoice(SKUS.dcdc70A) },
    });

    expect(buildPlan(applyFix(project, 'alternatorOverload')).sizing.dcdcA).toBe(30);
  });

  it('warns about a chosen charger below the recommendation', () => {
    const plan = buildPlan({ partChoices: { dcdcCharger: buildChoice(SKUS.dcdc18A) } });

    expect(listCodes(plan, 'warning')).toEqual(['dcdcChargerUndersized']);
  });
});

describe('mains charger', () => {
  it.each([
    { sku: SKUS.heated100Ah, qty: 1, expectedA: 15 },
    { sku: SKUS.heated100Ah, qty: 2, expectedA: 20 },
    { sku: SKUS.heated100Ah, qty: 3, expectedA: 30 },
    { sku: SKUS.heated100Ah, qty: 4, expectedA: 50 },
    { sku: SKUS.heated200Ah, qty: 4, expectedA: 50 },
  ])('is $expectedA A for $qty × $sku', ({ sku, qty, expectedA }) => {
    const plan = buildPlan({ partChoices: { battery: buildChoice(sku, qty) } });

    expect(plan.system.mainsCharger?.specifications.chargeCurrentA).toBe(expectedA);
  });

  it.each([
    { systemTier: 'budget', expected: true },
    { systemTier: 'premium', expected: false },
  ] as const)('accompanies only a plain inverter: $systemTier tier', ({ systemTier, expected }) => {
    expect(buildPlan({ usage: 'offgrid', systemTier }).system.mainsCharger !== null).toBe(expected);
  });

  it('adds the mains cord that the 50 A charger requires', () => {
    const plan = buildPlan({ partChoices: { battery: buildChoice(SKUS.heated200Ah, 2) } });

    expect(findComponent(plan, 'accessory')?.sku).toBe(SKUS.mainsCord);
  });

  it('warns about a chosen charger below the recommendation', () => {
    const partChoices = {
      battery: buildChoice(SKUS.heated200Ah, 2),
      mainsCharger: buildChoice(SKUS.mainsCharger15A),
    };

    expect(listCodes(buildPlan({ partChoices }), 'warning')).toEqual(['mainsChargerUndersized']);
  });
});

describe('combined charge current', () => {
  it("gives the limit to set when the chargers exceed the bank's", () => {
    expect(findDiagnostic(buildPlan(), 'chargersNeedLimit')?.remedy).toContain('within 50 A');
  });

  it("is not reported within the bank's limit", () => {
    expect(
      findDiagnostic(buildPlan({ roofAreaM2: 0, alternatorA: 120 }), 'chargersNeedLimit'),
    ).toBeUndefined();
  });
});
