import type { Diagnostic } from '../../diagnostic.types';
import { listRunningAppliances } from '../../energy/loads';
import { formatCount } from '../../format';
import { formatAmount, formatRequirement, summariseNames } from '../reasonText';
import type { BatteryBank } from '../selectedSystem.types';
import type { SelectionContext } from '../selection';
import { isBankAdequate, listBankFaults, type BankFault } from './bankOptions';
import { calculateAchievedDays, type BankRequirement } from './bankRequirement';
import { findBatteryFix } from './batteryFix';

function describeFault(
  fault: BankFault,
  bank: BatteryBank,
  { loads, inverterVa, inverterMinAh, fixedChargeA }: BankRequirement,
): Pick<Diagnostic, 'message' | 'remedy'> {
  switch (fault) {
    case 'batteryCurrentExceeded': {
      const names = summariseNames(listRunningAppliances(loads).map(({ name }) => name));
      return {
        message: `With ${names} on, you draw ${formatRequirement(loads.dischargeCurrentA, 'A')}, and the battery can supply ${formatAmount(bank.maxDischargeA, 'A', 1)}. It would cut out.`,
        remedy:
          'Fit batteries that supply more current, or use your most powerful appliances only on hookup.',
      };
    }
    case 'inverterTooLargeForBattery':
      return {
        message: `The ${bank.item.name} is not made for a ${formatAmount(inverterVa, 'VA')} inverter, which can trip it when it switches on.`,
        remedy: 'Fit a different type of battery, or a smaller inverter.',
      };
    case 'batteryBelowInverterMinimum':
      return {
        message: `Your inverter's maker asks for at least ${formatAmount(inverterMinAh, 'Ah')} of battery, and you have ${formatAmount(bank.capacityAh, 'Ah')}.`,
        remedy: 'Fit more battery capacity, or a smaller inverter.',
      };
    case 'batteryChargeCurrentExceeded':
      return {
        message: `Your DC-DC charger gives ${fixedChargeA} A and cannot be turned down, and the battery accepts only ${formatAmount(bank.maxChargeA, 'A', 1)}.`,
        remedy: 'Fit a battery that accepts more current, or a smaller DC-DC charger.',
      };
  }
}

export function checkBattery(
  context: SelectionContext,
  bank: BatteryBank,
  requirement: BankRequirement,
): Diagnostic[] {
  const fix = isBankAdequate(bank, requirement)
    ? undefined
    : findBatteryFix(context, bank, requirement);
  const diagnostics = listBankFaults(bank, requirement).map((fault): Diagnostic => ({
    code: fault,
    severity: 'error',
    role: 'battery',
    ...describeFault(fault, bank, requirement),
    fix,
  }));
  if (bank.capacityAh < requirement.energyAh) {
    const achievedText = formatCount(calculateAchievedDays(bank, requirement), 'day');
    diagnostics.push({
      code: 'batteryCapacityShort',
      severity: 'warning',
      role: 'battery',
      message: `${formatAmount(bank.capacityAh, 'Ah')} of battery lasts ${achievedText} with no charging, short of your ${formatCount(requirement.autonomyDays, 'day')}.`,
      remedy: `${fix ? 'Fit more battery capacity, use' : 'Use'} less each day, or drive or plug in sooner.`,
      fix,
    });
  }
  const { selfHeating, minChargeTemperatureC } = bank.item.specifications;
  if (requirement.isWinter && !selfHeating) {
    diagnostics.push({
      code: 'batteryNeedsHeatedSpace',
      severity: 'warning',
      role: 'battery',
      message: `Your battery has no heater, and must not be charged below ${minChargeTemperatureC} °C.`,
      remedy: 'Fit it in the heated living space, not in an outside locker or under the floor.',
    });
  }
  return diagnostics;
}
