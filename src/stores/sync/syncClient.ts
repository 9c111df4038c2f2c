import type { Project } from '@/engine/project/project.schema';
import { ApiError } from '@/lib/apiError';
import { createSerialQueue } from '@/lib/createSerialQueue';

import type { CopyOptions } from '../records/copyProject';
import type { ProjectRecord, Rejection, SyncNotice } from '../records/projectRecord.schema';
import type { RecordPersister } from '../records/recordPersister';
import {
  applyChanges,
  getRecord,
  listRecords,
  setRecord,
  type RecordChange,
  type RecordStore,
} from '../records/recordStore';
import { hasSameContent } from './compareProjects';
import { mergeServerState } from './mergeServerState';
import {
  PROJECT_LIMIT_CODE,
  type ProjectApi,
  type ServerState,
  type WriteResult,
} from './projectApi';
import { ProjectSyncError } from './projectSyncError';
import { listUploadIds, needsCreation } from './uploadQueue';
import { applyWriteResult, createPendingWrite, needsUpload } from './writeTransitions';

/** Above this many changed projects, one list request replaces the individual requests. */
const MAX_INDIVIDUAL_DOWNLOAD_COUNT = 5;

export interface SyncDependencies {
  ownerId: string;
  api: ProjectApi;
  store: RecordStore;
  persister: RecordPersister;
  createId: () => string;
  isSignedIn: () => boolean;
  onNotice: (notice: SyncNotice) => void;
}

/**
 * Syncs one account's records. Requests run one at a time, so a response is never older than
 * one that has already been applied.
 */
export class SyncClient {
  private readonly enqueue = createSerialQueue();
  private readonly staleIds = new Set<string>();
  private isListStale = true;

  constructor(private readonly dependencies: SyncDependencies) {}

  /** Makes the next `syncRecords` download `projectId`. */
  invalidateProject(projectId: string): void {
    this.staleIds.add(projectId);
  }

  /** Makes the next `syncRecords` download every project and retry the rejected ones. */
  invalidateList(): void {
    this.isListStale = true;
  }

  /** Sends one write for each changed record, then downloads what is stale. */
  syncRecords(): Promise<void> {
    return this.enqueue(async () => {
      const errors = await this.uploadChanges();
      await this.downloadChanges();
      if (errors.length > 0) {
        throw errors[0];
      }
    });
  }

  downloadProjects(): Promise<void> {
    this.invalidateList();
    return this.enqueue(() => this.downloadChanges());
  }

  /** Resolves to the project once the server has accepted its current content. */
  uploadProject(projectId: string): Promise<Project> {
    return this.enqueue(async () => {
      for (;;) {
        const sentRecord = this.requireRecord(projectId);
        const { status } = await this.uploadRecord(sentRecord);
        const record = this.requireRecord(projectId);
        if (record.rejection) {
          throw new ProjectSyncError('rejected');
        }
        if (status === 'conflict' && !hasSameContent(sentRecord.project, record.project)) {
          throw new ProjectSyncError('replaced');
        }
        // The server ignores the body of a repeated write, so its cables may be out of date.
        if (status === 'accepted' && !sentRecord.pendingWrite && !needsUpload(record)) {
          return record.project;
        }
      }
    });
  }

  /** Resolves to the errors of individual projects, which do not block the others. */
  private async uploadChanges(): Promise<unknown[]> {
    const { store } = this.dependencies;
    const errors: unknown[] = [];
    let limitRejection: Rejection | null = null;
    for (const projectId of listUploadIds(this.listOwnedRecords(), this.isListStale)) {
      const record = getRecord(store, projectId);
      if (!record) {
        continue;
      }
      if (limitRejection && needsCreation(record)) {
        // A full account would refuse every further new project.
        if (!record.rejection) {
          setRecord(store, projectId, { ...record, rejection: limitRejection });
        }
        continue;
      }
      try {
        const result = await this.uploadRecord(record);
        if (result.status === 'rejected' && result.rejection.code === PROJECT_LIMIT_CODE) {
          limitRejection = result.rejection;
        }
      } catch (error) {
        if (error instanceof ApiError && error.status === null) {
          throw error;
        }
        errors.push(error);
      }
    }
    return errors;
  }

  private async uploadRecord(record: ProjectRecord): Promise<WriteResult> {
    const projectId = record.project.id;
    const result = await this.runWhileSignedIn(() => this.sendWrite(record));
    const currentRecord = getRecord(this.dependencies.store, projectId);
    if (currentRecord) {
      const change = applyWriteResult(currentRecord, result, this.createCopyOptions());
      this.commitChanges([[projectId, change]]);
    }
    return result;
  }

  private async sendWrite(record: ProjectRecord): Promise<WriteResult> {
    const { api, store, persister, createId } = this.dependencies;
    const projectId = record.project.id;
    if (record.isDeleted && !record.pendingWrite) {
      return api.deleteProject(projectId, record.baseVersion);
    }
    const pendingWrite = record.pendingWrite ?? createPendingWrite(record, createId());
    if (!record.pendingWrite) {
      setRecord(store, projectId, { ...record, pendingWrite });
    }
    // Without the stored mutationId, a restart would treat this write as another device's edit.
    const unsavedIds = await persister.saveRecords();
    if (unsavedIds.has(projectId)) {
      throw new ProjectSyncError('unsaved');
    }
    return api.putProject(pendingWrite, record.baseVersion);
  }

  private async downloadChanges(): Promise<void> {
    const { api } = this.dependencies;
    const requests =
      this.isListStale || this.staleIds.size > MAX_INDIVIDUAL_DOWNLOAD_COUNT
        ? [() => api.listProjects()]
        : [...this.staleIds].map((projectId) => () => api.getProject(projectId));
    // Cleared first, so that an event that arrives during a request causes another download.
    this.isListStale = false;
    this.staleIds.clear();
    try {
      for (const request of requests) {
        this.mergeDownload(await this.runWhileSignedIn(request));
      }
    } catch (error) {
      this.invalidateList();
      throw error;
    }
  }

  private mergeDownload(serverState: ServerState): void {
    const { store, ownerId } = this.dependencies;
    const options = { ownerId, createCopyOptions: (): CopyOptions => this.createCopyOptions() };
    this.commitChanges(mergeServerState(store.getState().records, serverState, options));
  }

  private commitChanges(changes: [string, RecordChange][]): void {
    const { store, onNotice } = this.dependencies;
    if (changes.length > 0) {
      applyChanges(store, changes);
    }
    changes.flatMap(([, { notice }]) => notice ?? []).forEach(onNotice);
  }

  /** Discards a response that arrives after sign-out, which would restore evicted records. */
  private async runWhileSignedIn<Result>(request: () => Promise<Result>): Promise<Result> {
    this.assertSignedIn();
    const result = await request();
    this.assertSignedIn();
    return result;
  }

  private assertSignedIn(): void {
    if (!this.dependencies.isSignedIn()) {
      throw new ProjectSyncError('signedOut');
    }
  }

  private requireRecord(projectId: string): ProjectRecord {
    const record = this.listOwnedRecords().find(({ project }) => project.id === projectId);
    if (!record || record.isDeleted) {
      throw new ProjectSyncError('deleted');
    }
    return record;
  }

  private listOwnedRecords(): ProjectRecord[] {
    const { store, ownerId } = this.dependencies;
    return listRecords(store).filter((record) => record.ownerId === ownerId);
  }

  private createCopyOptions(): CopyOptions {
    const existingNames = this.listOwnedRecords().map(({ project }) => project.name);
    return { copyId: this.dependencies.createId(), existingNames };
  }
}
