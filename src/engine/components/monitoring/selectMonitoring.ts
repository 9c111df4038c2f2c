import type { ItemOf } from '../../catalogue/catalogue';
import type { Diagnostic } from '../../diagnostic.types';
import { MONITOR_TIER_LABELS } from '../../project/labels';
import { formatAmount, formatRequirement } from '../reasonText';
import type { Monitoring } from '../selectedSystem.types';
import type { Selection, SelectionContext } from '../selection';
import { createUpgradeFix } from '../upgradeFix';
import { describeMonitoring } from './describeMonitoring';
import { getShuntA, selectGxDevices, selectShunt, selectShuntOfType } from './monitorDevices';

function checkShuntRating(
  context: SelectionContext,
  { shunt }: Monitoring,
  mainCurrentA: number,
): Diagnostic[] {
  if (!shunt || getShuntA(shunt) >= mainCurrentA) return [];
  const upgrade = selectShuntOfType(context, 'shunt', mainCurrentA);
  return [
    {
      code: 'shuntOverload',
      severity: 'error',
      role: 'monitor',
      message: `Your system can draw ${formatRequirement(mainCurrentA, 'A')}, and the ${shunt.name} carries ${formatAmount(getShuntA(shunt), 'A')}.`,
      remedy: 'Fit a larger shunt, or switch off your most powerful appliances.',
      fix:
        getShuntA(upgrade) >= mainCurrentA
          ? createUpgradeFix(context, { role: 'monitor', item: upgrade, isRecommended: false })
          : undefined,
    },
  ];
}

/** Explains why the monitor tier has had no effect: a retained device outranks it. */
function checkMonitorTier(
  context: SelectionContext,
  monitoring: Monitoring,
  mainCurrentA: number,
): Diagnostic[] {
  const { monitorTier } = context.project;
  const device = monitoring.touchscreen ?? monitoring.shunt;
  if (!device || device.specifications.monitorTier === monitorTier) return [];
  const canAddDisplay = monitorTier === 'compact' && !monitoring.touchscreen;
  const item = selectShuntOfType(context, 'shuntWithDisplay', mainCurrentA);
  return [
    {
      code: 'monitorRetained',
      severity: 'info',
      role: 'monitor',
      message: `You picked “${MONITOR_TIER_LABELS[monitorTier]}”, but your plan keeps your ${device.name}.`,
      remedy: canAddDisplay
        ? 'It shows the same readings on your phone. A compact display would replace it.'
        : 'It does the same job, so you need no other monitor.',
      fix: canAddDisplay
        ? createUpgradeFix(context, { role: 'monitor', item, isRecommended: false })
        : undefined,
    },
  ];
}

export function selectMonitoring(
  context: SelectionContext,
  bms: ItemOf<'bms'> | null,
  mainCurrentA: number,
): Selection<Monitoring> {
  const monitoring = {
    shunt: selectShunt(context, bms, mainCurrentA),
    ...selectGxDevices(context),
  };
  return {
    value: monitoring,
    components: describeMonitoring(monitoring, mainCurrentA),
    diagnostics: [
      ...checkShuntRating(context, monitoring, mainCurrentA),
      ...checkMonitorTier(context, monitoring, mainCurrentA),
    ],
  };
}
