import type { Catalogue } from '../catalogue/catalogue';
import type { Plan } from '../plan.types';
import { isNewDiagnostic, pricePlan } from '../pricing/pricedPlan';
import { MAIN_ROLE_LABELS } from '../project/labels';
import type { MainRole } from '../project/partChoice.schema';
import { MAIN_ROLES } from '../project/partOwnership';
import type { Project } from '../project/project.schema';
import { applyChanges } from '../project/projectChange';
import {
  listGasKettleCandidates,
  listHookupOnlyCandidates,
  listShorterUseCandidates,
  listSubstitutionCandidates,
} from './applianceCandidates';
import { listProjectCandidates } from './projectCandidates';
import type { Saving } from './saving.types';

const MAX_SAVING_COUNT = 5;
/** Smaller savings are not offered. */
const MIN_SAVING_PENCE = 1000;

function getHeadline(plan: Plan, role: MainRole): string {
  const component = plan.components.find((planned) => planned.role === role);
  return component?.headline ?? (role === 'monitor' ? 'In the BMS' : 'None');
}

function listEffects(before: Plan, after: Plan): string[] {
  return MAIN_ROLES.filter((role) => getHeadline(before, role) !== getHeadline(after, role)).map(
    (role) =>
      `${MAIN_ROLE_LABELS[role]}: ${getHeadline(before, role)} → ${getHeadline(after, role)}`,
  );
}

function isFirstForAppliance(
  { applianceId }: Saving,
  index: number,
  savings: readonly Saving[],
): boolean {
  return (
    !applianceId || savings.findIndex((saving) => saving.applianceId === applianceId) === index
  );
}

/** Re-plans with single changes. Returns the largest savings that add no error or warning. */
export function findSavings(project: Project, catalogue: Catalogue): Saving[] {
  const baseline = pricePlan(project, catalogue);
  const candidates = [
    ...listSubstitutionCandidates(project, baseline.plan),
    ...listGasKettleCandidates(project, baseline.plan),
    ...listShorterUseCandidates(project, baseline.plan, catalogue),
    ...listHookupOnlyCandidates(baseline.plan),
    ...listProjectCandidates(project, baseline.plan),
  ];
  const savings = candidates.flatMap((candidate): Saving[] => {
    const { plan, totalPence } = pricePlan(applyChanges(project, candidate.changes), catalogue);
    const savingPence = baseline.totalPence - totalPence;
    const addsProblem = plan.diagnostics.some(
      (diagnostic) => diagnostic.severity !== 'info' && isNewDiagnostic(diagnostic, baseline.plan),
    );
    if (addsProblem || savingPence < MIN_SAVING_PENCE) return [];
    return [{ ...candidate, savingPence, effects: listEffects(baseline.plan, plan) }];
  });
  // Candidates are ordered by trade-off, so each appliance keeps its least restrictive change.
  return savings
    .filter(isFirstForAppliance)
    .sort((a, b) => b.savingPence - a.savingPence)
    .slice(0, MAX_SAVING_COUNT);
}
