import type { ItemOf } from '../../catalogue/catalogue';
import { NOMINAL_VOLTAGE_V, USABLE_CAPACITY_FRACTION } from '../../energy/constants';
import type { Loads } from '../../energy/loads';
import type { Project } from '../../project/project.schema';
import { removeFloatError } from '../../rounding';
import type { BatteryBank, Inverter } from '../selectedSystem.types';

const WEEKEND_AUTONOMY_DAYS = 2;
export const MAX_AUTONOMY_DAYS = 3;
export const WINTER_CAPACITY_FACTOR = 1.3;
/** From this apparent power, the inverter manual's minimum bank applies. */
const LARGE_INVERTER_MIN_VA = 3000;

/** What the bank supplies and is charged by. */
export interface BankDemand {
  dailyWh: number;
  loads: Loads;
  inverter: Inverter | null;
  dcdcCharger: ItemOf<'dcdcCharger'>;
}

export interface BankRequirement {
  dailyWh: number;
  loads: Loads;
  autonomyDays: number;
  isWinter: boolean;
  /** The capacity that stores `autonomyDays` of use. */
  energyAh: number;
  /** The inverter manual's minimum capacity, or 0. */
  inverterMinAh: number;
  inverterVa: number;
  /** The output of chargers that cannot be turned down. */
  fixedChargeA: number;
}

export function calculateBankRequirement(
  { usage, offGridDays, climate }: Project,
  { dailyWh, loads, inverter, dcdcCharger }: BankDemand,
): BankRequirement {
  const autonomyDays =
    usage === 'weekend' ? WEEKEND_AUTONOMY_DAYS : Math.min(offGridDays, MAX_AUTONOMY_DAYS);
  const isWinter = climate === 'winter';
  const storedWh = dailyWh * autonomyDays * (isWinter ? WINTER_CAPACITY_FACTOR : 1);
  const inverterVa = inverter?.specifications.apparentPowerVa ?? 0;
  const manualMinAh = inverter?.specifications.manualMinBatteryAh ?? 0;
  const { currentAdjustable, outputCurrentA } = dcdcCharger.specifications;
  return {
    dailyWh,
    loads,
    autonomyDays,
    isWinter,
    energyAh: removeFloatError(storedWh / (NOMINAL_VOLTAGE_V * USABLE_CAPACITY_FRACTION)),
    inverterMinAh: inverterVa >= LARGE_INVERTER_MIN_VA ? manualMinAh : 0,
    inverterVa,
    fixedChargeA: currentAdjustable ? 0 : outputCurrentA,
  };
}

/** The days of use that `bank` stores, rounded down to one decimal place. */
export function calculateAchievedDays(bank: BatteryBank, requirement: BankRequirement): number {
  const days = (requirement.autonomyDays * bank.capacityAh) / requirement.energyAh;
  return Math.floor(removeFloatError(days * 10)) / 10;
}
