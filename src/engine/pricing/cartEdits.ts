import { LIMITS } from '../project/limits';
import type { CartOverride, Project } from '../project/project.schema';
import type { Cart, CartLine } from './cart.types';

function listAllLines(cart: Cart): CartLine[] {
  return [...cart.lines, ...cart.removedLines, ...cart.paidLines];
}

function findOverride(overrides: readonly CartOverride[], sku: string): CartOverride | undefined {
  return overrides.find((override) => override.sku === sku);
}

/**
 * The plan's count of a paid battery or panel depends on the line's override (see
 * `listOrderedParts`). Where that override changes, the count is stored as a choice, so that a
 * cart edit never changes the plan.
 */
function replaceOverrides(project: Project, cart: Cart, cartOverrides: CartOverride[]): Project {
  const partChoices = { ...project.partChoices };
  for (const { sku, item, plannedQty, orderedQty } of listAllLines(cart)) {
    if (item.category !== 'battery' && item.category !== 'solarPanel') continue;
    const isChanged = findOverride(cartOverrides, sku) !== findOverride(project.cartOverrides, sku);
    if (isChanged && orderedQty > 0 && plannedQty > 0) {
      partChoices[item.category] ??= { source: 'catalogue', sku, qty: plannedQty, ownedQty: 0 };
    }
  }
  return { ...project, cartOverrides, partChoices };
}

/** Sets the quantity still to pay for; 0 removes the line. */
export function setCartQuantity(project: Project, cart: Cart, sku: string, qty: number): Project {
  if (!Number.isInteger(qty) || qty < 0 || qty > LIMITS.lineQty.max) {
    throw new RangeError(`qty must be an integer in [0, ${LIMITS.lineQty.max}], got ${qty}`);
  }
  const { plannedQty = 0, orderedQty = 0 } =
    listAllLines(cart).find((line) => line.sku === sku) ?? {};
  const overrides = project.cartOverrides.filter((override) => override.sku !== sku);
  if (qty !== Math.max(0, plannedQty - orderedQty)) {
    // The override keeps its index, so that an added line does not move while it is edited.
    const index = project.cartOverrides.findIndex((override) => override.sku === sku);
    const totalQty = orderedQty + qty;
    const override =
      plannedQty === 0
        ? { sku, qty: totalQty, added: true }
        : { sku, qty: totalQty, added: false, plannedQty };
    overrides.splice(index < 0 ? overrides.length : index, 0, override);
  }
  return replaceOverrides(project, cart, overrides);
}

/** Adds one pack of any catalogue part. */
export function addCartItem(project: Project, cart: Cart, sku: string): Project {
  const currentQty = cart.lines.find((line) => line.sku === sku)?.qty ?? 0;
  return setCartQuantity(project, cart, sku, Math.min(currentQty + 1, LIMITS.lineQty.max));
}

export function clearCart(project: Project, cart: Cart): Project {
  return cart.lines.reduce((edited, { sku }) => setCartQuantity(edited, cart, sku, 0), project);
}

export function restoreRecommendation(project: Project, cart: Cart): Project {
  return replaceOverrides(project, cart, []);
}

/** Updates the `plannedQty` of unpaid overrides for checkout. Returns `project` if none is stale. */
export function recordPlannedQuantities(project: Project, cart: Cart): Project {
  const cartOverrides = project.cartOverrides.map((override) => {
    const line = cart.lines.find(({ sku, orderedQty }) => sku === override.sku && orderedQty === 0);
    return line && line.plannedQty !== override.plannedQty
      ? { ...override, plannedQty: line.plannedQty }
      : override;
  });
  const isChanged = cartOverrides.some((override) => !project.cartOverrides.includes(override));
  return isChanged ? { ...project, cartOverrides } : project;
}
