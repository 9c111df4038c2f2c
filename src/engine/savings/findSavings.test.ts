import fc from 'fast-check';

import { findAppliance } from '../appliances/applianceEdits';
import { projectSchema, type Project } from '../project/project.schema';
import { applyChanges } from '../project/projectChange';
import {
  customisedProjectArbitrary,
  projectArbitrary,
  PROPERTY_OPTIONS,
} from '../testing/arbitraries';
import { buildKettle, buildProject, buildStandardAppliance } from '../testing/buildProject';
import {
  buildCatalogue,
  buildChoice,
  buildPlan,
  buildProjectCart,
  listCodes,
  payForCart,
  SKUS,
} from '../testing/planHelpers';
import { testCatalogue } from '../testing/testCatalogue';
import { findSavings } from './findSavings';

function findSaving(project: Project, id: string) {
  return findSavings(project, testCatalogue).find((saving) => saving.id === id);
}

const expensiveInverterCatalogue = buildCatalogue(({ category }) =>
  category === 'inverter' ? { unitPricePence: 100_000 } : {},
);

describe('every saving', () => {
  const projects = fc.sample(fc.oneof(projectArbitrary, customisedProjectArbitrary), {
    ...PROPERTY_OPTIONS,
    numRuns: 80,
  });
  const cases = projects.flatMap((project) =>
    findSavings(project, testCatalogue).map((saving) => ({
      project,
      saving,
      changedProject: projectSchema.parse(applyChanges(project, saving.changes)),
    })),
  );

  it('equals the difference between the two carts to the penny', () => {
    const differencesPence = cases.map(
      ({ project, changedProject }) =>
        buildProjectCart(project).totalPence - buildProjectCart(changedProject).totalPence,
    );

    expect(cases.length).toBeGreaterThan(projects.length);
    expect(cases.map(({ saving }) => saving.savingPence)).toEqual(differencesPence);
  });

  it('adds no error', () => {
    for (const { project, changedProject } of cases) {
      expect(listCodes(buildPlan(project), 'error')).toEqual(
        expect.arrayContaining(listCodes(buildPlan(changedProject), 'error')),
      );
    }
  });
});

describe('findSavings', () => {
  it('orders savings from the largest', () => {
    const project = buildProject({
      usage: 'fulltime',
      cooking: 'induction',
      monitorTier: 'touchscreen',
    });

    const amountsPence = findSavings(project, testCatalogue).map(({ savingPence }) => savingPence);

    expect(amountsPence.length).toBeGreaterThan(2);
    expect(amountsPence).toEqual([...amountsPence].sort((a, b) => b - a));
  });

  it('offers a gas kettle as the only change to an electric one', () => {
    const savings = findSavings(buildProject({ appliances: [buildKettle()] }), testCatalogue);

    expect(savings.filter(({ applianceId }) => applianceId === 'kettle')).toMatchObject([
      {
        id: 'gasKettle',
        effects: expect.arrayContaining(['Battery: 400 Ah → 100 Ah', 'Inverter: 3,400 W → None']),
      },
    ]);
  });

  it('offers a 12 V laptop lead with the same hours and quantity', () => {
    const project = buildProject({
      appliances: [buildStandardAppliance('laptopMains', { hoursPerDay: 6, qty: 2 })],
    });

    const { appliances } = applyChanges(
      project,
      findSaving(project, 'substitute:laptopMains')!.changes,
    );

    expect(appliances.filter(({ enabled }) => enabled)).toMatchObject([
      { id: 'laptopUsbC', hoursPerDay: 6, qty: 2 },
    ]);
  });

  it('offers hookup-only use of the appliance that sets the inverter size', () => {
    const project = buildProject({ appliances: [buildStandardAppliance('hairDryer')] });

    expect(findSaving(project, 'hookupOnly:hairDryer')?.title).toBe(
      'Use your hair dryer only on hookup',
    );
  });

  it('offers the smallest cut that drops a battery', () => {
    // 540 Wh a day needs 105 Ah for a weekend; 100 Ah covers 512 Wh.
    const project = buildProject({
      appliances: ['compressorFridge', 'laptopUsbC'].map((id) => buildStandardAppliance(id)),
    });

    const changedProject = applyChanges(
      project,
      findSaving(project, 'shorterUse:laptopUsbC')!.changes,
    );

    expect(findAppliance(changedProject, 'laptopUsbC')?.hoursPerDay).toBe(3.25);
    expect(buildPlan(changedProject).sizing.batteryAh).toBe(100);
  });

  it('never cuts a fridge, heater or medical device', () => {
    const appliances = ['compressorFridge', 'dieselHeater', 'cpap'].map((id) =>
      buildStandardAppliance(id, { hoursPerDay: 7 }),
    );

    expect(findSavings(buildProject({ appliances, systemTier: 'budget' }), testCatalogue)).toEqual(
      [],
    );
  });

  it('offers a higher tier when it costs less', () => {
    const project = buildProject({ systemTier: 'budget', usage: 'offgrid' });

    expect(findSavings(project, expensiveInverterCatalogue).map(({ id }) => id)).toContain(
      'systemTier:premium',
    );
  });

  it('describes no change of battery when a tier keeps the builder’s own', () => {
    const project = buildProject({
      systemTier: 'budget',
      usage: 'offgrid',
      partChoices: { battery: buildChoice(SKUS.heated100Ah, 3, 3) },
    });

    const savings = findSavings(project, expensiveInverterCatalogue);

    expect(savings.filter(({ id }) => id.startsWith('systemTier:'))).toMatchObject([
      { id: 'systemTier:premium', tradeOff: 'It runs the same appliances, on the same battery.' },
    ]);
  });

  it('offers nothing once everything is paid for', () => {
    expect(findSavings(payForCart(buildProject({ cooking: 'induction' })), testCatalogue)).toEqual(
      [],
    );
  });
});
