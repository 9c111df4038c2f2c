import type { MainRole, PartChoices } from '../project/partChoice.schema';
import { isMainRole } from '../project/partOwnership';
import type { Project } from '../project/project.schema';
import type { Ownership, PlanComponent, SelectedComponent } from './component.types';

function findChoice({ role, item }: SelectedComponent, project: Project): PartChoices[MainRole] {
  const choiceRole = item.category === 'monitor' ? 'monitor' : role;
  const choice = isMainRole(choiceRole) ? project.partChoices[choiceRole] : null;
  return choice?.source === 'custom' || choice?.sku === item.sku ? choice : null;
}

function getOwnership(isChosen: boolean, ownedQty: number, orderedQty: number): Ownership {
  if (orderedQty > 0) return 'ordered';
  if (ownedQty > 0) return 'owned';
  return isChosen ? 'chosen' : 'recommended';
}

/** Assigns ids, and allocates owned and paid units to the components in order. */
export function assignOwnership(
  components: readonly SelectedComponent[],
  project: Project,
): PlanComponent[] {
  const orderedPacksBySku = new Map(project.orderedLines.map(({ sku, qty }) => [sku, qty]));
  const allocatedUnitsBySku = new Map<string, number>();
  return components.map((component) => {
    const { role, item, qty } = component;
    const { sku } = item;
    const allocatedUnits = allocatedUnitsBySku.get(sku) ?? 0;
    allocatedUnitsBySku.set(sku, allocatedUnits + qty);

    const choice = findChoice(component, project);
    const ownedQty = choice?.source === 'custom' ? qty : Math.min(qty, choice?.ownedQty ?? 0);
    const paidUnits = (orderedPacksBySku.get(sku) ?? 0) * item.packQuantity;
    const orderedQty = Math.min(qty - ownedQty, Math.max(0, paidUnits - allocatedUnits));
    const ownership = getOwnership(Boolean(choice), ownedQty, orderedQty);
    return {
      id: `${role}:${sku}:${allocatedUnits}`,
      sku,
      ownership,
      ownedQty,
      orderedQty,
      ...component,
    };
  });
}
