import type { Plan } from '@/engine/plan.types';
import type { Cable, WiringNode } from '@/engine/wiring/wiring.types';
import type { CatalogueItem } from '@/lib/generated/api';

interface Connection {
  id: string;
  /** Undefined for a bolted joint. */
  cable: Cable | undefined;
  marking: string;
  otherName: string;
}

/** Another brand's part has no SKU. Its role has the same name as its node's kind. */
export function findNodeItem(
  { components }: Plan,
  { sku, kind }: WiringNode,
): CatalogueItem | undefined {
  return components.find((component) => (sku ? component.sku === sku : component.role === kind))
    ?.item;
}

export function listConnections({ cables, joints, nodes }: Plan, nodeId: string): Connection[] {
  return [...cables, ...joints]
    .filter(({ fromNode, toNode }) => fromNode === nodeId || toNode === nodeId)
    .map((link) => {
      const [terminal, otherId] =
        link.fromNode === nodeId
          ? [link.fromTerminal, link.toNode]
          : [link.toTerminal, link.fromNode];
      return {
        id: link.id,
        cable: cables.find(({ id }) => id === link.id),
        marking: terminal.marking,
        otherName: nodes.find(({ id }) => id === otherId)?.name ?? otherId,
      };
    });
}
