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

/** Offers an array as good as the recommended one, reusing the builder's parts where it can. */
export function findArrayFix(
  context: SelectionContext,
  { recommended, requirement }: SolarSizing,
): Fix | undefined {
  if (!recommended) return undefined;
  const targetW = Math.min(requirement.requiredW, recommended.powerW);
  const upgrade =
    listReuseOptions(context)
      .flatMap((parts) => findSolarSystem(context, parts, requirement) ?? [])
      .find(
        (solar) =>
          solar.powerW >= targetW && fitsRoof(solar, requirement) && countSolarFaults(solar) === 0,
      ) ?? recommended;
  const { panel, panelCount, controller } = upgrade;
  const isRecommended = upgrade === recommended;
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
