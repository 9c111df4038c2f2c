import { MAX_AUTONOMY_DAYS } from '../components/battery/bankRequirement';
import { formatCount } from '../format';
import type { Plan } from '../plan.types';
import { SYSTEM_TIER_LABELS } from '../project/labels';
import { SYSTEM_TIERS, type Project, type SystemTier } from '../project/project.schema';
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

const TIER_TRADE_OFFS: Record<SystemTier, string> = {
  budget: 'It runs the same appliances, with simpler parts and more separate pieces to wire.',
  premium: 'It runs the same appliances, on batteries with their protection built in.',
  topspec: 'It runs the same appliances, but its batteries have no heater and need a separate BMS.',
};

function listTierCandidates(project: Project, { components }: Plan): SavingCandidate[] {
  const keepsBattery = components.some(
    ({ role, ownership }) => role === 'battery' && ownership !== 'recommended',
  );
  // A higher tier can cost less. Top-spec differs from Premium only in its batteries.
  return SYSTEM_TIERS.filter(
    (tier) => tier !== project.systemTier && !(keepsBattery && tier === 'topspec'),
  ).map((systemTier) => ({
    id: `systemTier:${systemTier}`,
    title: `Switch to the ${SYSTEM_TIER_LABELS[systemTier]} system`,
    tradeOff:
      keepsBattery && systemTier === 'premium'
        ? 'It runs the same appliances, on the same battery.'
        : TIER_TRADE_OFFS[systemTier],
    changes: [{ kind: 'systemTier', systemTier }],
  }));
}

/** Lists single changes to the answers and tiers. */
export function listProjectCandidates(project: Project, plan: Plan): SavingCandidate[] {
  const candidates: SavingCandidate[] = [];
  if (project.cooking === 'induction') candidates.push(GAS_COOKING);
  if (project.monitorTier !== 'shunt') candidates.push(PHONE_MONITOR);

  candidates.push(...listTierCandidates(project, plan));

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
