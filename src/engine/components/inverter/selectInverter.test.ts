import { buildKettle, buildProject, buildStandardAppliance } from '../../testing/buildProject';
import {
  applyFix,
  buildPlan,
  findComponent,
  findDiagnostic,
  listCodes,
  SKUS,
} from '../../testing/planHelpers';

describe('inverter requirement', () => {
  it('is zero, with no inverter, for gas cooking and no AC load', () => {
    const plan = buildPlan();

    expect(plan.sizing.inverterW).toBe(0);
    expect(plan.system.inverter).toBeNull();
  });

  it('is at least 3000 W for induction cooking', () => {
    expect(buildPlan({ cooking: 'induction', appliances: [] }).sizing.inverterW).toBe(3000);
  });

  it('rounds up to a whole watt', () => {
    expect(
      buildPlan({ appliances: [buildStandardAppliance('laptopMains')] }).sizing.inverterW,
    ).toBe(82);
  });

  it('does not round up floating-point error', () => {
    const appliances = [buildKettle({ watts: 400, surgeFactor: 1.1 })];

    expect(buildPlan({ appliances }).sizing.inverterW).toBe(550);
  });

  it('adds shared loads to the mutually exclusive appliance with the largest peak', () => {
    const appliances = ['laptopMains', 'microwave', 'airFryer'].map((id) =>
      buildStandardAppliance(id),
    );

    expect(buildPlan({ appliances }).sizing.inverterW).toBe((65 + 1250 * 1.5) * 1.25);
  });

  it.each([
    { watts: 499, mutuallyExclusive: null, expectedW: 1248 },
    { watts: 500, mutuallyExclusive: null, expectedW: 625 },
    { watts: 500, mutuallyExclusive: false, expectedW: 1250 },
    { watts: 100, mutuallyExclusive: true, expectedW: 125 },
  ])(
    'is $expectedW W for two $watts W loads with mutuallyExclusive $mutuallyExclusive',
    ({ expectedW, ...fields }) => {
      const appliances = [buildKettle(fields), buildKettle({ ...fields, id: 'second' })];

      expect(buildPlan({ appliances }).sizing.inverterW).toBe(expectedW);
    },
  );

  it('excludes hookup-only appliances', () => {
    expect(buildPlan({ appliances: [buildKettle({ hookupOnly: true })] }).sizing.inverterW).toBe(0);
  });
});

describe('inverter selection', () => {
  it.each(['budget', 'premium', 'topspec'] as const)(
    'selects neither a "2000" nor a "3000" for a 2000 W kettle in the %s tier',
    (systemTier) => {
      const plan = buildPlan({ systemTier, appliances: [buildKettle()] });

      expect(plan.sizing.inverterW).toBe(2500);
      expect(plan.system.inverter?.sku).toBe(SKUS.multiPlus3400W);
    },
  );

  it('selects the cheaper of two units with the same continuous power', () => {
    const plan = buildPlan({ systemTier: 'budget', appliances: [buildKettle({ watts: 1040 })] });

    expect(plan.system.inverter?.name).toBe('Inverter 12/1600 VE.Direct UK');
  });

  it('names the simultaneous appliances in the reason', () => {
    const plan = buildPlan({
      appliances: ['laptopMains', 'travelKettle'].map((id) => buildStandardAppliance(id)),
    });

    expect(findComponent(plan, 'inverter')?.reason).toContain(
      'Runs your low-power kettle and laptop together (1,065 W)',
    );
  });

  it('adds the interface that configures a MultiPlus-II', () => {
    expect(findComponent(buildPlan({ cooking: 'induction' }), 'accessory')?.sku).toBe(
      SKUS.mk3Interface,
    );
  });
});

describe('a load above the largest inverter', () => {
  const project = buildProject({
    systemTier: 'topspec',
    appliances: [buildKettle(), buildStandardAppliance('airConditioner', { hookupOnly: false })],
  });

  it('selects the largest unit and refers it to an installer', () => {
    const plan = buildPlan(project);

    expect(plan.system.inverter?.specifications.continuousPowerW).toBe(4000);
    expect(listCodes(plan, 'warning')).toContain('installerReviewRequired');
  });

  it('reports an error that names only the appliance to change', () => {
    expect(findDiagnostic(buildPlan(project), 'inverterOverload')).toMatchObject({
      severity: 'error',
      message:
        'With Roof air conditioner you need 8,075 W, and our largest inverter delivers 4,000 W.',
    });
  });

  it('is resolved by the fix', () => {
    expect(listCodes(buildPlan(applyFix(project, 'inverterOverload')), 'error')).toEqual([]);
  });
});
