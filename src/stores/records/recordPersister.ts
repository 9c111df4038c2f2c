import { createSerialQueue } from '@/lib/createSerialQueue';
import { createStorageKey } from '@/lib/storageKeys';

import type { ProjectRecord, RecordMap } from './projectRecord.schema';
import type { RecordStore } from './recordStore';
import { getRecordKey, parseRecord, RECORD_KEY_PREFIX, serializeRecord } from './storedRecord';

/** The subset of AsyncStorage that the persister uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Mirrors a record store to storage, one key per project. */
export class RecordPersister {
  private savedRecords = new Map<string, ProjectRecord>();
  private unreadableIds = new Set<string>();
  private readonly enqueue = createSerialQueue();

  constructor(
    private readonly store: RecordStore,
    private readonly storage: KeyValueStorage,
  ) {}

  async loadRecords(): Promise<void> {
    const projectIds = (await this.storage.getAllKeys())
      .filter((key) => key.startsWith(RECORD_KEY_PREFIX))
      .map((key) => key.slice(RECORD_KEY_PREFIX.length));
    const records = await Promise.all(projectIds.map((id) => this.readRecord(id)));
    this.savedRecords = new Map(
      records.filter((record) => record !== null).map((record) => [record.project.id, record]),
    );
    this.unreadableIds = new Set(projectIds.filter((id) => !this.savedRecords.has(id)));
    this.store.setState({
      records: new Map(this.savedRecords),
      unreadableCount: this.unreadableIds.size,
    });
  }

  /**
   * Writes every changed record and resolves to the ids that remain unsaved.
   * A failure sets the store's `saveError`, and the next call retries it.
   */
  saveRecords(): Promise<ReadonlySet<string>> {
    return this.enqueue(() => this.writeChanges(this.store.getState().records));
  }

  private async readRecord(projectId: string): Promise<ProjectRecord | null> {
    // One failed read must not hide the other projects; it counts as unreadable.
    const text = await this.storage.getItem(getRecordKey(projectId)).catch(() => null);
    return text === null ? null : parseRecord(text);
  }

  private async writeChanges(records: RecordMap): Promise<ReadonlySet<string>> {
    const unsavedIds = new Set<string>();
    let saveError: Error | null = null;
    for (const projectId of this.listChangedIds(records)) {
      // A source's stored value is the only durable form of its edits until their copy is saved.
      if ([...unsavedIds].some((id) => records.get(id)?.sourceProjectId === projectId)) {
        unsavedIds.add(projectId);
        continue;
      }
      try {
        await this.writeRecord(projectId, records.get(projectId));
      } catch (cause) {
        unsavedIds.add(projectId);
        saveError = new Error(`Failed to write ${getRecordKey(projectId)}`, { cause });
      }
    }
    this.store.setState({ saveError });
    return unsavedIds;
  }

  /** New records come first, so that a conflict copy is written before its source. */
  private listChangedIds(records: RecordMap): string[] {
    const newIds = [...records.keys()].filter((id) => !this.savedRecords.has(id));
    const staleIds = [...this.savedRecords.keys()].filter(
      (id) => records.get(id) !== this.savedRecords.get(id),
    );
    return [...newIds, ...staleIds];
  }

  private async writeRecord(projectId: string, record: ProjectRecord | undefined): Promise<void> {
    if (!record) {
      await this.storage.removeItem(getRecordKey(projectId));
      this.savedRecords.delete(projectId);
      return;
    }
    if (this.unreadableIds.has(projectId)) {
      await this.backUpUnreadableValue(projectId);
    }
    await this.storage.setItem(getRecordKey(projectId), serializeRecord(record));
    this.savedRecords.set(projectId, record);
  }

  /** Keeps an unreadable value whose key the server's copy is about to take. */
  private async backUpUnreadableValue(projectId: string): Promise<void> {
    const text = await this.storage.getItem(getRecordKey(projectId));
    if (text !== null) {
      await this.storage.setItem(createStorageKey(`unreadable/${projectId}`), text);
    }
    this.unreadableIds.delete(projectId);
  }
}
