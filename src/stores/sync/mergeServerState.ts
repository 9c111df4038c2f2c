import type { CopyOptions } from '../records/copyProject';
import { createRecord } from '../records/projectRecord';
import type { ProjectRecord, RecordMap, Revision } from '../records/projectRecord.schema';
import type { RecordChange } from '../records/recordStore';
import type { ServerState } from './projectApi';
import { resolveConflict, resolveTombstone } from './resolveConflict';
import { adoptOrderFields } from './serverCopy';
import { needsUpload } from './writeTransitions';

interface MergeOptions {
  ownerId: string;
  createCopyOptions: () => CopyOptions;
}

function mergeServerCopy(
  record: ProjectRecord | undefined,
  serverCopy: Revision,
  { ownerId, createCopyOptions }: MergeOptions,
): RecordChange {
  const { project, version, updatedAt } = serverCopy;
  if (!record) {
    return {
      record: { ...createRecord(project, ownerId, updatedAt), version, baseVersion: version },
    };
  }
  // A changed version may be this device's own unacknowledged write, so only a 409 is a conflict.
  if (needsUpload(record) || version === record.baseVersion) {
    return { record: adoptOrderFields(record, serverCopy) };
  }
  return resolveConflict(record, serverCopy, createCopyOptions());
}

/** Returns the changes that a download causes, by project id. */
export function mergeServerState(
  records: RecordMap,
  { serverCopies, deletedIds, knownIds }: ServerState,
  options: MergeOptions,
): [string, RecordChange][] {
  const changes: [string, RecordChange][] = [];
  for (const serverCopy of serverCopies) {
    const record = records.get(serverCopy.project.id);
    const change = mergeServerCopy(record, serverCopy, options);
    if (change.record !== record) {
      changes.push([serverCopy.project.id, change]);
    }
  }
  for (const projectId of deletedIds) {
    const record = records.get(projectId);
    if (record) {
      changes.push([projectId, resolveTombstone(record, options.createCopyOptions())]);
    }
  }
  // A server restored from a backup lacks recent projects, so absence causes an upload.
  for (const [projectId, record] of records) {
    const isSynced = record.ownerId === options.ownerId && !needsUpload(record);
    if (isSynced && knownIds && !knownIds.has(projectId)) {
      changes.push([projectId, { record: { ...record, baseVersion: 0 } }]);
    }
  }
  return changes;
}
