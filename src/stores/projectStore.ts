import AsyncStorage from '@react-native-async-storage/async-storage';
import { useShallow } from 'zustand/react/shallow';

import { LIMITS } from '@/engine/project/limits';
import type { Project } from '@/engine/project/project.schema';
import { createId } from '@/lib/createId';

import { copyProject } from './records/copyProject';
import { createRecord, deleteRecord, editRecord } from './records/projectRecord';
import type { ProjectRecord, RecordMap } from './records/projectRecord.schema';
import { RecordPersister } from './records/recordPersister';
import { createRecordStore, setRecord } from './records/recordStore';
import { selectOwnerId, useSessionStore } from './sessionStore';
import { useDebouncedStore } from './useDebouncedStore';

export const PROJECT_LIMIT_MESSAGE = `You can keep up to ${LIMITS.projectCount.max} builds. Delete one to make room.`;

export const recordStore = createRecordStore();
export const recordPersister = new RecordPersister(recordStore, AsyncStorage);

function isVisible(record: ProjectRecord, ownerId: string | null): boolean {
  return !record.isDeleted && (record.ownerId === null || record.ownerId === ownerId);
}

function filterVisibleRecords(records: RecordMap, ownerId: string | null): ProjectRecord[] {
  return [...records.values()].filter((record) => isVisible(record, ownerId));
}

function findVisibleRecord(
  records: RecordMap,
  ownerId: string | null,
  projectId: string,
): ProjectRecord | undefined {
  const record = records.get(projectId);
  return record && isVisible(record, ownerId) ? record : undefined;
}

function getOwnerId(): string | null {
  return selectOwnerId(useSessionStore.getState());
}

function getVisibleRecords(): ProjectRecord[] {
  return filterVisibleRecords(recordStore.getState().records, getOwnerId());
}

function getVisibleRecord(projectId: string): ProjectRecord | undefined {
  return findVisibleRecord(recordStore.getState().records, getOwnerId(), projectId);
}

/** Subscribes to a value derived from the visible records, compared shallowly. */
export function useRecordSelector<Value>(
  select: (records: ProjectRecord[]) => Value,
  debounceMs = 0,
): Value {
  const ownerId = useSessionStore(selectOwnerId);
  return useDebouncedStore(
    recordStore,
    useShallow(({ records }) => select(filterVisibleRecords(records, ownerId))),
    debounceMs,
  );
}

/** The visible records, last edited first. */
export function useProjectRecords(debounceMs = 0): ProjectRecord[] {
  // Timestamps are normalised to UTC, so that string order is time order.
  return useRecordSelector(
    (records) =>
      records.sort((a, b) => Number(a.updatedAt < b.updatedAt) - Number(a.updatedAt > b.updatedAt)),
    debounceMs,
  );
}

/** The result keeps its identity while only sync metadata changes. */
export function useProject(projectId: string, debounceMs = 0): Project | undefined {
  const ownerId = useSessionStore(selectOwnerId);
  return useDebouncedStore(
    recordStore,
    ({ records }) => findVisibleRecord(records, ownerId, projectId)?.project,
    debounceMs,
  );
}

export function useIsProjectLimitReached(): boolean {
  return useRecordSelector(isLimitReached);
}

function isLimitReached(records: ProjectRecord[]): boolean {
  return records.length >= LIMITS.projectCount.max;
}

function addProject(project: Project, ownerId: string | null): Project | null {
  if (isLimitReached(getVisibleRecords())) {
    return null;
  }
  setRecord(recordStore, project.id, createRecord(project, ownerId, new Date().toISOString()));
  return project;
}

/** Returns null, and adds nothing, at the project limit. */
export function createProject(project: Project): Project | null {
  return addProject(project, useSessionStore.getState().user?.id ?? null);
}

/** Returns the copy, which has the original's owner, or null at the project limit. */
export function duplicateProject(projectId: string): Project | null {
  const record = getVisibleRecord(projectId);
  if (!record) {
    return null;
  }
  const existingNames = getVisibleRecords().map(({ project }) => project.name);
  const copy = copyProject(record.project, 'copy', { copyId: createId(), existingNames });
  return addProject(copy, record.ownerId);
}

export function updateProject(projectId: string, update: (project: Project) => Project): void {
  const record = getVisibleRecord(projectId);
  if (!record) {
    return;
  }
  const project = update(record.project);
  if (project !== record.project) {
    setRecord(recordStore, projectId, editRecord(record, project, new Date().toISOString()));
  }
}

export function deleteProject(projectId: string): void {
  const record = getVisibleRecord(projectId);
  if (record) {
    setRecord(recordStore, projectId, deleteRecord(record));
  }
}

export function dismissSyncNotice(projectId: string): void {
  const record = getVisibleRecord(projectId);
  if (record) {
    setRecord(recordStore, projectId, { ...record, notice: null });
  }
}

/** Starts writing the changed records. A failure appears as the record store's `saveError`. */
export function saveProjects(): void {
  void recordPersister.saveRecords();
}
