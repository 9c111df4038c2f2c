import { applianceSchema, type Appliance } from '../project/appliance.schema';
import { LIMITS } from '../project/limits';
import type { Project } from '../project/project.schema';
import { areAppliancesEqual, DEFAULT_APPLIANCES } from './standardAppliances';

type ApplianceSource = Pick<Project, 'appliances' | 'climate'>;
export type ApplianceChanges = Partial<Omit<Appliance, 'id' | 'custom'>>;
export type NewAppliance = ApplianceChanges &
  Pick<Appliance, 'id' | 'name' | 'watts' | 'kind' | 'hoursPerDay'>;

/** Reserves a slot for every standard appliance, so no toggle or answer can exceed the limit. */
export const MAX_CUSTOM_APPLIANCE_COUNT = LIMITS.applianceCount.max - DEFAULT_APPLIANCES.mild.size;

/** Lists every standard appliance, stored or not, and then the custom ones. */
export function listAppliances({ appliances, climate }: ApplianceSource): Appliance[] {
  const appliancesById = new Map(DEFAULT_APPLIANCES[climate]);
  for (const appliance of appliances) appliancesById.set(appliance.id, appliance);
  return [...appliancesById.values()];
}

export function findAppliance(
  { appliances, climate }: ApplianceSource,
  applianceId: string,
): Appliance | undefined {
  const stored = appliances.find(({ id }) => id === applianceId);
  return stored ?? DEFAULT_APPLIANCES[climate].get(applianceId);
}

/** Replaces the project's appliances, omitting untouched standard ones. */
export function storeAppliances(project: Project, appliances: readonly Appliance[]): Project {
  const defaults = DEFAULT_APPLIANCES[project.climate];
  return {
    ...project,
    appliances: appliances.filter(
      (appliance) => !areAppliancesEqual(appliance, defaults.get(appliance.id)),
    ),
  };
}

/** Edits a standard or custom appliance. A toggle is `{ enabled }`. */
export function editAppliance(
  project: Project,
  applianceId: string,
  changes: ApplianceChanges,
): Project {
  const current = findAppliance(project, applianceId);
  if (!current) return project;
  const appliances = project.appliances.includes(current)
    ? project.appliances
    : [...project.appliances, current];
  return storeAppliances(
    project,
    appliances.map((appliance) => (appliance === current ? { ...current, ...changes } : appliance)),
  );
}

export function canAddAppliance(project: ApplianceSource): boolean {
  return listAppliances(project).length < LIMITS.applianceCount.max;
}

export function addCustomAppliance(project: Project, fields: NewAppliance): Project {
  if (!canAddAppliance(project)) {
    throw new RangeError(`custom appliance count must not exceed ${MAX_CUSTOM_APPLIANCE_COUNT}`);
  }
  const appliance = applianceSchema.parse({ enabled: true, ...fields, custom: true });
  return { ...project, appliances: [...project.appliances, appliance] };
}

/** Deletes a custom appliance. A standard appliance returns to its disabled default. */
export function deleteAppliance(project: Project, applianceId: string): Project {
  return { ...project, appliances: project.appliances.filter(({ id }) => id !== applianceId) };
}
