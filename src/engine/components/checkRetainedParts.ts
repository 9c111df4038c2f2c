import type { Catalogue } from '../catalogue/catalogue';
import type { Diagnostic } from '../diagnostic.types';
import { MAIN_ROLE_LABELS } from '../project/labels';
import { LIMITS } from '../project/limits';
import type { MainRole } from '../project/partChoice.schema';
import { MAIN_ROLES } from '../project/partOwnership';
import type { Project } from '../project/project.schema';
import type { SelectedComponent } from './component.types';
import { isItemOfRole } from './retainedParts';
import { createReplacementChange } from './upgradeFix';

const MAX_QTY_BY_ROLE: Partial<Record<MainRole, number>> = {
  battery: LIMITS.batteryCount.max,
  solarPanel: LIMITS.panelCount.max,
};

/** Reports choices whose SKU the catalogue no longer has in that role. */
export function checkChosenParts(project: Project, catalogue: Catalogue): Diagnostic[] {
  return MAIN_ROLES.filter((role) => {
    const choice = project.partChoices[role];
    return (
      choice?.source === 'catalogue' && !isItemOfRole(catalogue.itemsBySku.get(choice.sku), role)
    );
  }).map((role) => ({
    code: 'chosenPartUnavailable',
    severity: 'warning',
    role,
    message: `The part that you chose for “${MAIN_ROLE_LABELS[role]}” is no longer in our catalogue, so your plan uses another.`,
    remedy: 'Keep the replacement, or choose another part.',
    fix: {
      label: 'Keep the replacement',
      changes: [{ kind: 'partChoices', partChoices: { [role]: null } }],
    },
  }));
}

/** Returns the quantity of each SKU that is paid for, or that the builder has raised in the cart. */
function getPurchaseQtyBySku(
  project: Project,
  components: readonly SelectedComponent[],
): Map<string, number> {
  const qtyBySku = new Map(project.orderedLines.map(({ sku, qty }) => [sku, qty]));
  for (const { sku, qty, added } of project.cartOverrides) {
    const isInCart = added || components.some(({ item }) => item.sku === sku);
    if (isInCart) qtyBySku.set(sku, Math.max(qty, qtyBySku.get(sku) ?? 0));
  }
  return qtyBySku;
}

/** Reports main parts that the builder buys and the plan does not wire, such as a third battery. */
export function checkUnplannedParts(
  project: Project,
  catalogue: Catalogue,
  components: readonly SelectedComponent[],
): Diagnostic[] {
  return [...getPurchaseQtyBySku(project, components)].flatMap(
    ([sku, purchaseQty]): Diagnostic[] => {
      const item = catalogue.itemsBySku.get(sku);
      const role = MAIN_ROLES.find((mainRole) => isItemOfRole(item, mainRole));
      const usedQty = components.find((component) => component.item === item)?.qty ?? 0;
      if (!item || !role || usedQty >= purchaseQty) return [];
      const qty = Math.min(purchaseQty, MAX_QTY_BY_ROLE[role] ?? 1);
      const change = createReplacementChange(
        { project, catalogue },
        { role, item, qty, isRecommended: false },
      );
      const isUsable =
        qty > usedQty &&
        (role !== 'solarController' || components.some((component) => component.role === role));
      return [
        {
          code: 'partNotInPlan',
          severity: 'info',
          role,
          message: `Your shopping list and orders come to ${purchaseQty} × ${item.name}, and your plan uses ${usedQty || 'none'}.`,
          remedy:
            'The fuses and cables are sized without the extra, so keep it as a spare or put it in the plan before you fit it.',
          fix: isUsable ? { label: 'Put it in the plan', changes: [change] } : undefined,
        },
      ];
    },
  );
}
