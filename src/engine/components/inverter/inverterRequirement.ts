import type { Cooking } from '../../project/project.schema';
import { roundUp } from '../../rounding';

export const INVERTER_HEADROOM_FACTOR = 1.25;
const INDUCTION_MIN_INVERTER_W = 3000;

export function addHeadroom(peakW: number): number {
  return roundUp(peakW * INVERTER_HEADROOM_FACTOR);
}

export function calculateInverterW(peakW: number, cooking: Cooking): number {
  return Math.max(addHeadroom(peakW), cooking === 'induction' ? INDUCTION_MIN_INVERTER_W : 0);
}
