import type { SelectedSystem, SolarSystem } from '../components/selectedSystem.types';
import { formatCount, formatNumber } from '../format';
import { needsPrechargeResistor } from '../wiring/circuits/setupTools';
import { createStep } from './createStep';
import type { FittingStep, SettingsSheet } from './fitting.types';

export const SETTINGS_STEP_ID = 'settings';

function listSwitchOnInstructions(system: SelectedSystem): string[] {
  if (needsPrechargeResistor(system)) {
    return [
      'Clip the pre-charge resistor across the isolator’s two studs, “Out” first because “In” is live. It fills the inverter’s capacitors gently, which prevents a spark.',
      'Watch the voltage between the busbars. When it stops rising, turn the isolator on and take the resistor off.',
    ];
  }
  return [
    system.bms
      ? 'Turn the isolator on. The BMS pre-charges the system by itself, then connects it with a click.'
      : 'Turn the isolator on.',
  ];
}

export function listPowerUpSteps(
  system: SelectedSystem,
  { devices }: SettingsSheet,
): FittingStep[] {
  return [
    createStep({
      id: 'powerUp',
      phaseId: 'powerUp',
      title: needsPrechargeResistor(system) ? 'Pre-charge and switch on' : 'Switch the battery on',
      summary: 'The first power-up',
      instructions: [
        'Check that no tool is left in the compartment, and that every appliance and every device’s own switch is off.',
        ...listSwitchOnInstructions(system),
        'Measure DC volts with the red probe on the positive busbar and the black probe on the negative one. It must show the battery’s voltage, with no minus sign.',
      ],
      warning: 'If anything sparks, smells or gets warm, turn the isolator off at once.',
      facts: [system.bank.item.sku, system.bank.count, system.inverter?.sku ?? null],
    }),
    createStep({
      id: SETTINGS_STEP_ID,
      phaseId: 'powerUp',
      title: 'Enter the charger and monitor settings',
      summary: `${formatCount(devices.length, 'device')} to set up`,
      instructions: [
        'Enter the values on the settings sheet into each device before it charges the battery. Chargers do not come set for lithium.',
        'If the DC-DC or mains charger does not respond yet, it is waiting for its own supply. Set it as soon as a later step connects that.',
      ],
      facts: devices.flatMap(({ id, settings }) => [id, ...settings.map(({ value }) => value)]),
    }),
    createStep({
      id: 'test:loads',
      phaseId: 'powerUp',
      kind: 'check',
      title: 'Try each 12 V appliance',
      summary: 'One at a time',
      instructions: [
        'Switch each appliance on by itself, and check that it works.',
        `The battery monitor must show a negative current while it runs. If not, check which way round the ${system.monitoring.shunt ? 'shunt' : 'BMS'} is, and that no cable bypasses it.`,
      ],
      warning: 'If a fuse blows, find the fault. Never fit a larger fuse.',
    }),
  ];
}

export function listSolarStartSteps({
  panel,
  seriesCount,
  parallelCount,
  controller,
}: SolarSystem): FittingStep[] {
  const stringVoltageV = formatNumber(seriesCount * panel.specifications.openCircuitVoltageV);
  const facts = [panel.sku, seriesCount, parallelCount, controller.sku];
  return [
    createStep({
      id: 'check:solar',
      phaseId: 'solar',
      kind: 'check',
      title: 'Check the panels’ polarity and voltage',
      summary: `About ${stringVoltageV} V in daylight`,
      instructions: [
        'With the solar isolator off, uncover the panels.',
        'Set the meter to DC volts. Put the red probe on “IN +” and the black probe on “IN −” of the solar isolator.',
        `Expect about ${stringVoltageV} V with no minus sign. Stop if there is one, or if it reaches the controller’s limit of ${controller.specifications.maxPvVoltageV} V.`,
      ],
      warning:
        'The isolator’s input is live in daylight and can give a shock. Hold the probes by their insulation.',
      diagramCableId: 'pv:roof:positive',
      facts,
    }),
    createStep({
      id: 'start:solar',
      phaseId: 'solar',
      title: 'Switch the panels on',
      summary: 'Battery first, panels second',
      instructions: [
        'Check that the solar controller is already powered by the battery.',
        'Close the solar isolator’s cover and turn it on. The battery monitor shows the charge, unless the battery is full.',
        'From now on, turn the solar isolator off before the battery isolator, and on after it.',
      ],
      facts,
    }),
  ];
}
