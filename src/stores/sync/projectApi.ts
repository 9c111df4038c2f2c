import type { PendingWrite, Rejection, Revision } from '../records/projectRecord.schema';

export const PROJECT_LIMIT_CODE = 'project_limit_reached';
/** The app's own rejection code, for a conflict with a copy that fails this build's schema. */
export const UNREADABLE_COPY_CODE = 'unreadable_server_copy';

export interface ServerState {
  serverCopies: Revision[];
  deletedIds: string[];
  /** Only in a full list: every id that the server has, including deleted and unreadable ones. */
  knownIds?: ReadonlySet<string>;
}

export type WriteResult =
  | { status: 'accepted'; serverCopy: Revision }
  | { status: 'conflict'; serverCopy: Revision }
  | { status: 'deleted' }
  | { status: 'rejected'; rejection: Rejection };

/** One account's projects on the server. A method rejects when repeating the call may succeed. */
export interface ProjectApi {
  listProjects(): Promise<ServerState>;
  getProject(projectId: string): Promise<ServerState>;
  putProject(write: PendingWrite, baseVersion: number): Promise<WriteResult>;
  deleteProject(projectId: string, baseVersion: number): Promise<WriteResult>;
}
