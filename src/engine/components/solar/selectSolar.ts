import type { SolarSystem } from '../selectedSystem.types';
import type { Selection, SelectionContext } from '../selection';
import { checkSolarLimits } from './checkSolarLimits';
import { checkSolarSize } from './checkSolarSize';
import { describeArray, describeController } from './describeSolar';
import { findSolarSystem, NO_RETAINED_SOLAR_PARTS } from './solarOptions';
import type { SolarRequirement } from './solarRequirement';

export function selectSolar(
  context: SelectionContext,
  requirement: SolarRequirement,
): Selection<SolarSystem | null> {
  const { retained } = context;
  const hasRetainedPart = retained.solarPanel.length + retained.solarController.length > 0;
  const recommended = findSolarSystem(context, NO_RETAINED_SOLAR_PARTS, requirement);
  const solar = hasRetainedPart ? findSolarSystem(context, retained, requirement) : recommended;
  const sizing = { solar, recommended, requirement };
  return {
    value: solar ?? null,
    components: solar ? [describeArray(solar, requirement), describeController(solar)] : [],
    diagnostics: [...checkSolarLimits(context, sizing), ...checkSolarSize(context, sizing)],
  };
}
