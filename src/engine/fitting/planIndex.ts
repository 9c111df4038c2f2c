import type { CatalogueItem } from '@/lib/generated/api';

import type { Plan } from '../plan.types';
import type { OrderedCable, Project } from '../project/project.schema';
import type { Cable, Fuse, WiringNode } from '../wiring/wiring.types';

export interface PlanIndex {
  nodesById: ReadonlyMap<string, WiringNode>;
  cablesById: ReadonlyMap<string, Cable>;
  /** By the id of the cable that starts at the fuse. */
  fusesByCableId: ReadonlyMap<string, Fuse>;
  /** The unfused leads, by the id of the holder that each one ends at. */
  leadsByHolderId: ReadonlyMap<string, Cable>;
  itemsByNodeId: ReadonlyMap<string, CatalogueItem | undefined>;
  orderedCablesById: ReadonlyMap<string, OrderedCable>;
}

export function indexPlan(project: Project, plan: Plan): PlanIndex {
  const nodesById = new Map(plan.nodes.map((node) => [node.id, node]));
  const itemsBySku = new Map<string | null, CatalogueItem>(
    plan.components.map(({ sku, item }) => [sku, item]),
  );
  const leads = plan.cables.filter(({ toNode }) => nodesById.get(toNode)?.kind === 'fuseHolder');
  return {
    nodesById,
    cablesById: new Map(plan.cables.map((cable) => [cable.id, cable])),
    fusesByCableId: new Map(plan.fuses.map((fuse) => [fuse.cableId, fuse])),
    leadsByHolderId: new Map(leads.map((lead) => [lead.toNode, lead])),
    itemsByNodeId: new Map(plan.nodes.map(({ id, sku }) => [id, itemsBySku.get(sku)])),
    orderedCablesById: new Map(project.orderedCables.map((cable) => [cable.id, cable])),
  };
}

/** Returns the battery, busbar or fuse box that supplies `cable`, looking through a fuse holder. */
export function findSourceNode(index: PlanIndex, cable: Cable): WiringNode | undefined {
  return index.nodesById.get((index.leadsByHolderId.get(cable.fromNode) ?? cable).fromNode);
}

export function isBatteryNode({ nodesById }: PlanIndex, nodeId: string): boolean {
  const kind = nodesById.get(nodeId)?.kind;
  return kind === 'battery' || kind === 'starterBattery';
}

/** Tests whether `cable` starts on a leisure battery's negative terminal. */
export function isBankNegative({ nodesById }: PlanIndex, cable: Cable): boolean {
  return cable.conductorType === 'negative' && nodesById.get(cable.fromNode)?.kind === 'battery';
}
