import type { Branch } from '../branches';
import { addBusbars } from '../busbars/busbars';
import type { Busbars } from '../busbars/busbars.types';
import type { Draft } from '../draft';
import { addFusedPositive, addNegative } from '../feeds';

/** Adds the main busbars and connects each of `branches` to them through its fuse. */
export function addDistribution(
  draft: Draft,
  branches: readonly Branch[],
  mainFuseA: number,
): Busbars {
  const isHeldByLynx = ({ feed }: Branch): boolean =>
    draft.usesDistributor && feed.fuse?.family === 'mega';
  const lynxBranches = branches.filter(isHeldByLynx);
  const otherBranches = branches.filter((branch) => !isHeldByLynx(branch));
  const starterReturnCount = draft.system.dcdcCharger.specifications.isolated ? 0 : 1;
  const negativeCount = branches.filter(({ negative }) => negative).length + starterReturnCount;

  const busbars = addBusbars(draft, {
    kind: 'busbar',
    poles: {
      positive: { id: 'positiveBusbar', name: 'Positive busbar', branchCount: branches.length },
      negative: { id: 'negativeBusbar', name: 'Negative busbar', branchCount: negativeCount },
    },
    megaFuseCount: lynxBranches.length,
    largestGaugeMm2: Math.max(...branches.map(({ feed }) => feed.size.gaugeMm2 ?? 0)),
    mainFuseA,
    reason: `Shares the battery’s power between your ${branches.length} main circuits, with a stud for every cable.`,
  });

  for (const branch of [...lynxBranches, ...otherBranches]) {
    const { feed, positive, negative } = branch;
    const source = busbars.takeBranchPort('positive');
    const sourceHolderSku = isHeldByLynx(branch) ? source.node.sku : null;
    addFusedPositive(draft, feed, { source, target: positive, sourceHolderSku });
    if (negative) addNegative(draft, feed, busbars.takeBranchPort('negative'), negative);
  }
  return busbars;
}
