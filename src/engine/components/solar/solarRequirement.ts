import { ROOF_POWER_DENSITY_W_PER_M2, SOLAR_YIELD_FRACTION } from '../../energy/constants';
import type { Climate, Project } from '../../project/project.schema';
import { roundDown, roundUp } from '../../rounding';

const PEAK_SUN_HOURS: Record<Climate, number> = { mild: 3, winter: 1 };

export interface SolarRequirement {
  dailyWh: number;
  peakSunHours: number;
  /** The array that replaces `dailyWh`, before the roof's cap. */
  requiredW: number;
  roofAreaM2: number;
  roofCapW: number;
}

export function calculateSolarRequirement(
  { climate, roofAreaM2 }: Project,
  dailyWh: number,
): SolarRequirement {
  const peakSunHours = PEAK_SUN_HOURS[climate];
  return {
    dailyWh,
    peakSunHours,
    requiredW: roundUp(dailyWh / (peakSunHours * SOLAR_YIELD_FRACTION)),
    roofAreaM2,
    roofCapW: roundDown(roofAreaM2 * ROOF_POWER_DENSITY_W_PER_M2),
  };
}
