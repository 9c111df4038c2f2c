import type { CatalogueItem } from '@/lib/generated/api';

/** Keyed by category, or by a subtype in the item's specifications. */
const TYPE_LABELS = {
  bms: 'Battery management',
  inverter: 'Inverter',
  inverterCharger: 'Inverter and charger',
  solarController: 'Solar controller',
  mc4Pair: 'Solar connectors',
  mc4Splitter: 'Solar splitters',
  panelMount: 'Panel brackets',
  roofGland: 'Roof cable entry',
  pvIsolator: 'Solar isolator',
  dcdcCharger: 'DC-DC charger',
  mainsCharger: 'Mains charger',
  shunt: 'Battery monitor',
  shuntWithDisplay: 'Battery monitor',
  controller: 'Screen controller',
  touchscreen: 'Touchscreen',
  distributor: 'Busbars',
  busbar: 'Busbar',
  batterySwitch: 'Battery isolator',
  consumerUnit: 'Consumer unit',
  socket: 'Mains socket',
  hookupInlet: 'Hookup inlet',
  hookupLead: 'Hookup lead',
  mainsCord: 'Mains lead',
  temperatureSensor: 'Battery sensor',
  programmingInterface: 'Set-up adapter',
  bluetoothDongle: 'Bluetooth adapter',
  veDirectUsbCable: 'Data lead',
  veDirectCable: 'Data lead',
  rj45Cable: 'Data lead',
  bmsExtensionPair: 'Data leads',
  signalLead: 'Signal lead',
  prechargeResistor: 'Pre-charge lead',
  chargerRelay: 'Charger relay',
  batteryProtect: 'Battery cut-off',
  busbarLink: 'Busbar link',
  cable: 'Cable',
  termination: 'Cable end',
  heatShrink: 'Heat-shrink',
  kitService: 'Wiring kit',
};

/** Names the item's function, which a maker's name such as "Orion XS 12/12-50A" omits. */
export function describeItemType({
  category,
  specifications,
  ratingValue,
  unit,
}: CatalogueItem): string {
  switch (category) {
    case 'battery':
    case 'fuse':
      return `${ratingValue} ${unit} ${category}`;
    case 'solarPanel':
      return `${ratingValue} ${unit} solar panel`;
    case 'fuseHolder':
      return specifications.fusePositionCount > 1 ? 'Fuse box' : 'Fuse holder';
    case 'monitor':
      return TYPE_LABELS[specifications.deviceType];
    case 'solarPart':
    case 'mainsPart':
    case 'accessory':
      return TYPE_LABELS[specifications.partType];
    default:
      return TYPE_LABELS[category];
  }
}
