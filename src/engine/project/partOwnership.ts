import type { PlanComponent } from '../components/component.types';
import { partChoicesSchema, type MainRole } from './partChoice.schema';
import type { Project } from './project.schema';
import { setPartChoices } from './projectChange';

export const MAIN_ROLES: readonly MainRole[] = partChoicesSchema.keyof().options;

export function isMainRole(role: string): role is MainRole {
  return (MAIN_ROLES as readonly string[]).includes(role);
}

/** Marks units of a catalogue component as already owned. Paid units are not counted twice. */
export function setOwnedQty(
  project: Project,
  role: MainRole,
  { sku, qty, orderedQty }: Pick<PlanComponent, 'sku' | 'qty' | 'orderedQty'>,
  ownedQty: number,
): Project {
  return setPartChoices(project, {
    [role]: { source: 'catalogue', sku, qty, ownedQty: Math.min(ownedQty, qty - orderedQty) },
  });
}
