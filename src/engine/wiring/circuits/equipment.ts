import type { ItemOf } from '../../catalogue/catalogue';
import type { Inverter } from '../../components/selectedSystem.types';
import { formatNumber } from '../../format';
import { createBranch, type Branch } from '../branches';
import { addNode, type Draft } from '../draft';
import {
  createPort,
  createPortPair,
  createTerminal,
  getConnector,
  type Connector,
  type PortPair,
} from '../ports';
import type { WiringNode } from '../wiring.types';

function createMarkedPorts(
  node: WiringNode,
  connector: Connector,
  positiveMarking: string,
  negativeMarking: string,
): PortPair {
  return {
    positive: createPort(node, createTerminal('positive', positiveMarking, 'positive'), connector),
    negative: createPort(node, createTerminal('negative', negativeMarking, 'negative'), connector),
  };
}

export function addInverter(draft: Draft, { sku, category, specifications }: Inverter): Branch {
  const name = category === 'inverterCharger' ? 'Inverter/charger' : 'Inverter';
  const detail = `${formatNumber(specifications.continuousPowerW)} W`;
  const node = addNode(draft, { id: 'inverter', kind: 'inverter', name, detail, sku });
  const connector = getConnector(specifications);
  return createBranch(draft, {
    ports: createPortPair(node, connector),
    circuitId: 'inverter',
    span: 'equipment',
    sourceName: 'Busbars',
    fuseRequirement: {
      // Another brand's unit can charge at a higher current than it draws.
      currentA: Math.max(specifications.designCurrentA, specifications.chargerCurrentA),
      minRatingA: specifications.designFuseA,
    },
    makerCables: specifications.manualCable,
    // A screw clamp takes one conductor.
    allowsPair: connector.kind === 'stud',
  });
}

export function addDcdcCharger(
  draft: Draft,
  { sku, specifications }: ItemOf<'dcdcCharger'>,
): Branch {
  const { outputCurrentA, designFuseA, manualFuseMaxA, manualCable, isolated } = specifications;
  const node = addNode(draft, {
    id: 'dcdcCharger',
    kind: 'dcdcCharger',
    name: 'DC-DC charger',
    detail: `${outputCurrentA} A`,
    sku,
  });
  return createBranch(draft, {
    ports: createMarkedPorts(
      node,
      getConnector(specifications),
      'OUT +',
      isolated ? 'OUT −' : 'GND −',
    ),
    circuitId: 'alternator',
    span: 'equipment',
    sourceName: 'Busbars',
    fuseRequirement: {
      currentA: outputCurrentA,
      minRatingA: designFuseA,
      maxRatingA: manualFuseMaxA,
    },
    makerCables: manualCable,
  });
}

export function addSolarController(
  draft: Draft,
  { sku, specifications }: ItemOf<'solarController'>,
): Branch {
  const { chargeCurrentA, maxPvVoltageV, designFuseA, manualFuseMaxA } = specifications;
  const detail = `MPPT ${maxPvVoltageV}/${chargeCurrentA}`;
  const node = addNode(draft, {
    id: 'solarController',
    kind: 'solarController',
    name: 'Solar controller',
    detail,
    sku,
  });
  return createBranch(draft, {
    ports: createMarkedPorts(node, getConnector(specifications), 'BATT +', 'BATT −'),
    circuitId: 'solar',
    span: 'equipment',
    sourceName: 'Busbars',
    fuseRequirement: {
      currentA: chargeCurrentA,
      minRatingA: designFuseA,
      maxRatingA: manualFuseMaxA,
    },
  });
}

export function addMainsCharger(
  draft: Draft,
  { sku, specifications }: ItemOf<'mainsCharger'>,
): Branch {
  const { chargeCurrentA, designFuseA, designCable } = specifications;
  const node = addNode(draft, {
    id: 'mainsCharger',
    kind: 'mainsCharger',
    name: 'Mains charger',
    detail: `${chargeCurrentA} A`,
    sku,
  });
  return createBranch(draft, {
    ports: createPortPair(node, getConnector(specifications)),
    circuitId: 'mainsCharger',
    span: 'equipment',
    sourceName: 'Busbars',
    fuseRequirement: { currentA: chargeCurrentA, minRatingA: designFuseA },
    makerCables: [designCable],
  });
}
