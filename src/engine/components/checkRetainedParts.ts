import type { Catalogue } from '../catalogue/catalogue';
import type { Diagnostic } from '../diagnostic.types';
import { MAIN_ROLE_LABELS } from '../project/labels';
import { LIMITS } from '../project/limits';
import type { MainRole } from '../project/partChoice.schema';
import { MAIN_ROLES } from '../project/partOwnership';
import type { Project } from '../project/project.schema';
import type { SelectedComponent } from './component.types';
import { isItemOfRole } from './retainedParts';
import { createUpgradeFix } from './upgradeFix';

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

/** Reports paid main parts that the plan does not use: spares, and parts replaced by an upgrade. */
export function checkOrderedParts(
  project: Project,
  catalogue: Catalogue,
  components: readonly SelectedComponent[],
): Diagnostic[] {
  return project.orderedLines.flatMap(({ sku, qty: orderedQty }): Diagnostic[] => {
    const item = catalogue.itemsBySku.get(sku);
    const role = MAIN_ROLES.find((mainRole) => isItemOfRole(item, mainRole));
    const usedQty = components.find((component) => component.item === item)?.qty ?? 0;
    if (!item || !role || usedQty >= orderedQty) return [];
    const qty = Math.min(orderedQty, MAX_QTY_BY_ROLE[role] ?? 1);
    const isUsable = qty > usedQty && components.some((component) => component.role === role);
    return [
      {
        code: 'orderedPartUnused',
        severity: 'info',
        role,
        message: `You have ordered ${orderedQty} × ${item.name}, and your plan uses ${usedQty || 'none'}.`,
        remedy: 'Keep it as a spare, or reply to your order email to ask about a return.',
        fix: isUsable
          ? createUpgradeFix({ project, catalogue }, { role, item, qty, isRecommended: false })
          : undefined,
      },
    ];
  });
}
