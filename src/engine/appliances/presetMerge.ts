import type { Appliance } from '../project/appliance.schema';
import type { Project } from '../project/project.schema';
import { findAppliance, listAppliances } from './applianceEdits';
import { getPresetIds, HOB_IDS, type PresetAnswers } from './presets';
import { areAppliancesEqual, DEFAULT_APPLIANCES } from './standardAppliances';

/** A preset does not enable an appliance while the builder keeps another of its set. */
const EQUIVALENT_ID_SETS = [
  HOB_IDS,
  ['compressorFridge', 'fridgeFreezer'],
  ['laptopMains', 'laptopUsbC'],
  ['dieselHeater', 'gasCombiHeater'],
];

/** Tests whether the builder has enabled the appliance, or has edited it while it is enabled. */
function isKeptByBuilder(project: Project, applianceId: string): boolean {
  const appliance = findAppliance(project, applianceId);
  if (!appliance?.enabled) return false;
  const defaultAppliance = DEFAULT_APPLIANCES[project.climate].get(applianceId);
  const isEdited = !areAppliancesEqual({ ...appliance, enabled: false }, defaultAppliance);
  return isEdited || !getPresetIds(project).has(applianceId);
}

function mergeEnabled(
  { id, enabled }: Appliance,
  project: Project,
  answers: PresetAnswers,
): boolean {
  const isSwitchToGas = project.cooking === 'induction' && answers.cooking === 'gas';
  if (isSwitchToGas && HOB_IDS.includes(id)) return false;

  const isInNewPreset = getPresetIds(answers).has(id);
  if (isInNewPreset === getPresetIds(project).has(id)) return enabled;
  if (!isInNewPreset) return isKeptByBuilder(project, id);

  const equivalentIds = EQUIVALENT_ID_SETS.find((ids) => ids.includes(id)) ?? [];
  return enabled || !equivalentIds.some((equivalentId) => isKeptByBuilder(project, equivalentId));
}

/**
 * Three-way merge of the project's appliances with the preset for `answers`.
 * The base is the preset for the project's current answers, and the builder's edits win.
 */
export function mergePreset(project: Project, answers: PresetAnswers): Appliance[] {
  return listAppliances(project).map((appliance) => {
    const oldDefault = DEFAULT_APPLIANCES[project.climate].get(appliance.id);
    const newDefault = DEFAULT_APPLIANCES[answers.climate].get(appliance.id);
    if (!oldDefault || !newDefault) return appliance;
    const hasEditedHours = appliance.hoursPerDay !== oldDefault.hoursPerDay;
    return {
      ...appliance,
      enabled: mergeEnabled(appliance, project, answers),
      hoursPerDay: hasEditedHours ? appliance.hoursPerDay : newDefault.hoursPerDay,
    };
  });
}
