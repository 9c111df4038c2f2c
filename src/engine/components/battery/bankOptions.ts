import { listItems, type Catalogue, type ItemOf } from '../../catalogue/catalogue';
import { findMinimum } from '../../collections';
import { LIMITS } from '../../project/limits';
import type { SystemTier } from '../../project/project.schema';
import type { RetainedPart } from '../retainedParts';
import type { BatteryBank } from '../selectedSystem.types';
import { listCounts, requireSelected } from '../selection';
import type { BankRequirement } from './bankRequirement';

type Battery = ItemOf<'battery'>;

/** A limit of the bank that the system exceeds. Each is also a diagnostic's code. */
export type BankFault =
  | 'inverterTooLargeForBattery'
  | 'batteryCurrentExceeded'
  | 'batteryBelowInverterMinimum'
  | 'batteryChargeCurrentExceeded';

function createBank(item: Battery, count: number): BatteryBank {
  const { capacityAh, designDischargeA, designChargeA, maxBankDischargeA } = item.specifications;
  return {
    item,
    count,
    capacityAh: count * capacityAh,
    maxDischargeA: Math.min(count * designDischargeA, maxBankDischargeA ?? Infinity),
    maxChargeA: count * designChargeA,
  };
}

export function listBanks({ item, qty }: RetainedPart<Battery>): BatteryBank[] {
  const maxCount = Math.min(LIMITS.batteryCount.max, item.specifications.designMaxParallelCount);
  return listCounts(qty, maxCount).map((count) => createBank(item, count));
}

function supportsInverter(item: Battery, { inverterVa }: BankRequirement): boolean {
  return inverterVa <= (item.specifications.maxInverterVa ?? Infinity);
}

export function listBankFaults(bank: BatteryBank, requirement: BankRequirement): BankFault[] {
  const faults: BankFault[] = [];
  if (!supportsInverter(bank.item, requirement)) faults.push('inverterTooLargeForBattery');
  if (bank.maxDischargeA < requirement.loads.dischargeCurrentA)
    faults.push('batteryCurrentExceeded');
  if (bank.capacityAh < requirement.inverterMinAh) faults.push('batteryBelowInverterMinimum');
  if (bank.maxChargeA < requirement.fixedChargeA) faults.push('batteryChargeCurrentExceeded');
  return faults;
}

export function isBankAdequate(bank: BatteryBank, requirement: BankRequirement): boolean {
  return bank.capacityAh >= requirement.energyAh && listBankFaults(bank, requirement).length === 0;
}

/** Selects the smallest adequate bank, else the largest; then the cheapest. */
export function selectBank(
  banks: readonly BatteryBank[],
  requirement: BankRequirement,
): BatteryBank {
  const selected = findMinimum(banks, (bank) => {
    const pricePence = bank.count * bank.item.unitPricePence;
    return isBankAdequate(bank, requirement)
      ? [0, bank.capacityAh, pricePence, bank.count]
      : [1, -bank.capacityAh, listBankFaults(bank, requirement).length, pricePence];
  });
  return requireSelected(selected, 'battery');
}

export function listTierBanks(
  catalogue: Catalogue,
  tier: SystemTier,
  requirement: BankRequirement,
): BatteryBank[] {
  const compatibleItems = listItems(catalogue, 'battery', tier).filter((item) =>
    supportsInverter(item, requirement),
  );
  const heatedItems = compatibleItems.filter((item) => item.specifications.selfHeating);
  const items = requirement.isWinter && heatedItems.length > 0 ? heatedItems : compatibleItems;
  return items.flatMap((item) => listBanks({ item, qty: null }));
}
