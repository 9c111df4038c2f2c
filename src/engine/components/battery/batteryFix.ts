import type { Fix } from '../../diagnostic.types';
import { SYSTEM_TIER_LABELS } from '../../project/labels';
import type { BatteryBank } from '../selectedSystem.types';
import type { SelectionContext } from '../selection';
import { createUpgradeFix } from '../upgradeFix';
import {
  isBankAdequate,
  listBankFaults,
  listBanks,
  listTierBanks,
  selectBank,
} from './bankOptions';
import type { BankRequirement } from './bankRequirement';

/** Offers more of the same battery, else the tier's bank, else the top tier's larger bank. */
export function findBatteryFix(
  context: SelectionContext,
  bank: BatteryBank,
  requirement: BankRequirement,
): Fix | undefined {
  const { project, catalogue, retained } = context;
  const hasFaults = (candidate: BatteryBank): boolean =>
    listBankFaults(candidate, requirement).length > 0;
  const isImprovement = (candidate: BatteryBank): boolean =>
    !hasFaults(candidate) && (hasFaults(bank) || candidate.capacityAh > bank.capacityAh);
  const createFix = ({ item, count }: BatteryBank, isRecommended: boolean): Fix =>
    createUpgradeFix(context, { role: 'battery', item, qty: count, isRecommended });

  const extendedBank = selectBank(listBanks({ item: bank.item, qty: null }), requirement);
  if (catalogue.itemsBySku.has(bank.item.sku) && isBankAdequate(extendedBank, requirement)) {
    return createFix(extendedBank, false);
  }

  const tierBank = selectBank(
    listTierBanks(catalogue, project.systemTier, requirement),
    requirement,
  );
  if (isImprovement(tierBank)) return createFix(tierBank, true);

  const topTierBank = selectBank(listTierBanks(catalogue, 'topspec', requirement), requirement);
  if (!isImprovement(topTierBank)) return undefined;
  if (retained.battery.length > 0) return createFix(topTierBank, false);
  return {
    label: `Switch to ${SYSTEM_TIER_LABELS.topspec}`,
    changes: [{ kind: 'systemTier', systemTier: 'topspec' }],
  };
}
