import { listItems, type ItemOf } from '../../catalogue/catalogue';
import type { Diagnostic } from '../../diagnostic.types';
import { USABLE_CAPACITY_FRACTION } from '../../energy/constants';
import { formatCount } from '../../format';
import { MAIN_ROLE_LABELS } from '../../project/labels';
import { roundUp } from '../../rounding';
import type { SelectedComponent } from '../component.types';
import { formatAmount, formatPercentage } from '../reasonText';
import type { BatteryBank, Inverter } from '../selectedSystem.types';
import {
  EMPTY_SELECTION,
  requireSelected,
  selectByRating,
  selectRetained,
  type Selection,
  type SelectionContext,
} from '../selection';
import { createUpgradeFix, RECOMMENDED_BATTERY_FIX } from '../upgradeFix';

type MainsCharger = ItemOf<'mainsCharger'>;

const MIN_CHARGE_A_PER_AH = 0.1;

function getChargeA(charger: MainsCharger): number {
  return charger.specifications.chargeCurrentA;
}

function describeCharger(
  charger: MainsCharger,
  bank: BatteryBank,
  requiredA: number,
): SelectedComponent {
  const chargeA = getChargeA(charger);
  const capacityText = formatAmount(bank.capacityAh, 'Ah');
  const rechargeHours = roundUp((bank.capacityAh * USABLE_CAPACITY_FRACTION) / chargeA);
  return {
    role: 'mainsCharger',
    item: charger,
    qty: 1,
    title: MAIN_ROLE_LABELS.mainsCharger,
    headline: `${chargeA} A`,
    reason: `Refills your ${capacityText} of battery from its reserve in about ${formatCount(rechargeHours, 'hour')} on hookup.`,
    rating: { required: requiredA, provided: chargeA, unit: 'A' },
    calculation: [
      { label: 'Battery capacity', value: capacityText },
      {
        label: `${formatPercentage(MIN_CHARGE_A_PER_AH)} of that each hour`,
        value: `${requiredA} A`,
      },
      { label: 'This charger delivers', value: `${chargeA} A` },
    ],
  };
}

interface MainsChargerSizing {
  charger: MainsCharger;
  recommended: MainsCharger;
  bank: BatteryBank;
  hasInverterCharger: boolean;
}

function checkCharger(
  context: SelectionContext,
  { charger, recommended, bank, hasInverterCharger }: MainsChargerSizing,
): Diagnostic[] {
  const role = 'mainsCharger';
  const hasSuitableCharger = getChargeA(recommended) <= bank.maxChargeA;
  const fix = hasSuitableCharger
    ? createUpgradeFix(context, { role, item: recommended, isRecommended: true })
    : RECOMMENDED_BATTERY_FIX;
  if (getChargeA(charger) > bank.maxChargeA) {
    const message = `Your mains charger gives ${getChargeA(charger)} A, and the battery accepts only ${formatAmount(bank.maxChargeA, 'A', 1)}.`;
    const remedy = `Fit ${hasSuitableCharger ? 'a smaller mains charger, or ' : ''}a battery that accepts more current.`;
    return [{ code: 'mainsChargerTooLarge', severity: 'error', role, message, remedy, fix }];
  }
  if (!hasInverterCharger && getChargeA(charger) < getChargeA(recommended)) {
    const message = `Your mains charger gives ${getChargeA(charger)} A, and we recommend ${getChargeA(recommended)} A for this battery.`;
    const remedy = 'It is safe, but one night on hookup may not refill the battery.';
    return [{ code: 'mainsChargerUndersized', severity: 'warning', role, message, remedy, fix }];
  }
  return [];
}

/** The output is treated as fixed, so a charger above the bank's limit is a last resort. */
function recommendCharger(
  items: readonly MainsCharger[],
  bank: BatteryBank,
  requiredA: number,
): MainsCharger {
  const permittedItems = items.filter((item) => getChargeA(item) <= bank.maxChargeA);
  return requireSelected(
    selectByRating(permittedItems, requiredA, getChargeA) ?? selectByRating(items, 0, getChargeA),
    'mainsCharger',
  );
}

export function selectMainsCharger(
  context: SelectionContext,
  bank: BatteryBank,
  inverter: Inverter | null,
): Selection<MainsCharger | null> {
  const { project, catalogue, retained } = context;
  const hasInverterCharger = inverter?.category === 'inverterCharger';
  if (hasInverterCharger && retained.mainsCharger.length === 0) return EMPTY_SELECTION;

  const requiredA = roundUp(bank.capacityAh * MIN_CHARGE_A_PER_AH);
  const tierItems = listItems(catalogue, 'mainsCharger', project.systemTier);
  const recommended = recommendCharger(tierItems, bank, requiredA);
  const charger = selectRetained(retained.mainsCharger, requiredA, getChargeA) ?? recommended;
  return {
    value: charger,
    components: [describeCharger(charger, bank, requiredA)],
    diagnostics: checkCharger(context, { charger, recommended, bank, hasInverterCharger }),
  };
}
