import { calculatePeakW, type SimultaneousLoad } from '../../energy/loads';
import { MAIN_ROLE_LABELS } from '../../project/labels';
import type { CalculationStep, SelectedComponent } from '../component.types';
import {
  describeQuantity,
  formatAmount,
  formatPercentage,
  getShortName,
  summariseNames,
} from '../reasonText';
import type { Inverter } from '../selectedSystem.types';
import { addHeadroom, INVERTER_HEADROOM_FACTOR } from './inverterRequirement';

const HEADROOM_TEXT = formatPercentage(INVERTER_HEADROOM_FACTOR - 1);

function describeLoad(continuousW: number, load: SimultaneousLoad, requiredW: number): string {
  const requiredText = formatAmount(requiredW, 'W');
  if (requiredW === 0) return 'None of your appliances needs 230 V from the battery yet.';
  if (continuousW < requiredW) {
    return `Delivers ${formatAmount(continuousW, 'W')}, short of the ${requiredText} that you need.`;
  }
  if (requiredW > addHeadroom(load.powerW)) {
    return `Induction cooking needs at least ${requiredText}, which also covers your other 230 V appliances.`;
  }
  const names = summariseNames(load.appliances.map(getShortName));
  const together = load.appliances.length > 1 ? ' together' : '';
  const hasSurge = load.appliances.some(({ surgeFactor }) => surgeFactor > 1);
  const loadText = `${formatAmount(load.powerW, 'W')}${hasSurge ? ' at start-up' : ''}`;
  return `Runs your ${names}${together} (${loadText}), with at least ${HEADROOM_TEXT} to spare.`;
}

function listSteps(
  inverter: Inverter,
  load: SimultaneousLoad,
  requiredW: number,
): CalculationStep[] {
  const { continuousPowerW, apparentPowerVa } = inverter.specifications;
  const loadWithHeadroomW = addHeadroom(load.powerW);
  const steps = load.appliances.map((appliance) => ({
    label: `${describeQuantity(appliance, appliance.qty)}${appliance.surgeFactor > 1 ? ', at start-up' : ''}`,
    value: formatAmount(calculatePeakW(appliance), 'W'),
  }));
  steps.push(
    { label: 'Most that runs at once', value: formatAmount(load.powerW, 'W') },
    { label: `With ${HEADROOM_TEXT} to spare`, value: formatAmount(loadWithHeadroomW, 'W') },
  );
  if (requiredW > loadWithHeadroomW) {
    steps.push({ label: 'Minimum for induction cooking', value: formatAmount(requiredW, 'W') });
  }
  const nameNote = apparentPowerVa > continuousPowerW ? ' (its name gives VA, not watts)' : '';
  steps.push({
    label: `This inverter delivers${nameNote}`,
    value: formatAmount(continuousPowerW, 'W'),
  });
  return steps;
}

export function describeInverter(
  inverter: Inverter,
  load: SimultaneousLoad,
  requiredW: number,
): SelectedComponent {
  const { continuousPowerW, chargerCurrentA } = inverter.specifications;
  const chargerText =
    chargerCurrentA > 0
      ? ` On hookup it also charges the battery at up to ${chargerCurrentA} A.`
      : '';
  return {
    role: 'inverter',
    item: inverter,
    qty: 1,
    title: MAIN_ROLE_LABELS.inverter,
    headline: formatAmount(continuousPowerW, 'W'),
    reason: describeLoad(continuousPowerW, load, requiredW) + chargerText,
    rating: { required: requiredW, provided: continuousPowerW, unit: 'W' },
    calculation: listSteps(inverter, load, requiredW),
  };
}
