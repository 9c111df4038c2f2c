import { listItems, type Catalogue } from '../catalogue/catalogue';
import { sumBy } from '../collections';
import type { SelectedComponent } from '../components/component.types';
import type { SelectedSystem } from '../components/selectedSystem.types';
import type { Diagnostic } from '../diagnostic.types';
import type { OrderedCable, Project } from '../project/project.schema';
import type { Netlist, NodeKind, WiringNode } from './wiring.types';

/** The inputs of `planWiring`, and the netlist that each circuit appends to. */
export interface Draft extends Omit<Netlist, 'circuits'> {
  project: Project;
  system: SelectedSystem;
  catalogue: Catalogue;
  /** True when the main busbars are Lynx Distributors. Otherwise every fuse has its own holder. */
  usesDistributor: boolean;
  orderedCablesById: ReadonlyMap<string, OrderedCable>;
  /** By SKU: the paid single units that the plan has not used yet. */
  unusedOrderedQty: Map<string, number>;
  componentsBySku: Map<string, SelectedComponent>;
  diagnostics: Diagnostic[];
}

interface NodeDescription {
  id: string;
  kind: NodeKind;
  name: string;
  detail: string;
  /** The SKU of another brand's part is dropped, as it is not in the catalogue. */
  sku?: string;
  applianceId?: string;
}

/** A Lynx Smart BMS bolts to a Lynx Distributor. Otherwise paid parts take priority over the tier. */
function shouldUseDistributor(
  { project, system, catalogue }: Pick<Draft, 'project' | 'system' | 'catalogue'>,
  orderedQty: ReadonlyMap<string, number>,
): boolean {
  const countOrdered = (items: readonly { sku: string }[]): number =>
    sumBy(items, ({ sku }) => orderedQty.get(sku) ?? 0);
  const lynxUnits = listItems(catalogue, 'distributor');
  const distributors = lynxUnits.filter(
    ({ specifications }) => specifications.fuseFamily === 'mega',
  );
  if (system.bms || countOrdered(distributors) > 0) return true;
  // A parallel bank takes one Lynx Power In for its common point.
  const hasPaidPowerIn = countOrdered(lynxUnits) > (system.bank.count > 1 ? 1 : 0);
  const hasPaidBarPair = countOrdered(listItems(catalogue, 'busbar')) >= 2;
  return project.systemTier !== 'budget' && !hasPaidPowerIn && !hasPaidBarPair;
}

export function createDraft(project: Project, system: SelectedSystem, catalogue: Catalogue): Draft {
  const orderedQty = new Map(
    project.orderedLines.map(({ sku, qty }) => [
      sku,
      qty * (catalogue.itemsBySku.get(sku)?.packQuantity ?? 1),
    ]),
  );
  return {
    project,
    system,
    catalogue,
    usesDistributor: shouldUseDistributor({ project, system, catalogue }, orderedQty),
    orderedCablesById: new Map(project.orderedCables.map((cable) => [cable.id, cable])),
    unusedOrderedQty: orderedQty,
    componentsBySku: new Map(),
    diagnostics: [],
    nodes: [],
    cables: [],
    fuses: [],
    joints: [],
    runs: [],
  };
}

export function addNode(draft: Draft, description: NodeDescription): WiringNode {
  const { id, kind, name, detail, sku, applianceId = null } = description;
  const catalogueSku = sku !== undefined && draft.catalogue.itemsBySku.has(sku) ? sku : null;
  const node = { id, kind, name, detail, sku: catalogueSku, applianceId, terminals: [] };
  draft.nodes.push(node);
  return node;
}
