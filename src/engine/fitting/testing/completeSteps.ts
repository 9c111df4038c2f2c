import type { Project } from '../../project/project.schema';
import { buildPlan } from '../../testing/planHelpers';
import { buildFittingGuide } from '../fittingGuide';
import { setStepComplete } from '../progress';

/** Returns `project` with the steps before `stepId` ticked, or all of them without `stepId`. */
export function completeStepsBefore(project: Project, stepId?: string): Project {
  let updatedProject = project;
  for (const step of buildFittingGuide(project, buildPlan(project)).steps) {
    if (step.id === stepId) break;
    updatedProject = setStepComplete(updatedProject, step, true);
  }
  return updatedProject;
}
