import { findMinimum, sumBy } from '../collections';
import type { Appliance } from '../project/appliance.schema';
import { removeFloatError } from '../rounding';
import { INVERTER_EFFICIENCY, LOADED_VOLTAGE_V, NOMINAL_VOLTAGE_V } from './constants';
import { isBatteryPowered } from './dailyEnergy';

const MUTUALLY_EXCLUSIVE_MIN_W = 500;

/** AC appliances that can run at the same time, and their combined power. */
export interface SimultaneousLoad {
  appliances: Appliance[];
  powerW: number;
}

export interface Loads {
  /** Battery-powered AC appliances. */
  acAppliances: Appliance[];
  /** With start-up surges: sizes the inverter. */
  acPeak: SimultaneousLoad;
  /** Without start-up surges: sizes the battery's current. */
  acRunning: SimultaneousLoad;
  /** Battery-powered DC appliances. */
  dcAppliances: Appliance[];
  /** The current that `acRunning` and `dcAppliances` draw from the battery together. */
  dischargeCurrentA: number;
}

/** Resolves "used on its own". */
export function isMutuallyExclusive({
  mutuallyExclusive,
  watts,
}: Pick<Appliance, 'mutuallyExclusive' | 'watts'>): boolean {
  return mutuallyExclusive ?? watts >= MUTUALLY_EXCLUSIVE_MIN_W;
}

function calculateRunningW({ watts, qty }: Appliance): number {
  return watts * qty;
}

export function calculatePeakW(appliance: Appliance): number {
  return calculateRunningW(appliance) * appliance.surgeFactor;
}

/** The battery current of an inverter that delivers `outputW`. */
export function calculateInverterInputA(outputW: number): number {
  return outputW / (INVERTER_EFFICIENCY * LOADED_VOLTAGE_V);
}

/** The design current of a DC appliance's circuit, for all of its units. */
export function calculateCircuitCurrentA({ watts, circuitCurrentA, qty }: Appliance): number {
  return removeFloatError(Math.max(watts / NOMINAL_VOLTAGE_V, circuitCurrentA ?? 0) * qty);
}

function findSimultaneousLoad(
  acAppliances: readonly Appliance[],
  calculatePowerW: (appliance: Appliance) => number,
): SimultaneousLoad {
  const largestExclusive = findMinimum(acAppliances.filter(isMutuallyExclusive), (appliance) => [
    -calculatePowerW(appliance),
  ]);
  const appliances = acAppliances
    .filter((appliance) => appliance === largestExclusive || !isMutuallyExclusive(appliance))
    .sort((a, b) => calculatePowerW(b) - calculatePowerW(a));
  return { appliances, powerW: sumBy(appliances, calculatePowerW) };
}

export function calculateLoads(appliances: readonly Appliance[]): Loads {
  const batteryPowered = appliances.filter(isBatteryPowered);
  const acAppliances = batteryPowered.filter(({ kind }) => kind === 'AC');
  const dcAppliances = batteryPowered.filter(({ kind }) => kind === 'DC');
  const acRunning = findSimultaneousLoad(acAppliances, calculateRunningW);
  const dcPowerW = sumBy(dcAppliances, calculateRunningW);
  return {
    acAppliances,
    acPeak: findSimultaneousLoad(acAppliances, calculatePeakW),
    acRunning,
    dcAppliances,
    dischargeCurrentA: removeFloatError(
      calculateInverterInputA(acRunning.powerW) + dcPowerW / NOMINAL_VOLTAGE_V,
    ),
  };
}

/** Lists the appliances that draw `dischargeCurrentA`, the largest first. */
export function listRunningAppliances({ acRunning, dcAppliances }: Loads): Appliance[] {
  return [...acRunning.appliances, ...dcAppliances].sort(
    (a, b) => calculateRunningW(b) - calculateRunningW(a),
  );
}
