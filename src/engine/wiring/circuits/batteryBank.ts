import { RECOMMENDED_BATTERY_FIX } from '../../components/upgradeFix';
import { formatNumber } from '../../format';
import { addBusbars } from '../busbars/busbars';
import { createDcLoad } from '../cableSize';
import { addNode, type Draft } from '../draft';
import { addFusedPositive, addNegative, createFeed } from '../feeds';
import { selectFuse, type FuseRequirement, type FuseSelection } from '../fuseSelection';
import { preferOrderedFuse } from '../orderedFuse';
import { createPortPair, getConnector, type PortPair } from '../ports';
import { addRun } from '../runs';
import { FAULT_CURRENT_A_PER_AH } from '../standards';

const BATTERY_FUSE_FAMILIES = ['mrbf', 'classT'] as const;

/** Selects a battery's own fuse, and reports an error where none can interrupt its short circuit. */
export function selectBatteryFuse(
  draft: Draft,
  feedId: string,
  { currentA, minRatingA }: FuseRequirement,
): FuseSelection | null {
  const { capacityAh } = draft.system.bank.item.specifications;
  const minInterruptA = capacityAh * FAULT_CURRENT_A_PER_AH;
  const fuse = selectFuse(
    draft.catalogue,
    { currentA, minRatingA, minInterruptA },
    BATTERY_FUSE_FAMILIES,
  );
  if (fuse) return preferOrderedFuse(draft, feedId, fuse, BATTERY_FUSE_FAMILIES);

  const strongestFuse = selectFuse(draft.catalogue, { currentA, minRatingA }, ['classT']);
  if (strongestFuse) {
    const { interruptRatingA } = strongestFuse.item.specifications;
    draft.diagnostics.push({
      code: 'batteryFaultCurrentTooHigh',
      severity: 'error',
      message: `A short circuit on a ${formatNumber(capacityAh)} Ah battery can reach ${formatNumber(minInterruptA)} A, and the strongest fuse stops ${formatNumber(interruptRatingA)} A.`,
      remedy: `Use batteries of up to ${formatNumber(interruptRatingA / FAULT_CURRENT_A_PER_AH)} Ah each.`,
      fix: RECOMMENDED_BATTERY_FIX,
      role: 'battery',
    });
  }
  return strongestFuse;
}

export function addBatteries(draft: Draft): PortPair[] {
  const { item, count } = draft.system.bank;
  return Array.from({ length: count }, (_, index) => {
    const node = addNode(draft, {
      id: `battery${index + 1}`,
      kind: 'battery',
      name: count > 1 ? `Battery ${index + 1}` : 'Battery',
      detail: `Lithium ${item.specifications.capacityAh} Ah`,
      sku: item.sku,
    });
    return createPortPair(node, getConnector(item.specifications));
  });
}

/** Joins parallel batteries at a common point. Returns the ports at which the main cables start. */
export function connectBatteries(
  draft: Draft,
  batteries: readonly PortPair[],
  mainFuseA: number,
): PortPair {
  const [firstBattery] = batteries;
  const branchCount = batteries.length;
  if (firstBattery && branchCount === 1) return firstBattery;

  const commonPoint = addBusbars(draft, {
    kind: 'bankBusbar',
    poles: {
      positive: { id: 'bankPositive', name: 'Positive battery bar', branchCount },
      negative: { id: 'bankNegative', name: 'Negative battery bar', branchCount },
    },
    megaFuseCount: 0,
    mainFuseA,
    reason: `Joins your ${branchCount} batteries with cables of equal length, so that they share the work evenly.`,
  });
  // One run for all batteries keeps their cables equal in length.
  const run = addRun(draft, {
    id: 'batteryLinks',
    name: 'Furthest battery to battery bars',
    circuitId: 'battery',
    span: 'link',
  });
  const load = createDcLoad(draft.system.mainCurrentA / branchCount);
  const fuse = selectBatteryFuse(draft, 'battery1', { currentA: load.currentA, minRatingA: 0 });
  for (const { positive, negative } of batteries) {
    const { id, name } = positive.node;
    const connectors = [positive.connector, commonPoint.main.positive.connector];
    const feed = createFeed(draft, { id, name, run, load, fuse }, { connectors });
    addFusedPositive(draft, feed, {
      source: positive,
      target: commonPoint.takeBranchPort('positive'),
    });
    addNegative(draft, feed, negative, commonPoint.takeBranchPort('negative'));
  }
  return commonPoint.main;
}
