import type { SelectedSystem } from '../components/selectedSystem.types';
import { formatNumber } from '../format';
import { calculateChargeLimits, type ChargeLimits } from '../wiring/chargeLimits';
import { needsInverterInterface, needsSolarUsbLead } from '../wiring/circuits/setupTools';
import { MAINS_CIRCUITS } from '../wiring/standards';
import type { DeviceSettings, Setting, SettingsSheet } from './fitting.types';

const ABSORPTION_VOLTAGE_V = 14.2;
const FLOAT_VOLTAGE_V = 13.5;
/** Below absorption. At float level, weak sun would make the monitor jump to 100%. */
const CHARGED_VOLTAGE_OFFSET_V = 0.2;
const EURO_6_VOLTAGE_RANGE = '12.5 to 15 V';

const BLUETOOTH_METHOD = 'Use the VictronConnect app over Bluetooth.';

function formatVoltage(voltageV: number): string {
  return `${voltageV.toFixed(1)} V`;
}

function listChargeSettings(currentA: number, ratedA: number): Setting[] {
  const note =
    currentA < ratedA
      ? `Turn it down from ${ratedA} A, to stay within the battery’s limit.`
      : 'Its full output.';
  return [
    { label: 'Absorption voltage', value: formatVoltage(ABSORPTION_VOLTAGE_V) },
    { label: 'Float voltage', value: formatVoltage(FLOAT_VOLTAGE_V) },
    { label: 'Temperature compensation', value: 'Off' },
    { label: 'Charge current', value: `${currentA} A`, note },
  ];
}

function describeSolarController(
  system: SelectedSystem,
  limits: ChargeLimits,
): DeviceSettings | null {
  const { solar } = system;
  if (!solar) return null;
  const { sku, name, specifications } = solar.controller;
  const wiredMethod = needsSolarUsbLead(system, limits)
    ? 'Use VictronConnect on a computer, through the VE.Direct to USB interface.'
    : 'Turn its rotary switch to the lithium position shown in its manual.';
  return {
    id: 'solarController',
    title: 'Solar controller',
    sku,
    productName: name,
    method: specifications.hasBluetooth ? BLUETOOTH_METHOD : wiredMethod,
    settings: listChargeSettings(limits.solarA, specifications.chargeCurrentA),
  };
}

function describeDcdcCharger(
  { dcdcCharger }: SelectedSystem,
  { dcdcA }: ChargeLimits,
): DeviceSettings {
  return {
    id: 'dcdcCharger',
    title: 'DC-DC charger',
    sku: dcdcCharger.sku,
    productName: dcdcCharger.name,
    method: BLUETOOTH_METHOD,
    settings: [
      { label: 'Mode', value: 'Charger' },
      ...listChargeSettings(dcdcA, dcdcCharger.specifications.outputCurrentA),
      {
        label: 'Engine shutdown detection',
        value: 'On',
        note: `A Euro 6 alternator varies from ${EURO_6_VOLTAGE_RANGE}, so it may need an engine-running signal.`,
      },
    ],
  };
}

function describeInverterCharger(
  system: SelectedSystem,
  limits: ChargeLimits,
): DeviceSettings | null {
  const { inverter } = system;
  if (inverter?.category !== 'inverterCharger') return null;
  return {
    id: 'inverter',
    title: 'Inverter/charger',
    sku: inverter.sku,
    productName: inverter.name,
    method:
      inverter.requiredSkus.length > 0 || needsInverterInterface(system, limits)
        ? 'Use VictronConnect through the MK3-USB interface, with both consumer units switched off.'
        : 'Set it as its manual describes, with both consumer units switched off.',
    settings: [
      ...listChargeSettings(limits.inverterChargerA, inverter.specifications.chargerCurrentA),
      {
        label: 'AC input current limit',
        value: `${MAINS_CIRCUITS.full.breakerA} A`,
        note: 'Lower it on a campsite with a smaller supply.',
      },
    ],
  };
}

function describeMainsCharger(
  { mainsCharger }: SelectedSystem,
  { mainsChargerA }: ChargeLimits,
): DeviceSettings | null {
  if (!mainsCharger) return null;
  return {
    id: 'mainsCharger',
    title: 'Mains charger',
    sku: mainsCharger.sku,
    productName: mainsCharger.name,
    method: BLUETOOTH_METHOD,
    settings: listChargeSettings(mainsChargerA, mainsCharger.specifications.chargeCurrentA),
  };
}

/** A BMS contains a battery monitor, which needs the same settings as a shunt. */
function listMonitors({ bank, bms, monitoring }: SelectedSystem): (DeviceSettings | null)[] {
  const { shunt, gxController } = monitoring;
  const settings = [
    { label: 'Battery capacity', value: `${formatNumber(bank.capacityAh)} Ah` },
    {
      label: 'Charged voltage',
      value: formatVoltage(ABSORPTION_VOLTAGE_V - CHARGED_VOLTAGE_OFFSET_V),
      note: 'Any lower, and weak sun can make the reading jump to 100%.',
    },
  ];
  return [
    shunt && {
      id: 'shunt',
      title: 'Battery monitor',
      sku: shunt.sku,
      productName: shunt.name,
      method: BLUETOOTH_METHOD,
      settings,
    },
    bms && {
      id: 'bms',
      title: 'BMS',
      sku: bms.sku,
      productName: bms.name,
      method: BLUETOOTH_METHOD,
      settings: [{ label: 'Batteries in parallel', value: `${bank.count}` }, ...settings],
    },
    bms &&
      gxController && {
        id: 'gxDevice',
        title: 'System controller',
        sku: gxController.sku,
        productName: gxController.name,
        method: 'Use the settings menu on the touchscreen.',
        settings: [
          {
            label: 'DVCC',
            value: 'On',
            note: 'Lets the BMS control the chargers through their data leads.',
          },
        ],
      },
  ];
}

function findChargeWarning(maxChargeA: number, limits: ChargeLimits): string | null {
  const { solarA, dcdcA, inverterChargerA, mainsChargerA } = limits;
  if (Math.max(dcdcA, mainsChargerA) > maxChargeA) {
    return 'One of your chargers cannot be turned down far enough for this battery. Choose a smaller charger or a larger battery before you use it.';
  }
  return solarA + dcdcA + inverterChargerA + mainsChargerA > maxChargeA
    ? 'Unplug the hookup before you start the engine. These values allow solar with one or the other.'
    : null;
}

export function buildSettingsSheet(system: SelectedSystem): SettingsSheet {
  const { capacityAh, maxChargeA } = system.bank;
  const limits = calculateChargeLimits(system);
  const devices = [
    describeSolarController(system, limits),
    describeDcdcCharger(system, limits),
    describeInverterCharger(system, limits),
    describeMainsCharger(system, limits),
    ...listMonitors(system),
  ];
  return {
    summary: `For your ${formatNumber(capacityAh)} Ah of lithium, which takes up to ${formatNumber(maxChargeA, 1)} A of charge.`,
    warning: findChargeWarning(maxChargeA, limits),
    devices: devices.filter((device) => device !== null),
  };
}
