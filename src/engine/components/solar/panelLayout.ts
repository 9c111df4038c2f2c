import type { ItemOf } from '../../catalogue/catalogue';
import { LIMITS } from '../../project/limits';
import { removeFloatError } from '../../rounding';
import type { RetainedPart } from '../retainedParts';
import type { PanelLayout } from '../selectedSystem.types';
import { listCounts } from '../selection';
import type { SolarRequirement } from './solarRequirement';

/** Open-circuit voltage at −25 °C relative to 25 °C, at −0.35% per °C. */
const COLD_VOLTAGE_FACTOR = 1.175;
/** Below this a hot string does not start the controller. */
export const MIN_STRING_VOLTAGE_V = 20;
/** A third string would need string fuses. */
const MAX_STRING_COUNT = 2;
const MM2_PER_M2 = 1e6;

/** A limit of the controller that the array exceeds. Each is also a diagnostic's code. */
export type ControllerFault =
  'solarVoltageExceeded' | 'solarCurrentExceeded' | 'solarPowerExceeded';

export function listLayouts({ item, qty }: RetainedPart<ItemOf<'solarPanel'>>): PanelLayout[] {
  const layouts: PanelLayout[] = [];
  for (const panelCount of listCounts(qty, LIMITS.panelCount.max)) {
    const powerW = panelCount * item.specifications.ratedPowerW;
    for (let parallelCount = 1; parallelCount <= MAX_STRING_COUNT; parallelCount += 1) {
      if (panelCount % parallelCount !== 0) continue;
      const seriesCount = panelCount / parallelCount;
      layouts.push({ panel: item, seriesCount, parallelCount, panelCount, powerW });
    }
  }
  return layouts;
}

export function calculateColdVoltageV({ panel, seriesCount }: PanelLayout): number {
  return removeFloatError(
    seriesCount * panel.specifications.openCircuitVoltageV * COLD_VOLTAGE_FACTOR,
  );
}

export function calculateStringVoltageV({ panel, seriesCount }: PanelLayout): number {
  return removeFloatError(seriesCount * panel.specifications.maxPowerVoltageV);
}

export function calculateShortCircuitA({ panel, parallelCount }: PanelLayout): number {
  return parallelCount * panel.specifications.shortCircuitCurrentA;
}

export function calculateAreaM2({ panel, panelCount }: PanelLayout): number {
  return (panelCount * panel.specifications.lengthMm * panel.specifications.widthMm) / MM2_PER_M2;
}

export function fitsRoof(layout: PanelLayout, { roofAreaM2, roofCapW }: SolarRequirement): boolean {
  return layout.powerW <= roofCapW && calculateAreaM2(layout) <= roofAreaM2;
}

export function canStartController(layout: PanelLayout): boolean {
  return calculateStringVoltageV(layout) >= MIN_STRING_VOLTAGE_V;
}

export function listControllerFaults(
  layout: PanelLayout,
  { specifications }: ItemOf<'solarController'>,
): ControllerFault[] {
  const faults: ControllerFault[] = [];
  if (calculateColdVoltageV(layout) >= specifications.maxPvVoltageV)
    faults.push('solarVoltageExceeded');
  if (calculateShortCircuitA(layout) > specifications.maxPvShortCircuitA)
    faults.push('solarCurrentExceeded');
  if (layout.powerW > specifications.nominalPvPowerW) faults.push('solarPowerExceeded');
  return faults;
}
