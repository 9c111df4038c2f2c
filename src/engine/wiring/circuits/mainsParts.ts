import { formatList } from '../../format';
import { addNode, type Draft } from '../draft';
import { addComponent, selectPartOfType, type PartType } from '../parts';
import { MAINS_CIRCUITS, MAINS_VOLTAGE_V, type MainsCircuit } from '../standards';
import type { WiringNode } from '../wiring.types';

const CONSUMER_UNITS = {
  hookupUnit: {
    name: 'Hookup consumer unit',
    reason:
      'Its RCD cuts the campsite supply if current leaks through a person, and its breakers stop an overload.',
    protects: 'you from electric shock on hookup, and the hookup cables from overload',
  },
  inverterUnit: {
    name: 'Inverter consumer unit',
    reason:
      'The hookup’s RCD cannot see power that the inverter makes, so the inverter’s sockets need their own.',
    protects: 'you from electric shock at the inverter’s sockets',
  },
};

const SOCKET_REASONS = {
  sockets: 'Somewhere to plug in your 230 V appliances.',
  inverterSockets: 'The inverter has its own sockets, which are never joined to the hookup.',
  chargerSocket: 'The mains charger plugs into its own socket beside it.',
};

function addMainsPart(
  draft: Draft,
  partType: PartType<'mainsPart'>,
  title: string,
  reason: string,
): string {
  const item = selectPartOfType(draft, 'mainsPart', partType);
  addComponent(draft, { role: 'mainsPart', item, qty: 1, title, reason });
  return item.sku;
}

export function addHookupInlet(draft: Draft): WiringNode {
  const name = 'Hookup inlet';
  const sku = addMainsPart(
    draft,
    'hookupInlet',
    name,
    'The weatherproof connector on the side of the van for a campsite’s 230 V supply.',
  );
  addMainsPart(draft, 'hookupLead', 'Hookup lead', 'Reaches from the campsite’s post to your van.');
  const detail = `${MAINS_VOLTAGE_V} V, ${MAINS_CIRCUITS.full.breakerA} A`;
  return addNode(draft, { id: 'hookupInlet', kind: 'hookupInlet', name, detail, sku });
}

export function addSockets(
  draft: Draft,
  id: keyof typeof SOCKET_REASONS,
  name: string,
  detail: string,
): WiringNode {
  const sku = addMainsPart(draft, 'socket', '230 V socket', SOCKET_REASONS[id]);
  return addNode(draft, { id, kind: 'sockets', name, detail, sku });
}

/** Adds a unit with an RCD and one double-pole breaker for each of `circuits`. */
export function addConsumerUnit(
  draft: Draft,
  id: keyof typeof CONSUMER_UNITS,
  circuits: readonly MainsCircuit[],
): WiringNode {
  const { name, reason, protects } = CONSUMER_UNITS[id];
  const item = selectPartOfType(draft, 'mainsPart', 'consumerUnit', ({ specifications }) =>
    circuits.every(({ breakerA }) => specifications.breakerRatingsA?.includes(breakerA)),
  );
  const rcd = `${item.specifications.rcdTripCurrentMa} mA RCD`;
  const breakers = formatList(circuits.map(({ breakerA }) => `${breakerA} A`));
  addComponent(draft, {
    role: 'consumerUnit',
    item,
    qty: 1,
    title: 'Consumer unit',
    headline: rcd,
    reason,
    calculation: [
      { label: 'Shock protection', value: `${rcd}, type A, double-pole` },
      { label: 'Double-pole breakers', value: breakers },
    ],
    protects: [protects],
  });
  const detail = `${rcd}, ${circuits.length > 1 ? 'breakers' : 'breaker'}`;
  return addNode(draft, { id, kind: 'consumerUnit', name, detail, sku: item.sku });
}
