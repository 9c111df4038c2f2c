import type { Diagnostic } from '../../diagnostic.types';
import { calculatePeakW, type Loads } from '../../energy/loads';
import { createHookupOnlyFix, findExcessAppliances } from '../hookupOnlyFix';
import { formatAmount, summariseNames } from '../reasonText';
import type { Inverter } from '../selectedSystem.types';
import type { SelectionContext } from '../selection';
import { createUpgradeFix } from '../upgradeFix';
import { INVERTER_HEADROOM_FACTOR } from './inverterRequirement';

interface InverterSizing {
  inverter: Inverter;
  recommended: Inverter;
  loads: Loads;
  requiredW: number;
}

function reportOverload(
  context: SelectionContext,
  { inverter, recommended, loads, requiredW }: InverterSizing,
): Diagnostic {
  const { continuousPowerW } = inverter.specifications;
  const limitW = continuousPowerW / INVERTER_HEADROOM_FACTOR;
  const excessAppliances = findExcessAppliances(loads.acAppliances, limitW, calculatePeakW);
  const cause = summariseNames(excessAppliances.map(({ name }) => name)) || 'induction cooking';
  const hasUpgrade = recommended.specifications.continuousPowerW > continuousPowerW;
  return {
    code: 'inverterOverload',
    severity: 'error',
    role: 'inverter',
    message:
      `With ${cause} you need a ${formatAmount(requiredW, 'W')} inverter, and ` +
      `${inverter === recommended ? 'our largest' : 'yours'} delivers ${formatAmount(continuousPowerW, 'W')}.`,
    remedy: hasUpgrade
      ? 'Fit a larger inverter, or use your most powerful appliances only on hookup.'
      : 'Use your most powerful appliances only on hookup or one at a time, or choose lower-power models.',
    fix: hasUpgrade
      ? createUpgradeFix(context, { role: 'inverter', item: recommended, isRecommended: true })
      : createHookupOnlyFix(excessAppliances),
  };
}

export function checkInverter(context: SelectionContext, sizing: InverterSizing): Diagnostic[] {
  const { name, specifications } = sizing.inverter;
  const diagnostics: Diagnostic[] = [];
  if (specifications.continuousPowerW < sizing.requiredW) {
    diagnostics.push(reportOverload(context, sizing));
  }
  if (specifications.requiresInstallerReview) {
    diagnostics.push({
      code: 'installerReviewRequired',
      severity: 'warning',
      role: 'inverter',
      message: `The ${name} draws up to ${formatAmount(specifications.designCurrentA, 'A')}, and we have not confirmed its fuse and cable figures.`,
      remedy: 'Have a professional installer check this build before you order.',
    });
  }
  return diagnostics;
}
