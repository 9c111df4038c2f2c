import type { SelectedSystem } from '../components/selectedSystem.types';
import { roundDown } from '../rounding';

/** The current to set on each charger. 0 for one that the system does not have. */
export interface ChargeLimits {
  solarA: number;
  dcdcA: number;
  inverterChargerA: number;
  /** A stand-alone mains charger's output is treated as fixed. */
  mainsChargerA: number;
}

function limitCurrent(ratedA: number, availableA: number): number {
  return Math.max(0, Math.min(ratedA, roundDown(availableA)));
}

/** Shares the bank's charge limit between solar and the engine, and between solar and the hookup. */
export function calculateChargeLimits({
  bank,
  solar,
  dcdcCharger,
  inverter,
  mainsCharger,
}: SelectedSystem): ChargeLimits {
  const { maxChargeA } = bank;
  const { outputCurrentA: ratedDcdcA, currentAdjustable } = dcdcCharger.specifications;
  const ratedSolarA = solar?.controller.specifications.chargeCurrentA ?? 0;
  const mainsChargerA = mainsCharger?.specifications.chargeCurrentA ?? 0;

  const solarShareA = currentAdjustable
    ? (maxChargeA * ratedSolarA) / (ratedSolarA + ratedDcdcA)
    : maxChargeA - ratedDcdcA;
  const solarA = limitCurrent(ratedSolarA, Math.min(solarShareA, maxChargeA - mainsChargerA));
  return {
    solarA,
    dcdcA: currentAdjustable ? limitCurrent(ratedDcdcA, maxChargeA - solarA) : ratedDcdcA,
    inverterChargerA: limitCurrent(
      inverter?.specifications.chargerCurrentA ?? 0,
      maxChargeA - solarA - mainsChargerA,
    ),
    mainsChargerA,
  };
}
