import type { Project } from '../project/project.schema';
import type { FittingStep } from './fitting.types';

/** A step that has changed since it was ticked is not complete. */
export function isStepComplete({ completedSteps }: Project, step: FittingStep): boolean {
  return completedSteps[step.id] === step.fingerprint;
}

/** True for a step that the builder ticked before an edit changed it. */
export function hasStepChanged(project: Project, step: FittingStep): boolean {
  return step.id in project.completedSteps && !isStepComplete(project, step);
}

export function countCompleteSteps(project: Project, steps: readonly FittingStep[]): number {
  return steps.filter((step) => isStepComplete(project, step)).length;
}

export function setStepComplete(project: Project, step: FittingStep, isComplete: boolean): Project {
  const completedSteps = { ...project.completedSteps, [step.id]: step.fingerprint };
  if (!isComplete) delete completedSteps[step.id];
  return { ...project, completedSteps };
}
