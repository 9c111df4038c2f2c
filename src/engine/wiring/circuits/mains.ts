import type { Inverter } from '../../components/selectedSystem.types';
import { addCable, createFixedRoute, READY_MADE_SIZE } from '../cables';
import { createSize } from '../cableSize';
import { describeRoute } from '../cableText';
import type { Draft } from '../draft';
import { CLAMP, createPort, createTerminal, PLUG, type Connector, type Port } from '../ports';
import { addRun } from '../runs';
import {
  ATTACHED_LEAD_LENGTH_M,
  DERATING,
  MAINS_CIRCUITS,
  MAINS_VOLTAGE_V,
  type MainsCircuit,
} from '../standards';
import type { WiringNode } from '../wiring.types';
import { addConsumerUnit, addHookupInlet, addSockets } from './mainsParts';

const { full: FULL_CIRCUIT, light: LIGHT_CIRCUIT } = MAINS_CIRCUITS;

interface FlexDescription {
  id: string;
  from: Port;
  to: Port;
  circuit: MainsCircuit;
  remotePoint?: 'hookupInlet' | 'sockets';
}

function createMainsPort(
  node: WiringNode,
  id: string,
  marking: string,
  connector: Connector = CLAMP,
): Port {
  return createPort(node, createTerminal(id, marking, 'mains'), connector);
}

/** Adds a three-core flex, designed for the full current of its breaker. */
function addFlex(draft: Draft, { id, from, to, circuit, remotePoint }: FlexDescription): void {
  const { breakerA, gaugeMm2 } = circuit;
  const name = describeRoute({ fromName: from.node.name, toName: to.node.name });
  const span = remotePoint === 'sockets' ? 'van' : 'equipment';
  addCable(draft, {
    id,
    conductorType: 'mains',
    from,
    to,
    route: addRun(draft, { id, name, circuitId: 'mains', span, remotePoint }),
    size: createSize({ gaugeMm2, conductorCount: 1 }, 'mainsRating'),
    load: {
      currentA: breakerA,
      dropCurrentA: breakerA,
      voltageV: MAINS_VOLTAGE_V,
      derating: DERATING.none,
    },
    protection: { id: null, ratingA: breakerA },
  });
}

function connectSockets(
  draft: Draft,
  unit: WiringNode,
  sockets: WiringNode,
  circuit: MainsCircuit,
): void {
  addFlex(draft, {
    id: `mains:${sockets.id}`,
    from: createMainsPort(unit, sockets.id, `${circuit.breakerA} A out`),
    to: createMainsPort(sockets, 'in', 'In'),
    circuit,
    remotePoint: sockets.id === 'chargerSocket' ? undefined : 'sockets',
  });
}

/** Connects the inverter's output to its own consumer unit, and returns that unit. */
function addInverterUnit(
  draft: Draft,
  node: WiringNode,
  item: Inverter,
  circuit: MainsCircuit,
): WiringNode {
  const unit = addConsumerUnit(draft, 'inverterUnit', [circuit]);
  const from = createMainsPort(
    node,
    'acOut',
    'AC out',
    item.specifications.hasBuiltInSocket ? PLUG : CLAMP,
  );
  addFlex(draft, {
    id: 'mains:inverterOutput',
    from,
    to: createMainsPort(unit, 'in', 'In'),
    circuit,
  });
  return unit;
}

/** An inverter/charger passes the hookup through to the one set of sockets. */
function connectInverterCharger(
  draft: Draft,
  node: WiringNode,
  item: Inverter,
  hookupUnit: WiringNode,
): void {
  addFlex(draft, {
    id: 'mains:inverterInput',
    from: createMainsPort(hookupUnit, 'inverter', `${FULL_CIRCUIT.breakerA} A out`),
    to: createMainsPort(node, 'acIn', 'AC in'),
    circuit: FULL_CIRCUIT,
  });
  const unit = addInverterUnit(draft, node, item, FULL_CIRCUIT);
  connectSockets(
    draft,
    unit,
    addSockets(draft, 'sockets', '230 V sockets', 'Hookup or battery'),
    FULL_CIRCUIT,
  );
}

function connectPlainInverter(draft: Draft, node: WiringNode, item: Inverter): void {
  const outputA = item.specifications.continuousPowerW / MAINS_VOLTAGE_V;
  const circuit = outputA > LIGHT_CIRCUIT.breakerA ? FULL_CIRCUIT : LIGHT_CIRCUIT;
  const unit = addInverterUnit(draft, node, item, circuit);
  connectSockets(
    draft,
    unit,
    addSockets(draft, 'inverterSockets', 'Inverter sockets', 'Battery only'),
    circuit,
  );
}

function connectMainsCharger(draft: Draft, charger: WiringNode, hookupUnit: WiringNode): void {
  const socket = addSockets(draft, 'chargerSocket', 'Charger socket', 'Hookup only');
  connectSockets(draft, hookupUnit, socket, LIGHT_CIRCUIT);
  addCable(draft, {
    id: 'mains:charger',
    conductorType: 'mains',
    from: createMainsPort(socket, 'out', 'Socket', PLUG),
    to: createMainsPort(charger, 'acIn', 'AC in', PLUG),
    route: createFixedRoute('mains', ATTACHED_LEAD_LENGTH_M),
    size: READY_MADE_SIZE,
    protection: { id: null, ratingA: LIGHT_CIRCUIT.breakerA },
    supplied: true,
  });
}

/** Adds the 230 V side, and returns the hookup's consumer unit. */
export function addMainsWiring(
  draft: Draft,
  inverter?: WiringNode,
  mainsCharger?: WiringNode,
): WiringNode {
  const inlet = addHookupInlet(draft);
  const hookupUnit = addConsumerUnit(
    draft,
    'hookupUnit',
    mainsCharger ? [FULL_CIRCUIT, LIGHT_CIRCUIT] : [FULL_CIRCUIT],
  );
  addFlex(draft, {
    id: 'mains:inlet',
    from: createMainsPort(inlet, 'out', 'Out'),
    to: createMainsPort(hookupUnit, 'in', 'In'),
    circuit: FULL_CIRCUIT,
    remotePoint: 'hookupInlet',
  });

  const item = draft.system.inverter;
  if (inverter && item?.category === 'inverterCharger') {
    connectInverterCharger(draft, inverter, item, hookupUnit);
  } else {
    connectSockets(
      draft,
      hookupUnit,
      addSockets(draft, 'sockets', 'Hookup sockets', 'Hookup only'),
      FULL_CIRCUIT,
    );
    if (inverter && item) connectPlainInverter(draft, inverter, item);
  }
  if (mainsCharger) connectMainsCharger(draft, mainsCharger, hookupUnit);
  return hookupUnit;
}
