import type { Plan } from '../plan.types';
import { describeDeferredConnection } from './cableEnds';
import { listCableFacts } from './cableSteps';
import { createStep } from './createStep';
import type { FittingStep } from './fitting.types';
import { isBankNegative, type PlanIndex } from './planIndex';

/** Until this step no circuit is complete, so one battery cannot energise another's loose cable. */
export function createBankNegativesStep(index: PlanIndex, { cables }: Plan): FittingStep {
  const negatives = cables.filter((cable) => isBankNegative(index, cable));
  const isParallel = negatives.length > 1;
  return createStep({
    id: 'connect:negatives',
    phaseId: 'powerUp',
    title: isParallel ? 'Connect the batteries’ − cables' : 'Connect the battery’s − cable',
    summary: 'Always on last and off first',
    instructions: [
      'Check that the isolator is off, that no nut is still finger-tight, and that every + terminal and fuse is covered.',
      ...(isParallel
        ? [
            'Measure each battery’s voltage between its own terminals. If they differ by more than their manual allows, charge each one fully on its own before you go on.',
          ]
        : []),
      ...negatives.map((cable) => describeDeferredConnection(index, cable)),
    ],
    warning: 'From here on, the wiring between the battery and the isolator is always live.',
    diagramCableId: negatives[0]?.id ?? null,
    facts: negatives.flatMap(listCableFacts),
  });
}
