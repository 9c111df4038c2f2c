import { formatList } from '../format';
import type { Plan } from '../plan.types';
import { createStep } from './createStep';
import type { FittingStep } from './fitting.types';

const SUPPORT_SPACING_MM = { horizontal: 250, vertical: 400 };

function createToolsStep({ cables }: Plan): FittingStep {
  const studs = new Set(
    cables.flatMap((cable) => [cable.fromTermination.stud, cable.toTermination.stud]),
  );
  const studSizes = [...studs]
    .filter((stud) => stud !== null)
    .sort((a, b) => Number(a.slice(1)) - Number(b.slice(1)));
  const largestGaugeMm2 = Math.max(...cables.map(({ gaugeMm2 }) => gaugeMm2 ?? 0));
  return createStep({
    id: 'tools',
    phaseId: 'preparation',
    title: 'Gather your tools',
    summary: 'Meter, torque wrench and crimpers',
    instructions: [
      'A multimeter with DC volts and a continuity beep.',
      `Insulated spanners and a torque wrench for ${formatList(studSizes)} nuts, and insulated screwdrivers.`,
      'Wire strippers, a ratchet crimper and a heat gun, for the joins at your appliances.',
      `Without a made-to-measure kit: a ferrule crimper, and a cable cutter and lug crimper for up to ${largestGaugeMm2} mm².`,
      'A drill, grommets, cable clips, protective sleeving, insulating tape, sealant and safety glasses.',
    ],
  });
}

export function listPreparationSteps(plan: Plan): FittingStep[] {
  return [
    createStep({
      id: 'safety',
      phaseId: 'preparation',
      title: 'Read this first',
      summary: 'Staying safe with lithium batteries',
      instructions: [
        'Take off rings, watches and chains. A lithium battery can melt metal that bridges its terminals.',
        'Follow the steps in order. Every fuse stays out and the isolator stays off until a step says otherwise.',
        'Before any later change, unplug the hookup, turn the solar isolator and then the battery isolator off, and disconnect the − terminal of every battery, the starter battery’s too.',
        'Keep each product’s manual to hand. Where it differs from this guide, follow the manual.',
        'Book a qualified electrician to inspect and test the 230 V wiring before you use it.',
      ],
      warning:
        'This guide is calculated from your plan. No electrician has reviewed it, and it is not a safety certificate.',
    }),
    createToolsStep(plan),
    createStep({
      id: 'routing',
      phaseId: 'preparation',
      title: 'Plan your cable routes',
      summary: `${plan.cables.length} cables to lay`,
      instructions: [
        'Measure each route, and enter it in the cable lengths list before you cut. A longer route can need a thicker cable.',
        'Label both ends of each cable with its W number.',
        `Support cables every ${SUPPORT_SPACING_MM.horizontal} mm on horizontal runs and every ${SUPPORT_SPACING_MM.vertical} mm on vertical ones.`,
        'Fit a grommet wherever a cable passes through metal.',
        'Route 230 V cables apart from 12 V cables.',
      ],
    }),
  ];
}
