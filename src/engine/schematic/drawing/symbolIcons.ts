import type { NodeKind, WiringNode } from '../../wiring/wiring.types';
import type { SchematicIcon } from './iconPaths';

const ICONS_BY_KIND: Partial<Record<NodeKind, SchematicIcon>> = {
  battery: 'battery',
  isolator: 'power',
  shunt: 'gauge',
  bms: 'shield',
  inverter: 'bolt',
  starterBattery: 'vehicle',
  dcdcCharger: 'converter',
  pvCombiner: 'branch',
  pvIsolator: 'power',
  solarController: 'sun',
  mainsCharger: 'plug',
  hookupInlet: 'inlet',
  consumerUnit: 'breaker',
  sockets: 'socket',
  fuseBox: 'grid',
  gxDevice: 'chip',
  display: 'display',
};

const APPLIANCE_IDS_BY_ICON: [SchematicIcon, string[]][] = [
  [
    'snowflake',
    ['compressorFridge', 'fridgeFreezer', 'compressorCoolBox', 'thermoelectricCoolBox'],
  ],
  ['light', ['ledCeilingLights', 'ledStrip', 'readingLights']],
  ['drop', ['waterPump', 'tankHeater', 'waterHeater12V']],
  ['fan', ['roofFan', 'toiletFan']],
  ['flame', ['dieselHeater', 'gasCombiHeater', 'electricBlanket']],
  ['shield', ['gasAlarm']],
  ['phone', ['phoneCharging', 'tabletCharging']],
  ['laptop', ['laptopUsbC']],
  ['wifi', ['mobileRouter', 'starlinkMini']],
  ['display', ['television12V']],
];

export function getSymbolIcon({ kind, applianceId }: WiringNode): SchematicIcon {
  const entry = APPLIANCE_IDS_BY_ICON.find(([, ids]) => applianceId && ids.includes(applianceId));
  return entry?.[0] ?? ICONS_BY_KIND[kind] ?? 'plug';
}
