import type { SelectedSystem } from '../components/selectedSystem.types';
import type { Plan } from '../plan.types';
import type { Cable } from '../wiring/wiring.types';
import { listCableFacts } from './cableSteps';
import { createStep } from './createStep';
import type { FittingStep } from './fitting.types';

function createAlternatorStep({ dcdcCharger }: SelectedSystem): FittingStep {
  return createStep({
    id: 'test:alternator',
    phaseId: 'commissioning',
    kind: 'check',
    title: 'Test charging from the engine',
    summary: dcdcCharger.name,
    instructions: [
      'With the isolator on, check that the DC-DC charger has the values on the settings sheet.',
      'Start the engine outdoors. The battery monitor shows the charge, unless the battery is full.',
      'Stop the engine and check that charging stops, so that it cannot flatten the starter battery.',
      'If charging cuts in and out while you drive, the charger needs an engine-running signal. Its manual shows how to connect one.',
    ],
    facts: [dcdcCharger.sku],
  });
}

function createInspectionStep({ system, cables }: Plan): FittingStep {
  const inspectedCables = cables.filter(
    ({ conductorType }) => conductorType === 'mains' || conductorType === 'bond',
  );
  return createStep({
    id: 'inspection',
    phaseId: 'commissioning',
    title: 'Have the 230 V side inspected',
    summary: 'Before you plug anything in',
    instructions: [
      system.inverter?.specifications.requiresNeutralEarthLink &&
        'Ask the electrician to check that the inverter links its neutral to earth, and to make that link as its manual describes. Its RCD cannot work without it.',
      system.inverter?.category === 'inverter' &&
        'Ask them to confirm that the inverter’s sockets are not joined to the hookup circuit.',
      'Have a qualified electrician test the earth bonds, the insulation and the polarity of every socket.',
      system.inverter
        ? 'Have both RCDs trip-tested: on hookup, and on the inverter alone.'
        : 'Have the RCD trip-tested on hookup.',
      'On the first hookup, check that mains charging uses the values on the settings sheet.',
    ].filter((instruction) => typeof instruction === 'string'),
    warning:
      '230 V can kill, from an inverter as well as from a hookup. Use neither until this step is done.',
    needsElectrician: true,
    facts: [system.inverter?.sku ?? null, ...inspectedCables.flatMap(listCableFacts)],
  });
}

function createBmsStep({ id, label }: Cable): FittingStep {
  return createStep({
    id: 'test:bms',
    phaseId: 'commissioning',
    kind: 'check',
    title: 'Test that the BMS stops every charger',
    summary: 'One charger at a time',
    instructions: [
      `Switch every appliance off. While a charger is charging, unplug the thin signal lead ${label} from the BMS. Never undo a red or black cable.`,
      'The charger must stop. If it does not, check its data or allow-to-charge lead and its settings.',
      'Plug the lead back in, and repeat with each of the other chargers.',
    ],
    diagramCableId: id,
  });
}

function createFinalStep({ cables }: Plan): FittingStep {
  return createStep({
    id: 'test:load',
    phaseId: 'commissioning',
    kind: 'check',
    title: 'Check for heat under load',
    summary: 'A warm joint is a loose joint',
    instructions: [
      'Run your largest appliances as you would on a trip.',
      'Switch everything off, isolators included, and feel the insulation beside each 12 V lug and fuse holder. Remake any joint that is warmer than its cable.',
      'Fit every cover, and keep the printed diagram and spare fuses in the van.',
      'After your first trip, check every nut and screw terminal again.',
    ],
    facts: cables.flatMap(listCableFacts),
  });
}

export function listCommissioningSteps(plan: Plan): FittingStep[] {
  const bmsLead = plan.cables.find(({ id }) => id === 'data:battery1');
  return [
    createAlternatorStep(plan.system),
    createInspectionStep(plan),
    ...(bmsLead ? [createBmsStep(bmsLead)] : []),
    createFinalStep(plan),
  ];
}
