import { MAX_AUTONOMY_DAYS } from '../components/battery/bankRequirement';
import { formatCount } from '../format';
import { SYSTEM_TIER_LABELS } from '../project/labels';
import { SYSTEM_TIERS, type Project } from '../project/project.schema';
import type { SavingCandidate } from './saving.types';

const GAS_COOKING: SavingCandidate = {
  id: 'gasCooking',
  title: 'Cook on gas',
  tradeOff:
    'You give up induction, and need a gas hob, bottle and locker, which this saving does not count.',
  changes: [{ kind: 'answers', answers: { cooking: 'gas' } }],
};

const PHONE_MONITOR: SavingCandidate = {
  id: 'phoneMonitor',
  title: 'Check the battery on your phone',
  tradeOff: 'You have no display on the wall.',
  changes: [{ kind: 'monitorTier', monitorTier: 'shunt' }],
};

/** Lists single changes to the answers and tiers. */
export function listProjectCandidates(project: Project): SavingCandidate[] {
  const candidates: SavingCandidate[] = [];
  if (project.cooking === 'induction') candidates.push(GAS_COOKING);
  if (project.monitorTier !== 'shunt') candidates.push(PHONE_MONITOR);

  const systemTier = SYSTEM_TIERS[SYSTEM_TIERS.indexOf(project.systemTier) - 1];
  if (systemTier) {
    candidates.push({
      id: 'lowerTier',
      title: `Switch to the ${SYSTEM_TIER_LABELS[systemTier]} system`,
      tradeOff:
        systemTier === 'budget'
          ? 'It runs the same appliances, with simpler parts and more separate pieces to wire.'
          : 'It runs the same appliances, but without a separate BMS to control the chargers.',
      changes: [{ kind: 'systemTier', systemTier }],
    });
  }

  const offGridDays = project.offGridDays - 1;
  if (offGridDays >= 1 && offGridDays < MAX_AUTONOMY_DAYS) {
    candidates.push({
      id: 'fewerOffGridDays',
      title: 'Plug in one day sooner',
      tradeOff: `The battery is sized for ${formatCount(offGridDays, 'day')} without hookup instead of ${project.offGridDays}.`,
      changes: [{ kind: 'answers', answers: { offGridDays } }],
    });
  }
  return candidates;
}
