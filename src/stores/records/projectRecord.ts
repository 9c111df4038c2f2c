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
    baseRevision: null,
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
  const baseRevision = hasUnsyncedChanges(record)
    ? record.baseRevision
    : { project: record.project, version: record.version, updatedAt: record.updatedAt };
  return { ...record, project, version, updatedAt, baseRevision, rejection: null };
}

/** Returns null for a guest's project, which the server cannot have. */
export function deleteRecord(record: ProjectRecord): ProjectRecord | null {
  return record.ownerId === null ? null : { ...record, isDeleted: true, rejection: null };
}

export function hasUnsyncedChanges(record: ProjectRecord): boolean {
  return record.isDeleted || record.version > record.baseVersion;
}
