import type { Project } from '@/engine/project/project.schema';

import type { ProjectRecord } from './projectRecord.schema';

type OrderFields = Pick<Project, 'schematicUnlocked' | 'orderedLines' | 'orderedCables'>;

export const EMPTY_ORDER_FIELDS: OrderFields = {
  schematicUnlocked: false,
  orderedLines: [],
  orderedCables: [],
};

/** The fields that only the server writes. */
export function getOrderFields(project: Project): OrderFields {
  const { schematicUnlocked, orderedLines, orderedCables } = project;
  return { schematicUnlocked, orderedLines, orderedCables };
}

export function createRecord(
  project: Project,
  ownerId: string | null,
  updatedAt: string,
): ProjectRecord {
  return {
    project,
    version: 1,
    updatedAt,
    ownerId,
    baseVersion: 0,
    pendingWrite: null,
    isDeleted: false,
    rejection: null,
    notice: null,
    sourceProjectId: null,
  };
}

export function editRecord(
  record: ProjectRecord,
  project: Project,
  updatedAt: string,
): ProjectRecord {
  const version = Math.max(record.version, record.pendingWrite?.version ?? 0) + 1;
  return { ...record, project, version, updatedAt, rejection: null };
}

/** Returns null when the server cannot have the project, so that no request is needed. */
export function deleteRecord(record: ProjectRecord): ProjectRecord | null {
  const isLocalOnly = record.baseVersion === 0 && record.pendingWrite === null;
  return isLocalOnly ? null : { ...record, isDeleted: true, rejection: null };
}

export function hasUnsyncedChanges(record: ProjectRecord): boolean {
  return record.isDeleted || record.version > record.baseVersion;
}
