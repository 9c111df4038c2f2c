import type { FittingStep } from './fitting.types';

type Fact = string | number | null;

type StepDescription = Pick<FittingStep, 'id' | 'phaseId' | 'title' | 'summary' | 'instructions'> &
  Partial<Omit<FittingStep, 'fingerprint'>> & {
    /** The values that, when changed, mean that the step has to be done again. */
    facts?: readonly Fact[];
  };

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** 32-bit FNV-1a, which keeps the stored progress of a large plan small. */
function hashFacts(facts: readonly Fact[]): string {
  const text = facts.join('|');
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return (hash >>> 0).toString(36);
}

export function createStep({ facts = [], ...description }: StepDescription): FittingStep {
  return {
    kind: 'task',
    label: null,
    warning: null,
    needsElectrician: false,
    cableIds: [],
    diagramCableId: null,
    ...description,
    fingerprint: hashFacts(facts),
  };
}
