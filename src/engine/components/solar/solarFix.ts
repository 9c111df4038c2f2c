import type { Fix } from '../../diagnostic.types';
import { formatAmount } from '../reasonText';
import type { SolarSystem } from '../selectedSystem.types';
import type { SelectionContext } from '../selection';
import { createReplacementChange, createUpgradeFix } from '../upgradeFix';
import { fitsRoof } from './panelLayout';
import { countSolarFaults, findSolarSystem, type RetainedSolarParts } from './solarOptions';
import type { SolarRequirement } from './solarRequirement';

export interface SolarSizing {
  solar: SolarSystem | undefined;
  /** The selection without retained parts. */
  recommended: SolarSystem | undefined;
  requirement: SolarRequirement;
}

const REMOVAL_FIX: Fix = {
  label: 'Plan without these panels',
  changes: [{ kind: 'partChoices', partChoices: { solarPanel: null } }],
};

/** Lists what an upgrade could keep of the current parts, the most first. */
function listReuseOptions({ catalogue, retained }: SelectionContext): RetainedSolarParts[] {
  const solarPanel = retained.solarPanel
    .filter(({ item }) => catalogue.itemsBySku.has(item.sku))
    .map(({ item }) => ({ item, qty: null }));
  const { solarController } = retained;
  return [
    { solarPanel, solarController },
    { solarPanel, solarController: [] },
    { solarPanel: [], solarController },
  ].filter((parts) => parts.solarPanel.length + parts.solarController.length > 0);
}

function createArrayFix(
  context: SelectionContext,
  { panel, panelCount, controller }: SolarSystem,
  isRecommended: boolean,
): Fix {
  return {
    label: `Switch to ${panelCount} × ${formatAmount(panel.specifications.ratedPowerW, 'W')} of solar`,
    changes: [
      createReplacementChange(context, {
        role: 'solarPanel',
        item: panel,
        qty: panelCount,
        isRecommended,
      }),
      createReplacementChange(context, {
        role: 'solarController',
        item: controller,
        isRecommended,
      }),
    ],
  };
}

/** Offers an array as good as the recommended one, reusing the builder's parts where it can. */
export function findArrayFix(
  context: SelectionContext,
  { solar, recommended, requirement }: SolarSizing,
): Fix | undefined {
  const targetW = Math.min(requirement.requiredW, recommended?.powerW ?? 0);
  const reusedArray = listReuseOptions(context)
    .flatMap((parts) => findSolarSystem(context, parts, requirement) ?? [])
    .find(
      (array) =>
        array.powerW >= targetW && fitsRoof(array, requirement) && countSolarFaults(array) === 0,
    );
  if (reusedArray) return createArrayFix(context, reusedArray, false);
  if (recommended) return createArrayFix(context, recommended, true);

  // No array fits the roof, or none is needed. Paid panels stay in the plan.
  const isPaid = context.project.orderedLines.some(({ sku }) => sku === solar?.panel.sku);
  return isPaid ? undefined : REMOVAL_FIX;
}

/** Offers a controller that suits the current panels, else another array. */
export function findControllerFix(context: SelectionContext, sizing: SolarSizing): Fix | undefined {
  const parts = { solarPanel: context.retained.solarPanel, solarController: [] };
  const upgrade = findSolarSystem(context, parts, sizing.requirement);
  if (!upgrade || countSolarFaults(upgrade) > 0) return findArrayFix(context, sizing);
  return createUpgradeFix(context, {
    role: 'solarController',
    item: upgrade.controller,
    isRecommended: true,
  });
}
