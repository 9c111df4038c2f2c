import type { Project } from '@/engine/project/project.schema';

import { EMPTY_ORDER_FIELDS, getOrderFields } from '../records/projectRecord';
import type { PendingWrite, Revision } from '../records/projectRecord.schema';
import type { ProjectApi, ServerState, WriteResult } from '../sync/projectApi';

/** The server's side of the sync protocol, for one account, in memory. */
export class FakeProjectServer implements ProjectApi {
  readonly revisions = new Map<string, Revision>();
  readonly deletedIds = new Set<string>();
  private readonly lastMutationIds = new Map<string, string>();

  get projects(): Project[] {
    return [...this.revisions.values()].map((revision) => revision.project);
  }

  unlockSchematic(projectId: string): void {
    const revision = this.revisions.get(projectId);
    if (!revision) {
      throw new Error(`No revision has projectId ${projectId}`);
    }
    const project = { ...revision.project, schematicUnlocked: true };
    this.revisions.set(projectId, { ...revision, project });
  }

  async listProjects(): Promise<ServerState> {
    return {
      serverCopies: [...this.revisions.values()],
      deletedIds: [...this.deletedIds],
      knownIds: new Set([...this.revisions.keys(), ...this.deletedIds]),
    };
  }

  async getProject(projectId: string): Promise<ServerState> {
    const revision = this.revisions.get(projectId);
    return {
      serverCopies: revision ? [revision] : [],
      deletedIds: this.deletedIds.has(projectId) ? [projectId] : [],
    };
  }

  async putProject(write: PendingWrite, baseVersion: number): Promise<WriteResult> {
    const { project, version, updatedAt, mutationId } = write;
    const stored = this.revisions.get(project.id);
    if (this.deletedIds.has(project.id)) {
      return { status: 'deleted' };
    }
    if (stored && this.lastMutationIds.get(project.id) === mutationId) {
      return { status: 'accepted', serverCopy: stored };
    }
    if (stored && stored.version !== baseVersion) {
      return { status: 'conflict', serverCopy: stored };
    }
    if (version <= baseVersion) {
      const message = `version must exceed baseVersion ${baseVersion}, got ${version}`;
      return { status: 'rejected', rejection: { code: 'validation_failed', message } };
    }
    const orderFields = stored ? getOrderFields(stored.project) : EMPTY_ORDER_FIELDS;
    const serverCopy = { project: { ...project, ...orderFields }, version, updatedAt };
    this.revisions.set(project.id, serverCopy);
    this.lastMutationIds.set(project.id, mutationId);
    return { status: 'accepted', serverCopy };
  }

  async deleteProject(projectId: string, baseVersion: number): Promise<WriteResult> {
    const stored = this.revisions.get(projectId);
    if (stored && stored.version !== baseVersion) {
      return { status: 'conflict', serverCopy: stored };
    }
    this.revisions.delete(projectId);
    this.deletedIds.add(projectId);
    return { status: 'deleted' };
  }
}
