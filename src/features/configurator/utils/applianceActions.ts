import {
  addCustomAppliance,
  canAddAppliance,
  deleteAppliance,
  editAppliance,
  findAppliance,
  MAX_CUSTOM_APPLIANCE_COUNT,
  type NewAppliance,
} from '@/engine/appliances/applianceEdits';
import type { Appliance } from '@/engine/project/appliance.schema';
import { LIMITS } from '@/engine/project/limits';
import type { Project } from '@/engine/project/project.schema';
import { showToast } from '@/shared/utils/toast';
import { updateProject } from '@/stores/projectStore';

export const APPLIANCE_LIMIT_MESSAGE = `A build holds up to ${LIMITS.applianceCount.max} appliances, ${MAX_CUSTOM_APPLIANCE_COUNT} of them your own. Delete one to make room.`;

/** Edits the appliance, or adds it if the project lacks it. Returns null at the appliance limit. */
function upsertAppliance(project: Project, fields: NewAppliance): Project | null {
  if (findAppliance(project, fields.id)) return editAppliance(project, fields.id, fields);
  return canAddAppliance(project) ? addCustomAppliance(project, fields) : null;
}

/** Returns false, and shows the cause, at the appliance limit. */
export function saveAppliance(project: Project, fields: NewAppliance): boolean {
  const updatedProject = upsertAppliance(project, fields);
  if (updatedProject) updateProject(project.id, () => updatedProject);
  else showToast({ message: APPLIANCE_LIMIT_MESSAGE });
  return updatedProject !== null;
}

export function removeAppliance(projectId: string, appliance: Appliance): void {
  updateProject(projectId, (project) => deleteAppliance(project, appliance.id));
  showToast({
    message: `${appliance.name} deleted`,
    action: {
      label: 'Undo',
      onPress: () =>
        updateProject(projectId, (project) => upsertAppliance(project, appliance) ?? project),
    },
  });
}
