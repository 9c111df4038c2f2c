import type { DataPort } from '@/lib/generated/api';

import type { SelectedSystem } from '../../components/selectedSystem.types';
import type { Draft } from '../draft';
import type { PartType } from '../parts';
import type { NodeKind, WiringNode } from '../wiring.types';
import { connectAllowToCharge, connectBatteryLeads } from './bms';
import { addDataLead, addLeadComponent, createDataPort } from './dataLeads';

const DATA_LEADS: Record<DataPort | 'usb', { marking: string; partType: PartType<'accessory'> }> = {
  veDirect: { marking: 'VE.Direct', partType: 'veDirectCable' },
  veBus: { marking: 'VE.Bus', partType: 'rj45Cable' },
  veCan: { marking: 'VE.Can', partType: 'rj45Cable' },
  usb: { marking: 'USB', partType: 'veDirectUsbCable' },
};

function listDataPorts(system: SelectedSystem): Partial<Record<NodeKind, DataPort | null>> {
  return {
    shunt: system.monitoring.shunt?.specifications.dataPort,
    bms: system.bms?.specifications.dataPort,
    inverter: system.inverter?.specifications.dataPort,
    solarController: system.solar?.controller.specifications.dataPort,
    dcdcCharger: system.dcdcCharger.specifications.dataPort,
    mainsCharger: system.mainsCharger?.specifications.dataPort,
  };
}

/** Connects every device that has a data port, and returns those devices. */
function connectGxDevice(draft: Draft, gxDevice: WiringNode): WiringNode[] {
  const dataPorts = listDataPorts(draft.system);
  const devices: WiringNode[] = [];
  let freeVeDirectCount =
    draft.system.monitoring.gxController?.specifications.veDirectPortCount ?? 0;
  for (const device of draft.nodes) {
    const dataPort = dataPorts[device.kind];
    if (!dataPort) continue;
    if (dataPort === 'veDirect') freeVeDirectCount -= 1;
    const lead = DATA_LEADS[dataPort === 'veDirect' && freeVeDirectCount < 0 ? 'usb' : dataPort];
    addDataLead(draft, {
      id: `data:${device.id}`,
      from: createDataPort(gxDevice, device.id, lead.marking),
      to: createDataPort(device, 'data', DATA_LEADS[dataPort].marking),
      lengthM: addLeadComponent(draft, lead.partType, {
        title: 'Data lead',
        reason: 'Connects one device to the Cerbo GX, so that it appears on your touchscreen.',
      }),
    });
    devices.push(device);
  }
  return devices;
}

function isCharger({ kind }: WiringNode, system: SelectedSystem): boolean {
  if (kind === 'inverter') return system.inverter?.category === 'inverterCharger';
  return kind === 'solarController' || kind === 'dcdcCharger' || kind === 'mainsCharger';
}

/** Adds the data leads and allow-to-charge wires between the devices that `draft` already has. */
export function addControlWiring(draft: Draft): void {
  const gxDevice = draft.nodes.find(({ kind }) => kind === 'gxDevice');
  const connectedDevices = gxDevice ? connectGxDevice(draft, gxDevice) : [];
  const bms = draft.nodes.find(({ kind }) => kind === 'bms');
  if (!bms) return;

  connectBatteryLeads(
    draft,
    bms,
    draft.nodes.filter(({ kind }) => kind === 'battery'),
  );
  for (const charger of draft.nodes.filter((node) => isCharger(node, draft.system))) {
    // A GX controller reads a stand-alone mains charger, but is not relied on to stop it.
    const isControlledByGx = connectedDevices.includes(charger) && charger.kind !== 'mainsCharger';
    if (!isControlledByGx) connectAllowToCharge(draft, bms, charger);
  }
}
