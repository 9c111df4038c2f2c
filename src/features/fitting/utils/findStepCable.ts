import type { FittingStep } from '@/engine/fitting/fitting.types';
import type { Plan } from '@/engine/plan.types';
import type { Cable } from '@/engine/wiring/wiring.types';

export function findStepCable({ cables }: Plan, { cableIds }: FittingStep): Cable | undefined {
  return cables.find(({ id }) => cableIds.includes(id));
}
