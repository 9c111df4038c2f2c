import { findMinimum } from '../../collections';
import type { BatteryBank } from '../selectedSystem.types';
import type { Selection, SelectionContext } from '../selection';
import {
  listBankFaults,
  listBanks,
  listTierBanks,
  selectBank,
  type BankFault,
} from './bankOptions';
import { calculateBankRequirement, type BankDemand, type BankRequirement } from './bankRequirement';
import { checkBattery } from './checkBattery';
import { describeBattery } from './describeBattery';

/** Lists the limits that `bank` meets and a bank sized on daily energy alone would exceed. */
function listAdditions(
  bank: BatteryBank,
  tierBanks: readonly BatteryBank[],
  requirement: BankRequirement,
): BankFault[] {
  const energyOnlyBank = selectBank(tierBanks, {
    ...requirement,
    loads: { ...requirement.loads, dischargeCurrentA: 0 },
    inverterMinAh: 0,
  });
  const faults = listBankFaults(bank, requirement);
  return listBankFaults(energyOnlyBank, requirement).filter((fault) => !faults.includes(fault));
}

export function selectBattery(
  context: SelectionContext,
  demand: BankDemand,
): Selection<BatteryBank> {
  const { project, catalogue, retained } = context;
  const requirement = calculateBankRequirement(project, demand);
  const tierBanks = listTierBanks(catalogue, project.systemTier, requirement);
  const retainedBank = findMinimum(
    retained.battery.map((part) => selectBank(listBanks(part), requirement)),
    (candidate) => [
      listBankFaults(candidate, requirement).length,
      Math.max(0, requirement.energyAh - candidate.capacityAh),
    ],
  );
  const bank = retainedBank ?? selectBank(tierBanks, requirement);
  return {
    value: bank,
    components: [describeBattery(bank, requirement, listAdditions(bank, tierBanks, requirement))],
    diagnostics: checkBattery(context, bank, requirement),
  };
}
