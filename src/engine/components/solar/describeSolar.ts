import { ROOF_POWER_DENSITY_W_PER_M2, SOLAR_YIELD_FRACTION } from '../../energy/constants';
import { formatCount } from '../../format';
import { MAIN_ROLE_LABELS } from '../../project/labels';
import { roundDown } from '../../rounding';
import type { SelectedComponent } from '../component.types';
import { formatAmount, formatPercentage } from '../reasonText';
import type { SolarSystem } from '../selectedSystem.types';
import {
  calculateAreaM2,
  calculateColdVoltageV,
  calculateShortCircuitA,
  listControllerFaults,
} from './panelLayout';
import type { SolarRequirement } from './solarRequirement';

function describeStrings({ panelCount, seriesCount, parallelCount }: SolarSystem): string {
  if (panelCount === 1) return '1 panel';
  if (parallelCount === 1) return `${panelCount} in series`;
  return seriesCount === 1
    ? `${panelCount} in parallel`
    : `${parallelCount} strings of ${seriesCount}`;
}

export function describeArray(
  solar: SolarSystem,
  requirement: SolarRequirement,
): SelectedComponent {
  const { dailyWh, peakSunHours, requiredW, roofAreaM2, roofCapW } = requirement;
  const powerText = formatAmount(solar.powerW, 'W');
  const dailyText = formatAmount(dailyWh, 'Wh');
  const roofText = formatAmount(roofAreaM2, 'm²', 2);
  const areaText = formatAmount(calculateAreaM2(solar), 'm²', 2);
  const shareText =
    solar.powerW < requiredW ? `${roundDown((100 * solar.powerW) / requiredW)}% of ` : '';
  return {
    role: 'solarPanel',
    item: solar.panel,
    qty: solar.panelCount,
    title: MAIN_ROLE_LABELS.solarPanel,
    headline: powerText,
    reason: `Replaces ${shareText}your daily ${dailyText} in ${formatCount(peakSunHours, 'hour')} of good sun, and takes ${areaText} of your ${roofText} of roof.`,
    rating: { required: requiredW, provided: solar.powerW, unit: 'W' },
    calculation: [
      { label: 'Daily use', value: dailyText },
      { label: 'Hours of good sun a day', value: `÷ ${peakSunHours}` },
      {
        label: `Losing ${formatPercentage(1 - SOLAR_YIELD_FRACTION)} to heat, dirt and angle`,
        value: `÷ ${SOLAR_YIELD_FRACTION}`,
      },
      { label: 'Solar for your daily use', value: formatAmount(requiredW, 'W') },
      {
        label: `Limit for ${roofText} at ${ROOF_POWER_DENSITY_W_PER_M2} W per m²`,
        value: formatAmount(roofCapW, 'W'),
      },
      {
        label: `${solar.panelCount} × ${formatAmount(solar.panel.specifications.ratedPowerW, 'W')} gives`,
        value: powerText,
      },
    ],
  };
}

export function describeController(solar: SolarSystem): SelectedComponent {
  const { chargeCurrentA, maxPvVoltageV, maxPvShortCircuitA, nominalPvPowerW } =
    solar.controller.specifications;
  const powerText = formatAmount(solar.powerW, 'W');
  const coldVoltageText = formatAmount(calculateColdVoltageV(solar), 'V', 1);
  const isCompatible = listControllerFaults(solar, solar.controller).length === 0;
  return {
    role: 'solarController',
    item: solar.controller,
    qty: 1,
    title: MAIN_ROLE_LABELS.solarController,
    headline: `${chargeCurrentA} A`,
    reason: isCompatible
      ? `Charges the battery from your ${powerText} of solar, which reaches ${coldVoltageText} in a hard frost: below its ${maxPvVoltageV} V limit.`
      : `Your ${powerText} of solar is beyond this controller's limits.`,
    rating: { required: solar.powerW, provided: nominalPvPowerW, unit: 'W' },
    calculation: [
      { label: 'Panel wiring', value: describeStrings(solar) },
      { label: `Panel power (limit ${formatAmount(nominalPvPowerW, 'W')})`, value: powerText },
      { label: `Voltage at −25 °C (limit ${maxPvVoltageV} V)`, value: coldVoltageText },
      {
        label: `Short-circuit current (limit ${maxPvShortCircuitA} A)`,
        value: formatAmount(calculateShortCircuitA(solar), 'A', 1),
      },
    ],
  };
}
