import type { Cart, CartLine } from '@/engine/pricing/cart.types';
import {
  addCartItem,
  clearCart,
  restoreRecommendation,
  setCartQuantity,
} from '@/engine/pricing/cartEdits';
import type { Project } from '@/engine/project/project.schema';
import { showToast } from '@/shared/utils/toast';
import { updateProjectWithUndo } from '@/shared/utils/updateProjectWithUndo';
import { getCatalogue } from '@/stores/catalogueStore';
import { getCart } from '@/stores/planCache';
import { updateProject } from '@/stores/projectStore';

import { describeProtection } from './cartText';

/** Supplies the cart at the time of the update, which for an Undo is later than the render. */
function bindCart(edit: (project: Project, cart: Cart) => Project): (project: Project) => Project {
  return (project) => edit(project, getCart(project, getCatalogue()));
}

function setLineQuantity(projectId: string, sku: string, qty: number): void {
  updateProject(
    projectId,
    bindCart((project, cart) => setCartQuantity(project, cart, sku, qty)),
  );
}

export function addLine(projectId: string, sku: string): void {
  updateProject(
    projectId,
    bindCart((project, cart) => addCartItem(project, cart, sku)),
  );
}

/** Returns null for a change that needs no notice. */
function describeReduction(line: CartLine, qty: number): string | null {
  const protection = describeProtection(line);
  if (qty === 0) return `Removed ${line.item.name}. ${protection ?? ''}`.trim();
  const isBelowPlan = qty < line.qty && qty + line.orderedQty < line.plannedQty;
  return protection && isBelowPlan ? `Your plan needs more of this part. ${protection}` : null;
}

/** A `qty` of 0 removes the line. A removal, or a shortfall of a protective part, offers Undo. */
export function changeLineQuantity(projectId: string, line: CartLine, qty: number): void {
  setLineQuantity(projectId, line.sku, qty);
  const message = describeReduction(line, qty);
  if (!message) return;
  showToast({
    message,
    action: { label: 'Undo', onPress: () => setLineQuantity(projectId, line.sku, line.qty) },
  });
}

export function removeAllLines(projectId: string): void {
  updateProjectWithUndo(
    projectId,
    bindCart(clearCart),
    'Removed everything, fuses and other safety parts included.',
  );
}

export function restoreRecommendedLines(projectId: string): void {
  updateProjectWithUndo(
    projectId,
    bindCart(restoreRecommendation),
    'Your list matches your plan again.',
  );
}
