import type { Project } from '@/engine/project/project.schema';
import { ApiError } from '@/lib/apiError';

import { createRecord, deleteRecord, editRecord } from '../records/projectRecord';
import type { ProjectRecord } from '../records/projectRecord.schema';
import { RecordPersister } from '../records/recordPersister';
import { createRecordStore, getRecord, listRecords, setRecord } from '../records/recordStore';
import type { ProjectApi } from '../sync/projectApi';
import { SyncClient } from '../sync/syncClient';
import { MemoryStorage } from './memoryStorage';

const OWNER_ID = 'user-1';
const START_TIME_MS = Date.parse('2027-01-01T00:00:00Z');

/** The real store, persister and sync client, on in-memory storage and an unreliable network. */
export class SimulatedDevice {
  readonly storage = new MemoryStorage();
  isOnline = true;
  isSignedIn = true;
  shouldLoseResponse = false;
  /** Runs once, after the server has handled the next request and before its response arrives. */
  onRequestHandled: (() => unknown) | null = null;
  client: SyncClient;

  private readonly store = createRecordStore();
  private readonly persister = new RecordPersister(this.store, this.storage);
  private sequenceNumber = 0;

  constructor(
    private readonly name: string,
    private readonly server: ProjectApi,
  ) {
    this.client = this.createClient();
  }

  get records(): ProjectRecord[] {
    return listRecords(this.store);
  }

  get projects(): Project[] {
    return this.records.filter((record) => !record.isDeleted).map((record) => record.project);
  }

  createId(): string {
    this.sequenceNumber += 1;
    return `${this.name}-${this.sequenceNumber}`;
  }

  getRecord(projectId: string): ProjectRecord {
    const record = getRecord(this.store, projectId);
    if (!record) {
      throw new Error(`Device ${this.name} has no record with projectId ${projectId}`);
    }
    return record;
  }

  createProject(project: Project): Promise<void> {
    return this.saveRecord(project.id, createRecord(project, OWNER_ID, this.getTimestamp()));
  }

  editProject(projectId: string, changes: Partial<Project>): Promise<void> {
    const record = this.getRecord(projectId);
    const project = { ...record.project, ...changes };
    return this.saveRecord(projectId, editRecord(record, project, this.getTimestamp()));
  }

  deleteProject(projectId: string): Promise<void> {
    return this.saveRecord(projectId, deleteRecord(this.getRecord(projectId)));
  }

  syncRecords(): Promise<void> {
    this.client.invalidateList();
    return this.client.syncRecords();
  }

  /** Loses all state that is not in storage, as a killed process does. */
  async restartApp(): Promise<void> {
    await this.persister.loadRecords();
    this.client = this.createClient();
  }

  private async saveRecord(projectId: string, record: ProjectRecord | null): Promise<void> {
    setRecord(this.store, projectId, record);
    await this.persister.saveRecords();
  }

  /** Each device has its own clock, so timestamps from different devices can tie or be skewed. */
  private getTimestamp(): string {
    this.sequenceNumber += 1;
    return new Date(START_TIME_MS + this.sequenceNumber * 1000).toISOString();
  }

  private createClient(): SyncClient {
    const { server, store, persister } = this;
    return new SyncClient({
      ownerId: OWNER_ID,
      store,
      persister,
      createId: () => this.createId(),
      isSignedIn: () => this.isSignedIn,
      onNotice: () => undefined,
      api: {
        listProjects: () => this.sendRequest(() => server.listProjects()),
        getProject: (...args) => this.sendRequest(() => server.getProject(...args)),
        putProject: (...args) => this.sendRequest(() => server.putProject(...args)),
        deleteProject: (...args) => this.sendRequest(() => server.deleteProject(...args)),
      },
    });
  }

  private async sendRequest<Result>(handleRequest: () => Promise<Result>): Promise<Result> {
    if (!this.isOnline) {
      throw new ApiError(null, { code: 'unreachable', message: 'Network Error' });
    }
    const result = await handleRequest();
    const { onRequestHandled, shouldLoseResponse } = this;
    this.onRequestHandled = null;
    this.shouldLoseResponse = false;
    await onRequestHandled?.();
    if (shouldLoseResponse) {
      throw new ApiError(null, { code: 'timeout', message: 'timeout exceeded' });
    }
    return result;
  }
}
