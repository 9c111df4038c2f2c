import type { Plan } from '../../plan.types';
import { setMonitorTier } from '../../project/projectChange';
import { buildKettle, buildProject, buildStandardAppliance } from '../../testing/buildProject';
import { applyFix, buildChoice, buildPlan, SKUS } from '../../testing/planHelpers';

function listMonitorSkus(plan: Plan) {
  return plan.components.filter(({ item }) => item.category === 'monitor').map(({ sku }) => sku);
}

describe('main current', () => {
  it('is the sum of the chargers when that exceeds the loads', () => {
    expect(buildPlan().system.mainCurrentA).toBe(50 + 20 + 15);
  });

  it("is the inverter's design current plus each DC circuit's start-up current otherwise", () => {
    const appliances = [
      buildKettle(),
      buildStandardAppliance('dieselHeater', { qty: 2, hookupOnly: true }),
    ];

    expect(buildPlan({ appliances }).system.mainCurrentA).toBe(329 + 2 * 10);
  });
});

describe('monitor', () => {
  it.each([
    { systemTier: 'premium', monitorTier: 'shunt', expectedSkus: [SKUS.shunt300A] },
    { systemTier: 'premium', monitorTier: 'compact', expectedSkus: [SKUS.bmv712] },
    {
      systemTier: 'premium',
      monitorTier: 'touchscreen',
      expectedSkus: [SKUS.gxTouch50, SKUS.cerboGx, SKUS.shunt300A],
    },
    { systemTier: 'topspec', monitorTier: 'shunt', expectedSkus: [] },
    { systemTier: 'topspec', monitorTier: 'compact', expectedSkus: [SKUS.bmv712] },
    {
      systemTier: 'topspec',
      monitorTier: 'touchscreen',
      expectedSkus: [SKUS.gxTouch50, SKUS.cerboGx],
    },
  ] as const)(
    'selects the devices for $systemTier and $monitorTier',
    ({ expectedSkus, ...tiers }) => {
      expect(listMonitorSkus(buildPlan(tiers))).toEqual(expectedSkus);
    },
  );

  it('selects a shunt rated for the main current', () => {
    expect(listMonitorSkus(buildPlan({ cooking: 'induction' }))).toEqual([SKUS.shunt500A]);
  });

  it('replaces an overloaded owned shunt through the fix', () => {
    const project = buildProject({
      cooking: 'induction',
      partChoices: { monitor: buildChoice(SKUS.shunt300A, 1, 1) },
    });

    expect(listMonitorSkus(buildPlan(applyFix(project, 'shuntOverload')))).toEqual([
      SKUS.shunt500A,
    ]);
  });

  it('adds a touchscreen around an owned shunt', () => {
    const project = buildProject({ partChoices: { monitor: buildChoice(SKUS.bmv712, 1, 1) } });

    expect(listMonitorSkus(buildPlan(setMonitorTier(project, 'touchscreen')))).toEqual([
      SKUS.gxTouch50,
      SKUS.cerboGx,
      SKUS.bmv712,
    ]);
  });

  it('replaces a chosen monitor that is not owned when the tier changes', () => {
    const project = buildProject({ partChoices: { monitor: buildChoice(SKUS.shunt500A) } });

    expect(listMonitorSkus(buildPlan(setMonitorTier(project, 'compact')))).toEqual([SKUS.bmv712]);
  });

  it('offers the compact display when an owned shunt outranks the tier', () => {
    const project = buildProject({
      monitorTier: 'compact',
      partChoices: { monitor: buildChoice(SKUS.shunt300A, 1, 1) },
    });

    expect(listMonitorSkus(buildPlan(applyFix(project, 'monitorRetained')))).toEqual([SKUS.bmv712]);
  });
});
