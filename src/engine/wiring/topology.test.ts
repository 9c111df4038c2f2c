import { buildAppliance, buildKettle, buildStandardAppliance } from '../testing/buildProject';
import { buildChoice, buildPlan } from '../testing/planHelpers';
import { getById } from './testing/wiringFixtures';

const SUPERPACK_NG_200 = 'BAT512120740';
const LITHIUM_NG_300 = 'BAT512130620';

const listRoutes = (cables) => cables.map(({ fromNode, toNode }) => `${fromNode} > ${toNode}`);
const filterCables = ({ cables }, idPrefix) => cables.filter(({ id }) => id.startsWith(idPrefix));
const listParts = ({ components }, role) =>
  components.filter((component) => component.role === role).map(({ sku, qty }) => [sku, qty]);
const buildAppliances = (count, watts) =>
  Array.from({ length: count }, (_, index) =>
    buildAppliance({ id: `load${index}`, watts, hoursPerDay: 0.1 }),
  );

describe('the battery circuit', () => {
  it('bolts a 200 Ah battery’s fuse to its terminal', () => {
    const plan = buildPlan({ partChoices: { battery: buildChoice(SUPERPACK_NG_200) } });

    expect(getById(plan.fuses, 'fuse:main')).toMatchObject({ family: 'mrbf', nodeId: 'battery1' });
    expect(listRoutes(filterCables(plan, 'main:'))).toEqual([
      'battery1 > isolator',
      'isolator > positiveBusbar',
      'battery1 > shunt',
      'shunt > negativeBusbar',
    ]);
  });

  it('gives a 300 Ah battery a Class T fuse', () => {
    const { fuses } = buildPlan({ partChoices: { battery: buildChoice(LITHIUM_NG_300) } });

    expect(getById(fuses, 'fuse:main')).toMatchObject({ family: 'classT', nodeId: 'holder:main' });
  });

  it('gives parallel batteries equal cables and an equal share of the main current', () => {
    const plan = buildPlan({
      partChoices: { battery: buildChoice(SUPERPACK_NG_200, 3) },
      measuredLengthsM: { batteryLinks: 0.8 },
    });

    expect(filterCables(plan, 'battery')).toMatchObject(
      Array(6).fill({ lengthM: 0.8, currentA: plan.system.mainCurrentA / 3 }),
    );
  });

  it('puts a BMS in both poles directly before the distributor', () => {
    const plan = buildPlan({ systemTier: 'topspec', monitorTier: 'compact' });

    expect(listRoutes([...plan.cables, ...plan.joints])).toEqual(
      expect.arrayContaining([
        'isolator > bms',
        'shunt > bms',
        'bms > positiveBusbar',
        'bms > negativeBusbar',
      ]),
    );
  });

  it('reports one error for a main current that no fuse carries', () => {
    const { diagnostics } = buildPlan({
      cooking: 'induction',
      appliances: buildAppliances(10, 300),
    });

    expect(diagnostics.filter(({ code }) => code === 'noValidGauge')).toMatchObject([
      { runId: 'main:positive' },
    ]);
  });
});

describe('distribution', () => {
  it('links a second bar to a budget busbar that needs seven studs', () => {
    const plan = buildPlan({ systemTier: 'budget', monitorTier: 'shunt', alternatorA: 120 });

    expect(listParts(plan, 'busbar')).toEqual([
      ['VBB115060020', 3],
      ['VL-BUSBAR-LINK', 1],
    ]);
  });

  it('uses one Lynx Distributor for a premium weekender', () => {
    expect(listParts(buildPlan({ monitorTier: 'touchscreen' }), 'distributor')).toEqual([
      ['LYN060102010', 1],
    ]);
  });

  it('gives the Orion XS’s 70 A fuse its own holder beside a Lynx Distributor', () => {
    expect(getById(buildPlan().fuses, 'fuse:dcdcCharger')).toMatchObject({
      family: 'midi',
      ratingA: 70,
      nodeId: 'holder:dcdcCharger',
    });
  });

  it.each([
    [0, 5, 0],
    [12, 5, 1],
    [13, 5, 2],
    [4, 256, 1],
    [5, 256, 2],
  ])('puts %d circuits of %d W in %d fuse boxes', (count, watts, boxCount) => {
    const { nodes } = buildPlan({
      monitorTier: 'shunt',
      appliances: buildAppliances(count, watts),
    });

    expect(nodes.filter(({ kind }) => kind === 'fuseBox')).toHaveLength(boxCount);
  });

  it('feeds a fuse box with the sum of its circuits', () => {
    const { cables } = buildPlan({ monitorTier: 'shunt', appliances: buildAppliances(3, 128) });

    expect(getById(cables, 'fuseBox1:positive')).toMatchObject({ currentA: 30, fuseA: 40 });
  });

  it('gives an appliance with a fuse above 30 A a busbar branch', () => {
    const plan = buildPlan({ appliances: buildAppliances(1, 400) });

    expect(listRoutes(filterCables(plan, 'appliance'))).toEqual([
      'positiveBusbar > appliance:load0',
      'negativeBusbar > appliance:load0',
    ]);
  });

  it.each([
    ['dieselHeater', [20, 20]],
    ['ledCeilingLights', [5]],
  ])('keeps the maker’s fuse rating for two of %s', (id, expectedRatingsA) => {
    const { fuses } = buildPlan({ appliances: [buildStandardAppliance(id, { qty: 2 })] });

    expect(
      fuses.filter(({ circuitId }) => circuitId === 'loads').map(({ ratingA }) => ratingA),
    ).toEqual(expectedRatingsA);
  });

  it.each([
    ['premium', 'dcdcCharger'],
    ['budget', 'negativeBusbar'],
  ])('ends the starter negative of a %s Orion-Tr at %s', (systemTier, toNode) => {
    expect(
      getById(buildPlan({ systemTier, alternatorA: 120 }).cables, 'starter:negative').toNode,
    ).toBe(toNode);
  });
});

describe('the 230 V side', () => {
  it('passes the hookup through an inverter/charger, with an RCD on each side', () => {
    expect(listRoutes(filterCables(buildPlan({ usage: 'offgrid' }), 'mains:'))).toEqual([
      'hookupInlet > hookupUnit',
      'hookupUnit > inverter',
      'inverter > inverterUnit',
      'inverterUnit > sockets',
    ]);
  });

  it('never joins a plain inverter’s sockets to the hookup', () => {
    expect(
      listRoutes(filterCables(buildPlan({ usage: 'offgrid', systemTier: 'budget' }), 'mains:')),
    ).toEqual([
      'hookupInlet > hookupUnit',
      'hookupUnit > sockets',
      'inverter > inverterUnit',
      'inverterUnit > inverterSockets',
      'hookupUnit > chargerSocket',
      'chargerSocket > mainsCharger',
    ]);
  });

  it('bonds the hookup’s earth to the chassis in 6 mm²', () => {
    expect(getById(buildPlan().cables, 'bond:mains')).toMatchObject({
      gaugeMm2: 6,
      colour: 'greenYellow',
      toNode: 'chassis',
    });
  });

  it('bonds an inverter’s case in half of its DC cross-section', () => {
    const { cables } = buildPlan({ cooking: 'induction' });

    expect([getById(cables, 'inverter:positive'), getById(cables, 'bond:inverter')]).toMatchObject([
      { gaugeMm2: 70, conductorCount: 2 },
      { gaugeMm2: 70, conductorCount: 1 },
    ]);
  });

  it('warns when hookup-only appliances exceed 16 A', () => {
    const { diagnostics } = buildPlan({
      appliances: [buildKettle({ watts: 3700, hookupOnly: true })],
    });

    expect(diagnostics).toContainEqual(
      expect.objectContaining({ code: 'hookupOverload', severity: 'warning' }),
    );
  });
});

describe('control wiring', () => {
  it.each([
    [
      'no Cerbo GX',
      { monitorTier: 'shunt', usage: 'offgrid' },
      ['inverter', 'dcdcCharger', 'solarController'],
    ],
    ['a Cerbo GX that controls all', { monitorTier: 'touchscreen', usage: 'offgrid' }, []],
    [
      'chargers with no data port',
      { monitorTier: 'touchscreen', alternatorA: 120 },
      ['dcdcCharger', 'mainsCharger'],
    ],
  ])('adds the allow-to-charge wires for %s', (_, overrides, expectedNodes) => {
    const plan = buildPlan({ systemTier: 'topspec', ...overrides });

    expect(filterCables(plan, 'allowToCharge').map(({ toNode }) => toNode)).toEqual(expectedNodes);
  });

  it('connects a fourth VE.Direct device by USB', () => {
    const { nodes } = buildPlan({
      systemTier: 'budget',
      monitorTier: 'touchscreen',
      usage: 'offgrid',
    });
    const dataTerminals = getById(nodes, 'gxDevice').terminals.filter(
      ({ polarity }) => polarity === 'data',
    );

    expect(dataTerminals.map(({ marking }) => marking)).toEqual([
      'HDMI',
      'VE.Direct',
      'VE.Direct',
      'VE.Direct',
      'USB',
    ]);
  });
});
