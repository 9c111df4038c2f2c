import type { Diagnostic, Fix } from '../../diagnostic.types';
import type { Loads } from '../../energy/loads';
import { formatList } from '../../format';
import type { Appliance } from '../../project/appliance.schema';
import { createHookupOnlyFix, findExcessAppliances } from './hookupOnlyFix';
import { formatAmount } from '../reasonText';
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

function listExcessAppliances({ specifications }: Inverter, loads: Loads): Appliance[] {
  const limitW = specifications.continuousPowerW / INVERTER_HEADROOM_FACTOR;
  return findExcessAppliances(loads.acAppliances, limitW);
}

/** Upgrades to the recommended unit, and takes off the battery whatever that unit cannot run. */
function createOverloadFix(
  context: SelectionContext,
  { inverter, recommended, loads }: InverterSizing,
): Fix {
  if (recommended.specifications.continuousPowerW <= inverter.specifications.continuousPowerW) {
    return createHookupOnlyFix(listExcessAppliances(inverter, loads));
  }
  const upgrade = createUpgradeFix(context, {
    role: 'inverter',
    item: recommended,
    isRecommended: true,
  });
  const { changes } = createHookupOnlyFix(listExcessAppliances(recommended, loads));
  if (changes.length === 0) return upgrade;
  return {
    label: 'Upgrade, and use the rest only on hookup',
    changes: [...upgrade.changes, ...changes],
  };
}

function reportOverload(context: SelectionContext, sizing: InverterSizing): Diagnostic {
  const { inverter, recommended, loads, requiredW } = sizing;
  const { continuousPowerW } = inverter.specifications;
  const names = listExcessAppliances(inverter, loads).map(({ name }) => name);
  const isLargest = continuousPowerW >= recommended.specifications.continuousPowerW;
  return {
    code: 'inverterOverload',
    severity: 'error',
    role: 'inverter',
    message:
      `With ${formatList(names) || 'induction cooking'} you need ${formatAmount(requiredW, 'W')}, and ` +
      `${inverter === recommended ? 'our largest' : 'your'} inverter delivers ${formatAmount(continuousPowerW, 'W')}.`,
    remedy: isLargest
      ? 'Use your most powerful appliances only on hookup or one at a time, or choose lower-power models.'
      : 'Fit a larger inverter, or use your most powerful appliances only on hookup.',
    fix: createOverloadFix(context, sizing),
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
