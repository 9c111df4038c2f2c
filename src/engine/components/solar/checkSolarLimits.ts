import type { Diagnostic } from '../../diagnostic.types';
import { formatAmount, formatRequirement } from '../reasonText';
import type { SolarSystem } from '../selectedSystem.types';
import type { SelectionContext } from '../selection';
import {
  calculateColdVoltageV,
  calculateShortCircuitA,
  calculateStringVoltageV,
  canStartController,
  listControllerFaults,
  MIN_STRING_VOLTAGE_V,
  type ControllerFault,
} from './panelLayout';
import { findArrayFix, findControllerFix, type SolarSizing } from './solarFix';

function describeFault(fault: ControllerFault, solar: SolarSystem): string {
  const { maxPvVoltageV, maxPvShortCircuitA, nominalPvPowerW } = solar.controller.specifications;
  switch (fault) {
    case 'solarVoltageExceeded':
      return `Your panels reach ${formatRequirement(calculateColdVoltageV(solar), 'V')} in a hard frost, which would destroy a ${maxPvVoltageV} V solar controller.`;
    case 'solarCurrentExceeded':
      return `Your panels can give ${formatRequirement(calculateShortCircuitA(solar), 'A')}, and the solar controller accepts ${maxPvShortCircuitA} A.`;
    case 'solarPowerExceeded':
      return `You have ${formatRequirement(solar.powerW, 'W')} of panels, and the solar controller is rated for ${formatAmount(nominalPvPowerW, 'W')}.`;
  }
}

/** Swapped or mistyped label figures would understate the voltage and current checks. */
function hasConsistentRatings({ panel: { specifications } }: SolarSystem): boolean {
  return (
    specifications.maxPowerVoltageV < specifications.openCircuitVoltageV &&
    specifications.maxPowerCurrentA <= specifications.shortCircuitCurrentA
  );
}

export function checkSolarLimits(context: SelectionContext, sizing: SolarSizing): Diagnostic[] {
  const { solar } = sizing;
  if (!solar) return [];
  const diagnostics = listControllerFaults(solar, solar.controller).map((fault): Diagnostic => ({
    code: fault,
    severity: 'error',
    role: 'solarController',
    message: describeFault(fault, solar),
    remedy: 'Fit a controller with a higher rating, or fewer or smaller panels.',
    fix: findControllerFix(context, sizing),
  }));
  if (!canStartController(solar)) {
    diagnostics.push({
      code: 'solarVoltageTooLow',
      severity: 'error',
      role: 'solarPanel',
      message: `Your solar works at ${formatAmount(calculateStringVoltageV(solar), 'V', 2)}, and the controller needs ${MIN_STRING_VOLTAGE_V} V to charge on a hot day.`,
      remedy: 'Add another identical panel in series, or fit a higher-voltage panel.',
      fix: findControllerFix(context, sizing),
    });
  }
  if (!hasConsistentRatings(solar)) {
    diagnostics.push({
      code: 'panelRatingsInconsistent',
      severity: 'error',
      role: 'solarPanel',
      message: `The figures for ${solar.panel.name} do not agree with each other, so we cannot check the controller.`,
      remedy:
        "Copy them again from the panel's label. Voc is higher than Vmp, and Vmp × Isc is more than the watts.",
      fix: findArrayFix(context, sizing),
    });
  }
  return diagnostics;
}
