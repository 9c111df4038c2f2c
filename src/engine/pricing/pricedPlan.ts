import type { Catalogue } from '../catalogue/catalogue';
import type { Diagnostic } from '../diagnostic.types';
import type { Plan } from '../plan.types';
import { planSystem } from '../planSystem';
import type { Project } from '../project/project.schema';
import { buildCart } from './cart';

interface PricedPlan {
  plan: Plan;
  totalPence: number;
}

export function pricePlan(project: Project, catalogue: Catalogue): PricedPlan {
  const plan = planSystem(project, catalogue);
  return { plan, totalPence: buildCart(project, plan, catalogue).totalPence };
}

export function isNewDiagnostic({ code, runId }: Diagnostic, baseline: Plan): boolean {
  return !baseline.diagnostics.some(
    (existing) => existing.code === code && existing.runId === runId,
  );
}
