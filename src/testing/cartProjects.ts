import { clearCart, setCartQuantity } from '@/engine/pricing/cartEdits';
import type { Project } from '@/engine/project/project.schema';
import { buildProject } from '@/engine/testing/buildProject';
import { buildProjectCart, payForCart } from '@/engine/testing/planHelpers';

/** Returns the overrides that leave one line in the default project's cart. */
export function createSingleLineOverrides(sku: string, qty: number): Partial<Project> {
  const project = buildProject();
  const cart = buildProjectCart(project);
  return { cartOverrides: setCartQuantity(clearCart(project, cart), cart, sku, qty).cartOverrides };
}

/** Returns the order fields of the default project after its whole cart has been paid for. */
export function createPaidOverrides(): Partial<Project> {
  const { orderedLines, schematicUnlocked } = payForCart(buildProject());
  return { orderedLines, schematicUnlocked };
}
