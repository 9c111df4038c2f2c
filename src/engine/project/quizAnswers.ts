import { storeAppliances } from '../appliances/applianceEdits';
import { mergePreset } from '../appliances/presetMerge';
import { getPresetIds } from '../appliances/presets';
import { DEFAULT_APPLIANCES } from '../appliances/standardAppliances';
import { projectSchema, type Project } from './project.schema';

export type QuizAnswers = Pick<
  Project,
  | 'vanModel'
  | 'wheelbase'
  | 'roofAreaM2'
  | 'usage'
  | 'tripDays'
  | 'offGridDays'
  | 'climate'
  | 'cooking'
  | 'alternatorA'
>;

export function createProjectFromAnswers(
  { id, name }: Pick<Project, 'id' | 'name'>,
  answers: QuizAnswers,
): Project {
  const presetIds = getPresetIds(answers);
  const appliances = [...DEFAULT_APPLIANCES[answers.climate].values()]
    .filter((appliance) => presetIds.has(appliance.id))
    .map((appliance) => ({ ...appliance, enabled: true }));
  return projectSchema.parse({
    ...answers,
    id,
    name,
    appliances,
    systemTier: 'premium',
    monitorTier: 'shunt',
  });
}

/** Applies edited answers. Appliances follow the new preset, except where they were edited. */
export function applyAnswers(project: Project, answers: Partial<QuizAnswers>): Project {
  const answeredProject = { ...project, ...answers };
  return storeAppliances(answeredProject, mergePreset(project, answeredProject));
}
