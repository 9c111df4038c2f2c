import type { CatalogueItem } from '@/lib/generated/api';

import type { Catalogue } from '../catalogue/catalogue';
import { sumBy } from '../collections';
import type { Plan } from '../plan.types';
import { LIMITS } from '../project/limits';
import type { CartOverride, Project } from '../project/project.schema';
import type { Cart, CartLine } from './cart.types';
import { calculateIncludedVatPence, findNextBulkTier, priceLine } from './linePrice';

/** What the plan needs of one SKU, less owned units. */
interface Demand {
  item: CatalogueItem;
  unitCount: number;
  protects: string[];
}

/** Lists the plan's parts, then added and paid parts that are outside the plan. */
function listDemands(
  project: Project,
  plan: Pick<Plan, 'components'>,
  catalogue: Catalogue,
): Demand[] {
  const demandsBySku = new Map<string, Demand>();
  for (const { sku, item, qty, ownedQty, protects = [] } of plan.components) {
    if (qty === ownedQty) continue;
    const demand = demandsBySku.get(sku) ?? { item, unitCount: 0, protects: [] };
    demand.unitCount += qty - ownedQty;
    demand.protects.push(...protects);
    demandsBySku.set(sku, demand);
  }
  const addedLines = project.cartOverrides.filter(({ added }) => added);
  for (const { sku } of [...addedLines, ...project.orderedLines]) {
    const item = catalogue.itemsBySku.get(sku);
    if (item && !demandsBySku.has(sku)) demandsBySku.set(sku, { item, unitCount: 0, protects: [] });
  }
  return [...demandsBySku.values()].filter(({ item }) => !item.kitOnly);
}

/** The total quantity of the line, paid units included. */
function resolveTotalQty(plannedQty: number, override: CartOverride | undefined): number {
  if (!override) return plannedQty;
  // Adding a spare must not cap what a later plan needs.
  if (override.added) return Math.max(plannedQty, override.qty);
  return plannedQty > 0 ? override.qty : 0;
}

function createLine(
  { item, unitCount, protects }: Demand,
  override: CartOverride | undefined,
  orderedQty: number,
): CartLine {
  const plannedQty = Math.ceil(unitCount / item.packQuantity);
  const unpaidQty = Math.max(0, resolveTotalQty(plannedQty, override) - orderedQty);
  const qty = Math.min(unpaidQty, LIMITS.lineQty.max);
  return {
    sku: item.sku,
    item,
    qty,
    plannedQty,
    orderedQty,
    protects,
    nextBulkTier: findNextBulkTier(item, qty),
    ...priceLine(item, qty),
  };
}

/** The plan's parts with the builder's overrides, less what they own or have paid for. */
export function buildCart(
  project: Project,
  plan: Pick<Plan, 'components'>,
  catalogue: Catalogue,
): Cart {
  const overridesBySku = new Map(project.cartOverrides.map((override) => [override.sku, override]));
  const orderedQtyBySku = new Map(project.orderedLines.map(({ sku, qty }) => [sku, qty]));
  const allLines = listDemands(project, plan, catalogue).map((demand) => {
    const { sku } = demand.item;
    return createLine(demand, overridesBySku.get(sku), orderedQtyBySku.get(sku) ?? 0);
  });
  const lines = allLines.filter(({ qty }) => qty > 0);
  const emptyLines = allLines.filter(({ qty }) => qty === 0);
  const totalPence = sumBy(lines, (line) => line.totalPence);
  return {
    lines,
    removedLines: emptyLines.filter((line) => line.orderedQty < line.plannedQty),
    paidLines: emptyLines.filter(
      (line) => line.orderedQty > 0 && line.orderedQty >= line.plannedQty,
    ),
    isEdited: allLines.some((line) => line.qty !== Math.max(0, line.plannedQty - line.orderedQty)),
    discountPence: sumBy(lines, (line) => line.discountPence),
    vatPence: calculateIncludedVatPence(totalPence),
    totalPence,
  };
}
