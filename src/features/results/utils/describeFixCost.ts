import type { Catalogue } from '@/engine/catalogue/catalogue';
import type { Fix } from '@/engine/diagnostic.types';
import { formatPence } from '@/engine/format';
import type { Project } from '@/engine/project/project.schema';
import { applyChanges } from '@/engine/project/projectChange';
import { getCart } from '@/stores/planCache';

/** Returns null when `fix` leaves the cart's total unchanged. */
export function describeFixCost(project: Project, catalogue: Catalogue, fix: Fix): string | null {
  const differencePence =
    getCart(applyChanges(project, fix.changes), catalogue).totalPence -
    getCart(project, catalogue).totalPence;
  if (differencePence === 0) return null;
  const amount = formatPence(Math.abs(differencePence));
  return `The change below ${differencePence > 0 ? 'adds' : 'saves'} ${amount}.`;
}
