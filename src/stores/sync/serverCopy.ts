import { getOrderFields } from '../records/projectRecord';
import type { ProjectRecord, Revision } from '../records/projectRecord.schema';
import { hasSameContent, hasSameOrderFields } from './compareProjects';

/** Takes the server-written fields. Returns `record` itself when they are unchanged. */
export function adoptOrderFields(record: ProjectRecord, serverCopy: Revision): ProjectRecord {
  return hasSameOrderFields(record.project, serverCopy.project)
    ? record
    : { ...record, project: { ...record.project, ...getOrderFields(serverCopy.project) } };
}

/** Replaces the local revision. An equal project keeps its identity, and so its cached plan. */
export function adoptServerCopy(record: ProjectRecord, serverCopy: Revision): ProjectRecord {
  const { project } = hasSameContent(record.project, serverCopy.project)
    ? adoptOrderFields(record, serverCopy)
    : serverCopy;
  return {
    ...record,
    ...serverCopy,
    project,
    baseVersion: serverCopy.version,
    baseRevision: null,
    pendingWrite: null,
    rejection: null,
  };
}

/** Keeps the local revision, and makes its next write replace `serverCopy`. */
export function rebaseRecord(record: ProjectRecord, serverCopy: Revision): ProjectRecord {
  return {
    ...adoptOrderFields(record, serverCopy),
    version: Math.max(record.version, serverCopy.version + 1),
    baseVersion: serverCopy.version,
    baseRevision: serverCopy,
    pendingWrite: null,
  };
}
