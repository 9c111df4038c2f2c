import type { ProjectRecord } from '../records/projectRecord.schema';
import { needsUpload } from './writeTransitions';

/** Deletes free room under the project limit; conflict copies precede the write that displaced them. */
function getUploadRank(record: ProjectRecord): number {
  if (record.isDeleted) {
    return 0;
  }
  return record.baseVersion === 0 ? 1 : 2;
}

/** In upload order. Rejected records are included in a full sync and after a delete. */
export function listUploadIds(records: ProjectRecord[], isFullSync: boolean): string[] {
  const shouldRetryRejected =
    isFullSync || records.some((record) => record.isDeleted && !record.rejection);
  return records
    .filter((record) => needsUpload(record) && (shouldRetryRejected || !record.rejection))
    .sort((a, b) => getUploadRank(a) - getUploadRank(b))
    .map((record) => record.project.id);
}

/** True when the record's next write would add a project to the account. */
export function needsCreation({ baseVersion, pendingWrite, isDeleted }: ProjectRecord): boolean {
  return baseVersion === 0 && pendingWrite === null && !isDeleted;
}
