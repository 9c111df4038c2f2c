import {
  buildAppliance,
  buildKettle,
  buildProject,
  buildStandardAppliance,
} from '../../testing/buildProject';
import {
  applyFix,
  buildPlan,
  findComponent,
  findDiagnostic,
  SKUS,
} from '../../testing/planHelpers';

function buildDailyLoad(dailyWh: number) {
  return [buildAppliance({ watts: dailyWh / 16, hoursPerDay: 16 })];
}

describe('battery capacity', () => {
  // 1,024 Wh is 100 Ah at 12.8 V and 80% depth of discharge.
  it.each([
    { usage: 'offgrid', offGridDays: 1, climate: 'mild', expectedAh: 100 },
    { usage: 'offgrid', offGridDays: 7, climate: 'mild', expectedAh: 300 },
    { usage: 'weekend', offGridDays: 0, climate: 'mild', expectedAh: 200 },
    { usage: 'weekend', offGridDays: 7, climate: 'mild', expectedAh: 200 },
    { usage: 'offgrid', offGridDays: 2, climate: 'winter', expectedAh: 260 },
  ] as const)(
    'requires $expectedAh Ah for $usage, $offGridDays off-grid days, $climate',
    ({ expectedAh, ...answers }) => {
      const plan = buildPlan({ ...answers, appliances: buildDailyLoad(1024) });

      expect(findComponent(plan, 'battery')?.rating?.required).toBe(expectedAh);
    },
  );

  it.each([
    { dailyWh: 1024, expectedAh: 300 },
    { dailyWh: 1025, expectedAh: 400 },
  ])('rounds three days of $dailyWh Wh up to $expectedAh Ah', ({ dailyWh, expectedAh }) => {
    expect(
      buildPlan({ usage: 'offgrid', appliances: buildDailyLoad(dailyWh) }).sizing.batteryAh,
    ).toBe(expectedAh);
  });

  it('selects one battery when no capacity is required', () => {
    expect(buildPlan({ appliances: [] }).system.bank).toMatchObject({ count: 1, capacityAh: 100 });
  });

  it('selects the cheapest bank of the smallest capacity', () => {
    const plan = buildPlan({ appliances: buildDailyLoad(1024) });

    expect(findComponent(plan, 'battery')).toMatchObject({ sku: SKUS.heated200Ah, qty: 1 });
  });

  it('gives the daily use and days in the reason', () => {
    const plan = buildPlan({ usage: 'offgrid', appliances: buildDailyLoad(1240) });

    expect(findComponent(plan, 'battery')?.reason).toBe(
      'Runs 1,240 Wh a day for 3 days with no charging, and keeps 20% in reserve.',
    );
  });
});

describe('battery type', () => {
  it('is self-heating in winter where the tier has one', () => {
    expect(
      buildPlan({ systemTier: 'budget', climate: 'winter' }).system.bank.item.specifications
        .selfHeating,
    ).toBe(true);
  });

  it('goes in the heated living space where the tier has no self-heating battery', () => {
    const plan = buildPlan({ systemTier: 'topspec', climate: 'winter' });

    expect(findComponent(plan, 'battery')?.reason).toContain('heated living space');
  });

  it('respects maxInverterVa', () => {
    const plan = buildPlan({
      systemTier: 'budget',
      appliances: [buildKettle({ watts: 900, hoursPerDay: 2 })],
    });

    expect(findComponent(plan, 'battery')).toMatchObject({ sku: SKUS.heated200Ah, qty: 2 });
  });

  it.each([
    { systemTier: 'premium', expectedName: undefined },
    { systemTier: 'topspec', expectedName: 'Lynx Smart BMS 500 NG (M10)' },
  ] as const)('has BMS $expectedName in the $systemTier tier', ({ systemTier, expectedName }) => {
    expect(buildPlan({ systemTier }).system.bms?.name).toBe(expectedName);
  });
});

describe('battery current and inverter minimum', () => {
  it.each(['budget', 'premium', 'topspec'] as const)(
    'supplies at least 193 A for a 2000 W kettle in the %s tier',
    (systemTier) => {
      expect(
        buildPlan({ systemTier, appliances: [buildKettle()] }).system.bank.maxDischargeA,
      ).toBeGreaterThan(193);
    },
  );

  it('enlarges the bank for current, and says so', () => {
    const plan = buildPlan({ appliances: [buildStandardAppliance('coffeeMachine')] });

    expect(plan.sizing.batteryAh).toBe(200);
    expect(findComponent(plan, 'battery')?.reason).toContain(
      'Daily use alone needs 28 Ah, but it must supply 122 A',
    );
  });

  it('takes the largest exclusive appliance by running watts, without surge', () => {
    const plan = buildPlan({
      appliances: ['microwave', 'airFryer'].map((id) => buildStandardAppliance(id)),
    });

    expect(findComponent(plan, 'battery')?.calculation).toContainEqual({
      label: 'Most current drawn at once',
      value: '145 A',
    });
  });

  it('enlarges the bank to the manual minimum of a 3000 VA inverter, and says so', () => {
    const plan = buildPlan({ appliances: [buildKettle({ watts: 1500 })] });

    expect(plan.sizing.batteryAh).toBe(400);
    expect(findComponent(plan, 'battery')?.reason).toContain('maker asks for at least 400 Ah');
  });
});

describe('a demand above four batteries', () => {
  const highEnergyProject = buildProject({ usage: 'offgrid', appliances: buildDailyLoad(3200) });

  it('selects the largest bank and warns with the days achieved', () => {
    expect(findDiagnostic(buildPlan(highEnergyProject), 'batteryCapacityShort')).toMatchObject({
      severity: 'warning',
      message: '800 Ah of battery lasts 2.5 days with no charging, short of your 3 days.',
    });
  });

  it('offers the tier that has a larger bank', () => {
    expect(buildPlan(applyFix(highEnergyProject, 'batteryCapacityShort')).sizing.batteryAh).toBe(
      1200,
    );
  });

  it('prefers the largest bank that also supplies the current', () => {
    const plan = buildPlan({ systemTier: 'budget', appliances: [buildAppliance({ watts: 4000 })] });

    expect(plan.system.bank).toMatchObject({ capacityAh: 800, maxDischargeA: 400 });
  });

  it('reports an error when the current exceeds maxBankDischargeA', () => {
    const plan = buildPlan({
      appliances: [buildKettle({ watts: 3000 }), buildAppliance({ watts: 1500, hoursPerDay: 0.1 })],
    });

    expect(plan.sizing.batteryAh).toBe(800);
    expect(findDiagnostic(plan, 'batteryCurrentExceeded')).toMatchObject({
      severity: 'error',
      message: expect.stringContaining('With Kettle and Projector on, you draw 408 A'),
    });
  });
});
