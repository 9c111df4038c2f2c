import type { Diagnostic } from '../../diagnostic.types';
import { formatAmount } from '../reasonText';
import type { SelectionContext } from '../selection';
import { fitsRoof } from './panelLayout';
import { findArrayFix, type SolarSizing } from './solarFix';

export const ROOF_LIMITS_SOLAR_CODE = 'roofLimitsSolar';

export function checkSolarSize(context: SelectionContext, sizing: SolarSizing): Diagnostic[] {
  const { solar, recommended, requirement } = sizing;
  const installedW = solar?.powerW ?? 0;
  const recommendedW = recommended?.powerW ?? 0;
  const achievableW = Math.max(installedW, recommendedW);
  const requiredText = formatAmount(requirement.requiredW, 'W');
  const roofText = formatAmount(requirement.roofAreaM2, 'm²', 2);
  const diagnostics: Diagnostic[] = [];

  if (achievableW < requirement.requiredW) {
    const limitText =
      achievableW > 0
        ? `the most that we can fit on ${roofText} is ${formatAmount(achievableW, 'W')}`
        : `no suitable panel fits on ${roofText}`;
    diagnostics.push({
      code: ROOF_LIMITS_SOLAR_CODE,
      severity: 'warning',
      role: 'solarPanel',
      message: 'Roof limits solar; charging relies on alternator',
      remedy: `A day's use needs ${requiredText} of panels, and ${limitText}. Drive or plug in to make up the rest.`,
    });
  }
  if (installedW < Math.min(requirement.requiredW, recommendedW)) {
    const hasRetainedPanels = context.retained.solarPanel.length > 0;
    diagnostics.push({
      code: 'solarUndersized',
      severity: 'warning',
      role: hasRetainedPanels ? 'solarPanel' : 'solarController',
      message: `${hasRetainedPanels ? 'You have' : 'Your solar controller limits you to'} ${formatAmount(installedW, 'W')} of panels, and a day's use needs ${requiredText}.`,
      remedy: 'Your roof has room for more solar. Without it, drive or plug in more often.',
      fix: findArrayFix(context, sizing),
    });
  }
  if (solar && !fitsRoof(solar, requirement)) {
    diagnostics.push({
      code: 'solarExceedsRoof',
      severity: 'warning',
      role: 'solarPanel',
      message: `${formatAmount(installedW, 'W')} of panels is more than we would fit on your ${roofText} of roof.`,
      remedy: 'Measure the free roof again and update your answers, or fit fewer panels.',
      fix: findArrayFix(context, sizing),
    });
  }
  return diagnostics;
}
