import { z } from 'zod';

import { projectSchema } from '@/engine/project/project.schema';

const revisionSchema = z.object({
  project: projectSchema,
  /** Increases with every edit. */
  version: z.int().min(1),
  updatedAt: z.iso.datetime({ offset: true }),
});

const pendingWriteSchema = revisionSchema.extend({ mutationId: z.string() });

const rejectionSchema = z.object({ code: z.string(), message: z.string() });

const syncNoticeSchema = z.enum([
  'newerCopyLoaded',
  'conflictCopy',
  'recoveredCopy',
  'deleteReverted',
]);

export const projectRecordSchema = revisionSchema.extend({
  /** Null for a guest's project. */
  ownerId: z.string().nullable(),
  /** The last version that the server acknowledged; 0 before the first upload. */
  baseVersion: z.int().min(0),
  /** The server's copy at `baseVersion`, kept while `project` has edits on top of it. */
  baseRevision: revisionSchema.nullable().default(null),
  /** The write that may have reached the server. It is repeated until a response arrives. */
  pendingWrite: pendingWriteSchema.nullable(),
  /** True from a local delete until the server acknowledges it. */
  isDeleted: z.boolean(),
  /** Why the server refused this version. */
  rejection: rejectionSchema.nullable(),
  /** What sync did to this project, until the user dismisses it. */
  notice: syncNoticeSchema.nullable(),
  /** For a conflict or recovered copy, the project whose edits it preserves. */
  sourceProjectId: z.string().nullable(),
});

export type Revision = z.infer<typeof revisionSchema>;
export type PendingWrite = z.infer<typeof pendingWriteSchema>;
export type Rejection = z.infer<typeof rejectionSchema>;
export type SyncNotice = z.infer<typeof syncNoticeSchema>;
export type ProjectRecord = z.infer<typeof projectRecordSchema>;
/** By project id. */
export type RecordMap = ReadonlyMap<string, ProjectRecord>;
