import { editAppliance } from '../appliances/applianceEdits';
import { planSystem } from '../planSystem';
import { buildAppliance, buildProject, buildStandardAppliance } from '../testing/buildProject';
import { listQuizPresets } from '../testing/quizPresets';
import { buildCatalogue, buildChoice, buildPlan, payForCart, SKUS } from '../testing/planHelpers';
import { getById, orderKit } from './testing/wiringFixtures';

const CABLE_ID = 'appliance:custom-1:positive';

const listLabels = (cables) => cables.map(({ id, label }) => `${id}=${label}`);
const listParts = ({ components }) => components.map(({ sku, qty }) => `${qty} × ${sku}`).join();
const listDiagnostics = ({ diagnostics }, code) =>
  diagnostics.filter((diagnostic) => diagnostic.code === code);

describe('a project with an ordered kit', () => {
  const unorderedProject = buildProject({
    monitorTier: 'touchscreen',
    appliances: [buildAppliance({ watts: 100 })],
  });
  const project = orderKit(payForCart(unorderedProject));
  const planWithWatts = (watts) =>
    buildPlan({ ...project, appliances: [buildAppliance({ watts })] });

  it('has the cables that it had before the order', () => {
    expect(buildPlan(project).cables).toEqual(buildPlan(unorderedProject).cables);
  });

  it('keeps every ordered label when a circuit is added', () => {
    const { cables } = buildPlan(editAppliance(project, 'laptopMains', { enabled: true }));

    expect(listLabels(cables)).toEqual(expect.arrayContaining(listLabels(project.orderedCables)));
  });

  it('does not reuse the label of a removed cable', () => {
    const { cables } = buildPlan({ ...project, appliances: [buildAppliance({ id: 'other' })] });

    expect(cables.map(({ label }) => label)).not.toContain(
      getById(project.orderedCables, CABLE_ID).label,
    );
  });

  it('names the cable that an edit makes too thin', () => {
    const { label } = getById(project.orderedCables, CABLE_ID);

    expect(listDiagnostics(planWithWatts(200), 'orderedCableTooThin')).toContainEqual(
      expect.objectContaining({
        severity: 'error',
        message: expect.stringContaining(`${label} (Fuse box to projector)`),
      }),
    );
  });

  it('shows the kit’s cable when an edit needs a thinner one', () => {
    expect(getById(planWithWatts(10).cables, CABLE_ID)).toMatchObject({
      gaugeMm2: 4,
      gaugeLimit: 'orderedKit',
      fuseA: 3,
    });
  });

  it('warns when a measurement exceeds the kit’s length', () => {
    const plan = buildPlan({ ...project, measuredLengthsM: { 'mains:inlet': 1.5 } });

    expect(listDiagnostics(plan, 'orderedCableTooShort')).toMatchObject([
      { severity: 'warning', runId: 'mains:inlet' },
    ]);
  });

  it('warns when an edit changes only the lugs of a kit’s cable', () => {
    const plan = buildPlan({ ...project, partChoices: { monitor: buildChoice(SKUS.shunt500A) } });

    expect(listDiagnostics(plan, 'orderedCableEndsChanged')).toMatchObject([
      { severity: 'warning', runId: 'main:negative' },
      { severity: 'warning', runId: 'main:return' },
    ]);
  });

  it('does not show a kit’s cable that is too thick for its new terminal', () => {
    const largeProject = orderKit(buildProject({ appliances: [buildAppliance({ watts: 1000 })] }));

    const { cables } = buildPlan({ ...largeProject, appliances: [buildAppliance({ watts: 10 })] });

    expect(getById(cables, CABLE_ID).gaugeMm2).toBe(1.5);
  });

  it('lists the cables that the kit lacks', () => {
    const plan = buildPlan(editAppliance(project, 'toiletFan', { enabled: true }));
    const { label } = getById(plan.cables, 'appliance:toiletFan:positive');

    expect(listDiagnostics(plan, 'cablesNotInKit')).toMatchObject([
      { message: expect.stringContaining(label) },
    ]);
  });
});

describe('paid supporting parts', () => {
  // The wheelbase affects cable lengths and no part.
  const presets = listQuizPresets().filter(({ wheelbase }) => wheelbase === 'medium');

  it('stay in every quiz preset’s plan when the price order is reversed', () => {
    const repricedCatalogue = buildCatalogue(({ unitPricePence }) => ({
      unitPricePence: Math.round(1e8 / unitPricePence),
    }));
    const changedPresets = presets.filter(
      (preset) =>
        listParts(planSystem(payForCart(preset), repricedCatalogue)) !==
        listParts(buildPlan(preset)),
    );

    expect(changedPresets.map(({ id }) => id)).toEqual([]);
  });

  it.each([
    ['budget', 'gas', 'premium'],
    ['budget', 'induction', 'premium'],
    ['premium', 'gas', 'budget'],
  ])('keep a %s %s van’s distribution after a change to %s', (systemTier, cooking, newTier) => {
    const project = payForCart(buildProject({ systemTier, cooking }));

    expect(listParts(buildPlan({ ...project, systemTier: newTier }))).toBe(
      listParts(buildPlan(project)),
    );
  });

  it('keep a fuse box’s fuse that shares its pack with another circuit', () => {
    const appliances = [
      buildStandardAppliance('laptopMains'),
      buildAppliance({ watts: 290, qty: 2, hoursPerDay: 0.1 }),
    ];
    const project = buildProject({ alternatorA: 120, appliances });

    expect(listParts(buildPlan(orderKit(payForCart(project))))).toBe(listParts(buildPlan(project)));
  });

  it('need no addition after an appliance is switched off', () => {
    const presetsWithUnpaidParts = presets.filter((preset) => {
      const project = editAppliance(orderKit(payForCart(preset)), 'waterPump', { enabled: false });
      return buildPlan(project).components.some(({ qty, orderedQty }) => orderedQty < qty);
    });

    expect(presetsWithUnpaidParts.map(({ id }) => id)).toEqual([]);
  });
});
