import type { CopyOptions } from '../records/copyProject';
import { hasUnsyncedChanges } from '../records/projectRecord';
import type { PendingWrite, ProjectRecord } from '../records/projectRecord.schema';
import type { RecordChange } from '../records/recordStore';
import type { WriteResult } from './projectApi';
import { resolveConflict, resolveTombstone } from './resolveConflict';
import { adoptOrderFields } from './serverCopy';

export function needsUpload(record: ProjectRecord): boolean {
  return record.pendingWrite !== null || hasUnsyncedChanges(record);
}

/** For a synced record, the write repeats its content so that the derived cables are refreshed. */
export function createPendingWrite(record: ProjectRecord, mutationId: string): PendingWrite {
  const version = Math.max(record.version, record.baseVersion + 1);
  return { project: record.project, version, updatedAt: record.updatedAt, mutationId };
}

/** `record` is the current one, which may hold edits made while the request was in flight. */
export function applyWriteResult(
  record: ProjectRecord,
  result: WriteResult,
  options: CopyOptions,
): RecordChange {
  const settledRecord = { ...record, pendingWrite: null, rejection: null };
  switch (result.status) {
    case 'accepted':
      return {
        record: {
          ...adoptOrderFields(settledRecord, result.serverCopy),
          version: Math.max(record.version, result.serverCopy.version),
          baseVersion: result.serverCopy.version,
          baseRevision: record.version > result.serverCopy.version ? result.serverCopy : null,
        },
      };
    case 'conflict':
      return resolveConflict(settledRecord, result.serverCopy, options);
    case 'deleted':
      return resolveTombstone(settledRecord, options);
    case 'rejected':
      return {
        record: { ...settledRecord, rejection: isSuperseded(record) ? null : result.rejection },
      };
  }
}

/** True when an edit or a delete followed the pending write. */
function isSuperseded({ pendingWrite, version, isDeleted }: ProjectRecord): boolean {
  return pendingWrite !== null && (isDeleted || version > pendingWrite.version);
}
