import type { ItemOf } from '../../catalogue/catalogue';
import { addJoint } from '../cables';
import { addNode, type Draft } from '../draft';
import { addComponent, selectPartOfType } from '../parts';
import { CLAMP, createPortPair, getConnector, POLES, type PortPair } from '../ports';
import type { WiringNode } from '../wiring.types';
import { addDataLead, addLeadComponent, createDataPort } from './dataLeads';

/** Each of the two BMS leads that are attached to a battery. */
const BATTERY_LEAD_LENGTH_M = 0.5;

/** Bolts the BMS to the busbars' `mainPorts`, and returns its battery side. */
export function addBms(draft: Draft, bms: ItemOf<'bms'>, mainPorts: PortPair): PortPair {
  const detail = `Lynx Smart, ${bms.specifications.continuousCurrentA} A`;
  const node = addNode(draft, { id: 'bms', kind: 'bms', name: 'BMS', detail, sku: bms.sku });
  const connector = getConnector(bms.specifications);
  const systemSide = createPortPair(node, connector, { id: 'system', marking: 'SYS' });
  for (const pole of POLES) addJoint(draft, `bms:${pole}`, systemSide[pole], mainPorts[pole]);
  return createPortPair(node, connector, { id: 'battery', marking: 'BATT' });
}

/** Chains the batteries' BMS leads in a loop that starts and ends at the BMS. */
export function connectBatteryLeads(
  draft: Draft,
  bms: WiringNode,
  batteries: readonly WiringNode[],
): void {
  const extensionM = addLeadComponent(draft, 'bmsExtensionPair', {
    title: 'BMS extension leads',
    reason: 'Carry each battery’s cell voltages and temperature to the BMS.',
  });
  let from = createDataPort(bms, 'batteryLeadOut', 'BMS 1');
  for (const battery of batteries) {
    const lengthM = from.node === bms ? extensionM : BATTERY_LEAD_LENGTH_M;
    const to = createDataPort(battery, 'bmsIn', 'BMS 1');
    addDataLead(draft, { id: `data:${battery.id}`, from, to, lengthM });
    from = createDataPort(battery, 'bmsOut', 'BMS 2');
  }
  const to = createDataPort(bms, 'batteryLeadIn', 'BMS 2');
  addDataLead(draft, { id: 'data:batteryReturn', from, to, lengthM: extensionM });
}

export function connectAllowToCharge(draft: Draft, bms: WiringNode, charger: WiringNode): void {
  const protects = ['the batteries from being charged when they are full or too cold'];
  const lengthM = addLeadComponent(draft, 'signalLead', {
    title: 'Allow-to-charge lead',
    reason: 'Lets the BMS stop a charger when the batteries are full or too cold.',
    protects,
  });
  const needsRelay =
    charger.kind === 'mainsCharger' && !draft.system.mainsCharger?.specifications.hasRemoteTerminal;
  if (needsRelay) {
    addComponent(draft, {
      role: 'accessory',
      item: selectPartOfType(draft, 'accessory', 'chargerRelay'),
      qty: 1,
      title: 'Charger cut-off relay',
      reason:
        'Your mains charger has no remote input, so the BMS stops it by switching its plug off.',
      protects: [...protects],
    });
  }
  addDataLead(draft, {
    id: `allowToCharge:${charger.id}`,
    from: createDataPort(bms, `allowToCharge:${charger.id}`, 'ATC', CLAMP),
    to: createDataPort(charger, 'remote', needsRelay ? 'Relay' : 'Remote', CLAMP),
    lengthM,
  });
}
