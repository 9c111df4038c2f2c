import { planSystem } from '@/engine/planSystem';
import { buildCart } from '@/engine/pricing/cart';
import type { Cart } from '@/engine/pricing/cart.types';
import { clearCart, setCartQuantity } from '@/engine/pricing/cartEdits';
import type { Project } from '@/engine/project/project.schema';
import { buildProject } from '@/engine/testing/buildProject';
import { testCatalogue } from '@/engine/testing/testCatalogue';

export function buildTestCart(project: Project): Cart {
  return buildCart(project, planSystem(project, testCatalogue), testCatalogue);
}

/** Returns the overrides that leave one line in the default project's cart. */
export function createSingleLineOverrides(
  sku: string,
  qty: number,
): Pick<Project, 'cartOverrides'> {
  const project = buildProject();
  const cart = buildTestCart(project);
  return { cartOverrides: setCartQuantity(clearCart(project, cart), cart, sku, qty).cartOverrides };
}

/** Returns the order fields of the default project after its whole cart has been paid for. */
export function createPaidOverrides(): Pick<Project, 'orderedLines' | 'schematicUnlocked'> {
  const orderedLines = buildTestCart(buildProject()).lines.map(({ sku, qty }) => ({ sku, qty }));
  return { orderedLines, schematicUnlocked: true };
}
