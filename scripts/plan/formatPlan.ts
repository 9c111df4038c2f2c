import type { Catalogue } from '@/engine/catalogue/catalogue';
import { buildFittingGuide } from '@/engine/fitting/fittingGuide';
import type { Plan } from '@/engine/plan.types';
import { buildCart } from '@/engine/pricing/cart';
import type { Project } from '@/engine/project/project.schema';
import { resolveJoints } from '@/engine/wiring/resolveJoints';

/** The command's JSON for one plan. Tools outside the repository rely on these field names. */
export function formatPlan(project: Project, plan: Plan, catalogue: Catalogue): object {
  const cart = buildCart(project, plan, catalogue);
  return {
    id: project.id,
    sizing: plan.sizing,
    components: plan.components.map(({ role, sku, item, qty, reason, ownership }) => ({
      role,
      sku,
      name: item.name,
      qty,
      reason,
      ownership,
    })),
    solarArray: plan.solarArray,
    cables: resolveJoints(plan),
    cartLines: cart.lines.map(({ sku, qty }) => ({ sku, qty })),
    totalPence: cart.totalPence,
    diagnostics: plan.diagnostics.map(({ code, severity, message, remedy }) => ({
      code,
      severity,
      message,
      remedy,
    })),
    fittingSteps: buildFittingGuide(project, plan).steps.map(({ id, cableIds }) => ({
      id,
      cableIds,
    })),
  };
}
