import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ProjectRecord, RecordMap, SyncNotice } from './projectRecord.schema';

interface RecordState {
  /** Every account's records, including deleted ones that await the server. */
  records: RecordMap;
  unreadableCount: number;
  /** Why the latest save failed; null once every record is in storage. */
  saveError: Error | null;
}

export type RecordStore = StoreApi<RecordState>;

/** The next state of one project. */
export interface RecordChange {
  /** Null removes the record. */
  record: ProjectRecord | null;
  /** A new project that holds the edits that `record` no longer has. */
  copy?: ProjectRecord;
  /** What to announce to the user when the change is applied. */
  notice?: SyncNotice;
}

export function createRecordStore(): RecordStore {
  return createStore<RecordState>(() => ({
    records: new Map(),
    unreadableCount: 0,
    saveError: null,
  }));
}

/** Applies `changes`, which are keyed by project id, in one state update. */
export function applyChanges(store: RecordStore, changes: [string, RecordChange][]): void {
  const records = new Map(store.getState().records);
  for (const [projectId, { record, copy }] of changes) {
    if (record) {
      records.set(projectId, record);
    } else {
      records.delete(projectId);
    }
    if (copy) {
      records.set(copy.project.id, copy);
    }
  }
  store.setState({ records });
}

export function setRecord(
  store: RecordStore,
  projectId: string,
  record: ProjectRecord | null,
): void {
  applyChanges(store, [[projectId, { record }]]);
}

export function getRecord(store: RecordStore, projectId: string): ProjectRecord | undefined {
  return store.getState().records.get(projectId);
}

export function listRecords(store: RecordStore): ProjectRecord[] {
  return [...store.getState().records.values()];
}

/** Replaces each record with the result of `transform`; null removes it. */
export function transformRecords(
  store: RecordStore,
  transform: (record: ProjectRecord) => ProjectRecord | null,
): void {
  applyChanges(
    store,
    listRecords(store).map((record) => [record.project.id, { record: transform(record) }]),
  );
}
