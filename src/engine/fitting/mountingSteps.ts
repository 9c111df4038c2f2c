import { describeQuantity } from '../components/reasonText';
import type { SelectedSystem, SolarSystem } from '../components/selectedSystem.types';
import { formatCount, formatLength, formatList } from '../format';
import type { Plan } from '../plan.types';
import { formatDefiniteName } from '../wiring/cableText';
import { UNFUSED_LEAD_LENGTH_M } from '../wiring/standards';
import type { NodeKind, WiringNode } from '../wiring/wiring.types';
import { listBusbarNotes } from './busbarNotes';
import { createStep } from './createStep';
import type { FittingStep } from './fitting.types';

const LEAD_LENGTH = formatLength(UNFUSED_LEAD_LENGTH_M);

function listNodes({ nodes }: Plan, ...kinds: NodeKind[]): WiringNode[] {
  return nodes.filter(({ kind }) => kinds.includes(kind));
}

function formatNames(nodes: readonly WiringNode[]): string {
  return formatList(nodes.map(({ name }) => formatDefiniteName(name)));
}

function createBatteryStep({ bank: { item, count } }: SelectedSystem): FittingStep {
  const { selfHeating, minChargeTemperatureC } = item.specifications;
  return createStep({
    id: 'mount:batteries',
    phaseId: 'mounting',
    title: count > 1 ? 'Secure the batteries' : 'Secure the battery',
    summary: describeQuantity(item, count),
    instructions: [
      ...(count > 1
        ? [
            'Charge each battery fully on its own first, as its manual describes. Batteries at different voltages push a large current into each other when joined.',
          ]
        : []),
      selfHeating
        ? 'Choose a dry spot inside the van, away from gas bottles.'
        : `Choose a dry spot in the heated living space, away from gas bottles. This battery must not be charged below ${minChargeTemperatureC} °C.`,
      'Strap or bolt each battery to the van’s structure, so that it cannot move in a crash.',
      'Leave the covers on the terminals.',
    ],
    facts: [item.sku, count],
  });
}

function createDistributionStep(plan: Plan): FittingStep {
  const nodes = listNodes(plan, 'isolator', 'shunt', 'bms', 'bankBusbar', 'busbar', 'fuseBox');
  const holders = listNodes(plan, 'fuseHolder');

  return createStep({
    id: 'mount:distribution',
    phaseId: 'mounting',
    title: 'Mount the busbars, isolator and fuse holders',
    summary: `With ${formatCount(holders.length, 'separate fuse holder')}`,
    instructions: [
      `Lay out ${formatNames(nodes)} beside the battery. The isolator must be easy to reach.`,
      plan.system.bms && 'Bolt the BMS to the left end of the Lynx Distributor, on both poles.',
      ...listBusbarNotes(plan),
      `Fix each fuse holder within ${LEAD_LENGTH} of the battery or busbar that feeds it. One goes beside the starter battery.`,
      'Turn the isolator off, and leave every holder empty.',
    ].filter((instruction) => typeof instruction === 'string'),
    facts: [...nodes, ...holders].map(({ sku }) => sku),
  });
}

function createEquipmentStep(plan: Plan): FittingStep {
  const nodes = listNodes(
    plan,
    'inverter',
    'dcdcCharger',
    'solarController',
    'pvIsolator',
    'mainsCharger',
    'gxDevice',
  );
  const displays = listNodes(plan, 'display');
  return createStep({
    id: 'mount:equipment',
    phaseId: 'mounting',
    title: plan.system.inverter ? 'Mount the inverter and chargers' : 'Mount the chargers',
    summary: formatCount(nodes.length + displays.length, 'device'),
    instructions: [
      `Fix ${formatNames(nodes)} close to the busbars, on a surface that cannot burn.`,
      'Leave the cooling space that each manual asks for, and mount nothing directly above a battery.',
      ...displays.map(
        ({ name }) =>
          `Put ${formatDefiniteName(name)} where you can read it, within reach of its lead.`,
      ),
      'Set every device’s own switch to off.',
    ],
    facts: [...nodes, ...displays].map(({ sku }) => sku),
  });
}

function createPanelStep({ panel, panelCount }: SolarSystem): FittingStep {
  return createStep({
    id: 'mount:panels',
    phaseId: 'mounting',
    title: panelCount > 1 ? 'Fix the solar panels to the roof' : 'Fix the solar panel to the roof',
    summary: describeQuantity(panel, panelCount),
    instructions: [
      'Lay each panel out clear of shade from fans and roof bars, and check that its leads reach the next connector in the diagram.',
      'Fix the mounts as their maker describes, and seal every hole.',
      'Fit the roof gland with its openings facing the back of the van.',
      'Cover each panel with cardboard. A panel is live whenever light falls on it.',
    ],
    facts: [panel.sku, panelCount],
  });
}

function createMainsStep(plan: Plan): FittingStep {
  const nodes = listNodes(plan, 'consumerUnit', 'sockets');
  return createStep({
    id: 'mount:mains',
    phaseId: 'mounting',
    title: 'Mount the 230 V parts',
    summary: 'Inlet, consumer unit and sockets',
    instructions: [
      'Cut the hookup inlet into the side of the van, close to the hookup consumer unit. Paint the cut edge and seal it.',
      `Fix ${formatNames(nodes)} in dry places that you can reach, away from the sink and shower.`,
      'Switch every RCD and breaker off.',
    ],
    needsElectrician: true,
    facts: nodes.map(({ sku }) => sku),
  });
}

export function listMountingSteps(plan: Plan): FittingStep[] {
  const { solar } = plan.system;
  return [
    createBatteryStep(plan.system),
    createDistributionStep(plan),
    createEquipmentStep(plan),
    ...(solar ? [createPanelStep(solar)] : []),
    createMainsStep(plan),
  ];
}
