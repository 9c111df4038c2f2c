import {
  CLIMATES,
  COOKING_TYPES,
  MONITOR_TIERS,
  SYSTEM_TIERS,
  USAGES,
  WHEELBASES,
  type Project,
} from '../project/project.schema';
import { buildProject } from './buildProject';

const VALUES_BY_FIELD = {
  usage: USAGES,
  climate: CLIMATES,
  cooking: COOKING_TYPES,
  systemTier: SYSTEM_TIERS,
  monitorTier: MONITOR_TIERS,
  wheelbase: WHEELBASES,
};

/** Lists all 540 combinations. Each project's id joins its values, to identify a failure. */
export function listQuizPresets(): Project[] {
  let combinations: Partial<Project>[] = [{}];
  for (const [field, values] of Object.entries(VALUES_BY_FIELD)) {
    combinations = combinations.flatMap((fields) =>
      values.map((value) => ({ ...fields, [field]: value })),
    );
  }
  return combinations.map((fields) =>
    buildProject({ ...fields, id: Object.values(fields).join('-') }),
  );
}
