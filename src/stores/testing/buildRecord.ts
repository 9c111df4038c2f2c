import type { Project } from '@/engine/project/project.schema';

import { createRecord } from '../records/projectRecord';
import type { ProjectRecord } from '../records/projectRecord.schema';

/** A guest's record that has never been uploaded, unless `overrides` says otherwise. */
export function buildRecord(
  project: Project,
  overrides: Partial<ProjectRecord> = {},
): ProjectRecord {
  return { ...createRecord(project, null, new Date().toISOString()), ...overrides };
}
