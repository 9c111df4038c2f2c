import { copyProject, type CopyOptions } from '../records/copyProject';
import { createRecord, hasUnsyncedChanges } from '../records/projectRecord';
import type { ProjectRecord, Revision } from '../records/projectRecord.schema';
import type { RecordChange } from '../records/recordStore';
import { hasSameContent } from './compareProjects';
import { adoptServerCopy, rebaseRecord } from './serverCopy';

const COPY_LABELS = { conflictCopy: 'other version', recoveredCopy: 'recovered' } as const;

/** The higher version wins, then the later `updatedAt`, then the server. */
function isLocalNewer(local: Revision, server: Revision): boolean {
  return local.version === server.version
    ? Date.parse(local.updatedAt) > Date.parse(server.updatedAt)
    : local.version > server.version;
}

/** Checkout raises the server's version without an edit, to refresh the project's cables. */
function isUneditedSince(baseRevision: Revision | null, serverCopy: Revision): boolean {
  return (
    baseRevision?.updatedAt === serverCopy.updatedAt &&
    hasSameContent(baseRevision.project, serverCopy.project)
  );
}

function createCopyRecord(
  { project, updatedAt, ownerId }: Pick<ProjectRecord, 'project' | 'updatedAt' | 'ownerId'>,
  notice: keyof typeof COPY_LABELS,
  options: CopyOptions,
): ProjectRecord {
  const copy = copyProject(project, COPY_LABELS[notice], options);
  return { ...createRecord(copy, ownerId, updatedAt), notice, sourceProjectId: project.id };
}

/**
 * Reconciles `record` with a `serverCopy` whose version is not its `baseVersion`.
 * When both hold edits, the losing side becomes a separate project.
 */
export function resolveConflict(
  record: ProjectRecord,
  serverCopy: Revision,
  options: CopyOptions,
): RecordChange {
  const adoptedRecord = adoptServerCopy(record, serverCopy);
  const isFastForward = !hasUnsyncedChanges(record) && serverCopy.version > record.version;
  if (isFastForward || hasSameContent(record.project, serverCopy.project)) {
    return { record: adoptedRecord };
  }
  if (isUneditedSince(record.baseRevision, serverCopy)) {
    return { record: rebaseRecord(record, serverCopy) };
  }
  if (record.isDeleted) {
    const notice = 'deleteReverted';
    return { record: { ...adoptedRecord, isDeleted: false, notice }, notice };
  }
  if (!isLocalNewer(record, serverCopy)) {
    const notice = 'newerCopyLoaded';
    const copy = createCopyRecord(record, 'conflictCopy', options);
    return { record: { ...adoptedRecord, notice }, copy, notice };
  }
  return {
    record: rebaseRecord(record, serverCopy),
    copy: createCopyRecord({ ...serverCopy, ownerId: record.ownerId }, 'conflictCopy', options),
    notice: 'conflictCopy',
  };
}

/** Removes a project that has a tombstone on the server. Unsynced edits become a new project. */
export function resolveTombstone(record: ProjectRecord, options: CopyOptions): RecordChange {
  if (record.isDeleted || !hasUnsyncedChanges(record)) {
    return { record: null };
  }
  const notice = 'recoveredCopy';
  return { record: null, copy: createCopyRecord(record, notice, options), notice };
}
