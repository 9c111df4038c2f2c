import { editAppliance, type ApplianceChanges } from '../appliances/applianceEdits';
import type { PartChoices } from './partChoice.schema';
import type { MonitorTier, Project, SystemTier } from './project.schema';
import { applyAnswers, type QuizAnswers } from './quizAnswers';

/** An edit as data, so that a diagnostic, a saving or an alternative part can carry it. */
export type ProjectChange =
  | { kind: 'answers'; answers: Partial<QuizAnswers> }
  | { kind: 'appliance'; applianceId: string; changes: ApplianceChanges }
  | { kind: 'systemTier'; systemTier: SystemTier }
  | { kind: 'monitorTier'; monitorTier: MonitorTier }
  | { kind: 'partChoices'; partChoices: PartChoices };

export function setSystemTier(project: Project, systemTier: SystemTier): Project {
  return { ...project, systemTier };
}

/** The tier replaces a chosen monitor, but not one that the builder owns. */
export function setMonitorTier(project: Project, monitorTier: MonitorTier): Project {
  const choice = project.partChoices.monitor;
  return setPartChoices({ ...project, monitorTier }, { monitor: choice?.ownedQty ? choice : null });
}

/** Sets the choices of the roles in `partChoices`. Null restores a role's recommendation. */
export function setPartChoices(project: Project, partChoices: PartChoices): Project {
  const chosenSkus = Object.values(partChoices).map((choice) =>
    choice?.source === 'catalogue' ? choice.sku : null,
  );
  const entries = Object.entries({ ...project.partChoices, ...partChoices });
  return {
    ...project,
    partChoices: Object.fromEntries(entries.filter(([, choice]) => choice)),
    // An earlier cart edit would hide the newly chosen quantity from the cart.
    cartOverrides: project.cartOverrides.filter(({ sku }) => !chosenSkus.includes(sku)),
  };
}

function applyChange(project: Project, change: ProjectChange): Project {
  switch (change.kind) {
    case 'answers':
      return applyAnswers(project, change.answers);
    case 'appliance':
      return editAppliance(project, change.applianceId, change.changes);
    case 'systemTier':
      return setSystemTier(project, change.systemTier);
    case 'monitorTier':
      return setMonitorTier(project, change.monitorTier);
    case 'partChoices':
      return setPartChoices(project, change.partChoices);
  }
}

export function applyChanges(project: Project, changes: readonly ProjectChange[]): Project {
  return changes.reduce(applyChange, project);
}
