import { getRight } from '../geometry';
import { type Draft, getCable, listNodes, startSection } from './draft';
import { layoutFuseBox } from './layoutFuseBox';
import { placeBranchWires } from './placeBranch';
import { placeWideBox } from './placeSymbol';
import {
  APPLIANCE_SIZE,
  CAPTION_CLEARANCE,
  COLUMN_GAP,
  FUSED_LINK_HEIGHT,
  PITCH,
  snapLowerX,
} from './spacing';

/** Groups the 12 V loads by the node that their negative returns to. */
function groupLoadIds(draft: Draft): Map<string, string[]> {
  const loadIdsBySource = new Map<string, string[]>();
  for (const { id } of [...listNodes(draft, 'gxDevice'), ...listNodes(draft, 'appliance')]) {
    const { fromNode } = getCable(draft, `${id}:negative`);
    const loadIds = loadIdsBySource.get(fromNode) ?? [];
    loadIds.push(id);
    loadIdsBySource.set(fromNode, loadIds);
  }
  return loadIdsBySource;
}

function layoutLargeAppliance(draft: Draft, nodeId: string, left: number, top: number): number {
  const x = snapLowerX(left + CAPTION_CLEARANCE);
  const boxLeft = x + (PITCH - APPLIANCE_SIZE.width) / 2;
  placeBranchWires(draft, nodeId, x, top);
  return getRight(
    placeWideBox(draft, nodeId, { left: boxLeft, right: boxLeft + APPLIANCE_SIZE.width, top }),
  );
}

/** Places the fuse boxes, then the appliances that have their own busbar branch. */
export function layoutLoads(draft: Draft, left: number, originY: number): void {
  const loadIdsBySource = groupLoadIds(draft);
  const y = originY + FUSED_LINK_HEIGHT;
  let x = left;
  for (const { id, name } of listNodes(draft, 'fuseBox')) {
    startSection(draft, name);
    x = layoutFuseBox(draft, id, loadIdsBySource.get(id) ?? [], { x, y }) + COLUMN_GAP;
  }
  for (const id of loadIdsBySource.get('negativeBusbar') ?? []) {
    startSection(draft, 'Large 12 V loads');
    x = layoutLargeAppliance(draft, id, x, y) + COLUMN_GAP;
  }
}
