import { NOMINAL_VOLTAGE_V, USABLE_CAPACITY_FRACTION } from '../../energy/constants';
import { listRunningAppliances } from '../../energy/loads';
import { formatCount } from '../../format';
import { MAIN_ROLE_LABELS } from '../../project/labels';
import { roundUp } from '../../rounding';
import type { CalculationStep, SelectedComponent } from '../component.types';
import { formatAmount, formatPercentage, formatRequirement, getShortName } from '../reasonText';
import type { BatteryBank } from '../selectedSystem.types';
import type { BankFault } from './bankOptions';
import {
  calculateAchievedDays,
  WINTER_CAPACITY_FACTOR,
  type BankRequirement,
} from './bankRequirement';

const RESERVE_TEXT = formatPercentage(1 - USABLE_CAPACITY_FRACTION);
const WINTER_MARGIN_TEXT = formatPercentage(WINTER_CAPACITY_FACTOR - 1);

function describeCapacity(bank: BatteryBank, requirement: BankRequirement): string {
  const { dailyWh, autonomyDays, energyAh, isWinter } = requirement;
  if (dailyWh === 0) return 'None of your appliances takes energy from the battery yet.';
  if (autonomyDays === 0) return 'You plug in every day, so it only has to last between hookups.';
  const days = bank.capacityAh < energyAh ? calculateAchievedDays(bank, requirement) : autonomyDays;
  const winterText = isWinter ? ` allows ${WINTER_MARGIN_TEXT} more for winter,` : '';
  return `Runs ${formatAmount(dailyWh, 'Wh')} a day for ${formatCount(days, 'day')} with no charging,${winterText} and keeps ${RESERVE_TEXT} in reserve.`;
}

function describeAdditions(additions: readonly BankFault[], requirement: BankRequirement): string {
  const { loads, inverterMinAh, energyAh } = requirement;
  const causes: string[] = [];
  if (additions.includes('batteryCurrentExceeded')) {
    const [largestLoad] = listRunningAppliances(loads);
    const loadText =
      largestLoad?.kind === 'AC' ? `your ${getShortName(largestLoad)}` : 'everything';
    causes.push(
      `it must supply ${formatRequirement(loads.dischargeCurrentA, 'A')} of current without cutting out when ${loadText} is on`,
    );
  }
  if (additions.includes('batteryBelowInverterMinimum')) {
    causes.push(`the inverter's maker asks for at least ${formatAmount(inverterMinAh, 'Ah')}`);
  }
  return `Daily use alone needs ${formatRequirement(energyAh, 'Ah')}, but ${causes.join(', and ')}.`;
}

function listSteps(bank: BatteryBank, requirement: BankRequirement): CalculationStep[] {
  const { dailyWh, autonomyDays, isWinter, energyAh, inverterMinAh, loads } = requirement;
  return [
    { label: 'Daily use', value: formatAmount(dailyWh, 'Wh') },
    { label: 'Days with no charging', value: `× ${autonomyDays}` },
    ...(isWinter ? [{ label: 'Winter allowance', value: `+ ${WINTER_MARGIN_TEXT}` }] : []),
    { label: 'Battery voltage', value: `÷ ${NOMINAL_VOLTAGE_V} V` },
    { label: `Keeping ${RESERVE_TEXT} in reserve`, value: `÷ ${USABLE_CAPACITY_FRACTION}` },
    { label: 'Capacity for your daily use', value: formatRequirement(energyAh, 'Ah') },
    ...(inverterMinAh > 0
      ? [{ label: "Inverter maker's minimum", value: formatAmount(inverterMinAh, 'Ah') }]
      : []),
    {
      label: `${bank.count} × ${formatAmount(bank.item.specifications.capacityAh, 'Ah')} holds`,
      value: formatAmount(bank.capacityAh, 'Ah'),
    },
    { label: 'Most current drawn at once', value: formatRequirement(loads.dischargeCurrentA, 'A') },
    { label: 'Current it can supply', value: formatAmount(bank.maxDischargeA, 'A', 1) },
  ];
}

/** `additions` are the faults of the bank that the daily energy alone would select. */
export function describeBattery(
  bank: BatteryBank,
  requirement: BankRequirement,
  additions: readonly BankFault[],
): SelectedComponent {
  const sentences = [describeCapacity(bank, requirement)];
  if (additions.length > 0) sentences.push(describeAdditions(additions, requirement));
  if (requirement.isWinter) {
    sentences.push(
      bank.item.specifications.selfHeating
        ? 'It heats itself, so it can charge in frost.'
        : 'It has no heater, so it goes in the heated living space.',
    );
  }
  const requiredAh = roundUp(Math.max(requirement.energyAh, requirement.inverterMinAh));
  return {
    role: 'battery',
    item: bank.item,
    qty: bank.count,
    title: MAIN_ROLE_LABELS.battery,
    headline: formatAmount(bank.capacityAh, 'Ah'),
    reason: sentences.join(' '),
    rating: { required: requiredAh, provided: bank.capacityAh, unit: 'Ah' },
    calculation: listSteps(bank, requirement),
  };
}
