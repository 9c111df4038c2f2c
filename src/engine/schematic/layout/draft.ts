import type { Cable, Fuse, Netlist, NodeKind, WiringNode } from '../../wiring/wiring.types';
import type { Point } from '../geometry';
import type { NodeSymbol, Wire } from '../schematic.types';

/** The far end of a data cable that runs along a track below the busbars. */
export interface DataDrop {
  cable: Cable;
  end: Point;
  labelY: number;
}

/** The netlist, indexed, and what the layout functions have placed so far. */
export interface Draft {
  netlist: Netlist;
  nodesById: Map<string, WiringNode>;
  cablesById: Map<string, Cable>;
  fusesByCableId: Map<string, Fuse>;
  sectionNames: string[];
  symbols: NodeSymbol[];
  wires: Wire[];
  dataDrops: DataDrop[];
}

export function createDraft(netlist: Netlist): Draft {
  return {
    netlist,
    nodesById: new Map(netlist.nodes.map((node) => [node.id, node])),
    cablesById: new Map(netlist.cables.map((cable) => [cable.id, cable])),
    fusesByCableId: new Map(netlist.fuses.map((fuse) => [fuse.cableId, fuse])),
    sectionNames: [],
    symbols: [],
    wires: [],
    dataDrops: [],
  };
}

function getRequired<Value>(valuesById: Map<string, Value>, id: string): Value {
  const value = valuesById.get(id);
  if (!value) {
    throw new Error(`The netlist has no element with id "${id}"`);
  }
  return value;
}

export function getNode(draft: Draft, nodeId: string): WiringNode {
  return getRequired(draft.nodesById, nodeId);
}

export function getCable(draft: Draft, cableId: string): Cable {
  return getRequired(draft.cablesById, cableId);
}

export function listNodes(draft: Draft, kind: NodeKind): WiringNode[] {
  return draft.netlist.nodes.filter((node) => node.kind === kind);
}

/** Everything placed from now until the next call belongs to the section `name`. */
export function startSection(draft: Draft, name: string): void {
  draft.sectionNames.push(name);
}

export function getSectionIndex(draft: Draft): number {
  return draft.sectionNames.length - 1;
}

export function findDisplayCable(draft: Draft, sourceId: string): Cable | undefined {
  return draft.netlist.cables.find(
    ({ fromNode, toNode }) => fromNode === sourceId && getNode(draft, toNode).kind === 'display',
  );
}
