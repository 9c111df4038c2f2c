import { listItems, type Catalogue, type ItemOf } from '../../catalogue/catalogue';
import { findMinimum } from '../../collections';
import { memoise } from '../../memoise';
import type { SystemTier } from '../../project/project.schema';
import type { RetainedParts } from '../retainedParts';
import type { PanelLayout, SolarSystem } from '../selectedSystem.types';
import { requireSelected, type SelectionContext } from '../selection';
import { canStartController, fitsRoof, listControllerFaults, listLayouts } from './panelLayout';
import type { SolarRequirement } from './solarRequirement';

type Controller = ItemOf<'solarController'>;
export type RetainedSolarParts = Pick<RetainedParts, 'solarPanel' | 'solarController'>;

export const NO_RETAINED_SOLAR_PARTS: RetainedSolarParts = { solarPanel: [], solarController: [] };

export function countSolarFaults(solar: SolarSystem): number {
  return listControllerFaults(solar, solar.controller).length + (canStartController(solar) ? 0 : 1);
}

function calculateShortfallW({ powerW }: PanelLayout, { requiredW }: SolarRequirement): number {
  return Math.max(0, requiredW - powerW);
}

/** Orders by shortfall, then price. A single string wins a tie because it needs no splitters. */
function getPreferenceKey(solar: SolarSystem, requirement: SolarRequirement): number[] {
  const pricePence =
    solar.panelCount * solar.panel.unitPricePence + solar.controller.unitPricePence;
  return [calculateShortfallW(solar, requirement), pricePence, solar.parallelCount, -solar.powerW];
}

function findCompatibleController(
  layout: PanelLayout,
  controllers: readonly Controller[],
): Controller | undefined {
  return controllers.find((controller) => listControllerFaults(layout, controller).length === 0);
}

function findClosestController(
  layout: PanelLayout,
  controllers: readonly Controller[],
): Controller {
  const controller =
    findCompatibleController(layout, controllers) ??
    findMinimum(controllers, (candidate) => [
      listControllerFaults(layout, candidate).length,
      -candidate.specifications.nominalPvPowerW,
    ]);
  return requireSelected(controller, 'solarController');
}

/** In ascending price. */
function listTierControllers(catalogue: Catalogue, tier: SystemTier): Controller[] {
  return [...listItems(catalogue, 'solarController', tier)].sort(
    (a, b) => a.unitPricePence - b.unitPricePence,
  );
}

/** Lists each layout of the tier's panels with the first of `controllers` that suits it. */
function listArrays(
  catalogue: Catalogue,
  tier: SystemTier,
  controllers: readonly Controller[] = listTierControllers(catalogue, tier),
): SolarSystem[] {
  return listItems(catalogue, 'solarPanel', tier)
    .flatMap((item) => listLayouts({ item, qty: null }))
    .filter(canStartController)
    .flatMap((layout) => {
      const controller = findCompatibleController(layout, controllers);
      return controller ? [{ ...layout, controller }] : [];
    });
}

const getArraysByTier = memoise((catalogue: Catalogue): Record<SystemTier, SolarSystem[]> => ({
  budget: listArrays(catalogue, 'budget'),
  premium: listArrays(catalogue, 'premium'),
  topspec: listArrays(catalogue, 'topspec'),
}));

function selectNewArray(
  arrays: readonly SolarSystem[],
  requirement: SolarRequirement,
): SolarSystem | undefined {
  if (requirement.requiredW === 0) return undefined;
  return findMinimum(
    arrays.filter((solar) => fitsRoof(solar, requirement)),
    (solar) => getPreferenceKey(solar, requirement),
  );
}

/** Retained panels stay in the plan even when they exceed a limit: a diagnostic reports it. */
function selectRetainedArray(
  parts: RetainedParts['solarPanel'],
  controllers: readonly Controller[],
  requirement: SolarRequirement,
): SolarSystem | undefined {
  const candidates = parts
    .flatMap(listLayouts)
    .map((layout) => ({ ...layout, controller: findClosestController(layout, controllers) }));
  return findMinimum(candidates, (solar) => [
    countSolarFaults(solar),
    fitsRoof(solar, requirement) ? 0 : solar.powerW,
    calculateShortfallW(solar, requirement),
    parts.findIndex(({ item }) => item === solar.panel),
    ...getPreferenceKey(solar, requirement),
  ]);
}

/** Selects the array and controller. A role without a retained part uses the tier's items. */
export function findSolarSystem(
  { project, catalogue }: SelectionContext,
  retained: RetainedSolarParts,
  requirement: SolarRequirement,
): SolarSystem | undefined {
  const tier = project.systemTier;
  const retainedControllers = retained.solarController.map(({ item }) => item);
  const hasRetainedController = retainedControllers.length > 0;
  if (retained.solarPanel.length > 0) {
    const controllers = hasRetainedController
      ? retainedControllers
      : listTierControllers(catalogue, tier);
    return selectRetainedArray(retained.solarPanel, controllers, requirement);
  }
  const arrays = hasRetainedController
    ? listArrays(catalogue, tier, retainedControllers)
    : getArraysByTier(catalogue)[tier];
  return selectNewArray(arrays, requirement);
}
