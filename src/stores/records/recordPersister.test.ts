import { buildProject } from '@/engine/testing/buildProject';

import { buildRecord } from '../testing/buildRecord';
import { MemoryStorage } from '../testing/memoryStorage';
import { RecordPersister } from './recordPersister';
import { applyChanges, createRecordStore, listRecords, setRecord } from './recordStore';
import { getRecordKey, serializeRecord } from './storedRecord';

const first = buildRecord(buildProject({ id: 'first' }));
const second = buildRecord(buildProject({ id: 'second' }));

async function loadStore(storage: MemoryStorage) {
  const store = createRecordStore();
  const persister = new RecordPersister(store, storage);
  await persister.loadRecords();
  return { store, persister, storage };
}

function loadStoreWith(textsById: Record<string, string> = {}) {
  const storage = new MemoryStorage();
  Object.entries(textsById).forEach(([id, text]) => storage.values.set(getRecordKey(id), text));
  return loadStore(storage);
}

async function readRecords(storage: MemoryStorage) {
  return listRecords((await loadStore(storage)).store);
}

describe('saving', () => {
  it('restores a saved record after a restart', async () => {
    const { store, persister, storage } = await loadStoreWith();
    setRecord(store, 'first', first);

    await persister.saveRecords();

    expect(await readRecords(storage)).toEqual([first]);
  });

  it('writes only the changed record', async () => {
    const { store, persister, storage } = await loadStoreWith({ first: serializeRecord(first) });
    const setItem = jest.spyOn(storage, 'setItem');
    setRecord(store, 'second', second);

    await persister.saveRecords();

    expect(setItem.mock.calls.map(([key]) => key)).toEqual([getRecordKey('second')]);
  });

  it('removes the key of a removed record', async () => {
    const { store, persister, storage } = await loadStoreWith({ first: serializeRecord(first) });
    setRecord(store, 'first', null);

    await persister.saveRecords();

    expect(await storage.getAllKeys()).toEqual([]);
  });

  it('keeps the stored value when the new one is invalid', async () => {
    const { store, persister, storage } = await loadStoreWith({ first: serializeRecord(first) });
    setRecord(store, 'first', { ...first, project: { ...first.project, roofAreaM2: NaN } });

    await persister.saveRecords();

    expect(await readRecords(storage)).toEqual([first]);
  });
});

describe('a failed write', () => {
  async function failFirstWrite() {
    const context = await loadStoreWith();
    context.storage.shouldFailWrite = (key) => key === getRecordKey('first');
    setRecord(context.store, 'first', first);
    setRecord(context.store, 'second', second);
    await context.persister.saveRecords();
    return context;
  }

  it('sets saveError', async () => {
    const { store } = await failFirstWrite();

    expect(store.getState().saveError?.message).toBe('Failed to write vanloom/project/first');
  });

  it('does not block other records', async () => {
    const { storage } = await failFirstWrite();

    expect(await readRecords(storage)).toEqual([second]);
  });

  it('is retried by the next save', async () => {
    const { store, persister, storage } = await failFirstWrite();
    storage.shouldFailWrite = () => false;

    await persister.saveRecords();

    expect(await readRecords(storage)).toContainEqual(first);
    expect(store.getState().saveError).toBeNull();
  });

  it('of a conflict copy keeps the stored value of its source', async () => {
    const { store, persister, storage } = await loadStoreWith({ first: serializeRecord(first) });
    storage.shouldFailWrite = (key) => key === getRecordKey('second');
    const copy = { ...second, sourceProjectId: 'first' };
    applyChanges(store, [['first', { record: { ...first, version: 9 }, copy }]]);

    await persister.saveRecords();

    expect(await readRecords(storage)).toEqual([first]);
  });
});

describe.each([
  ['truncated JSON', serializeRecord(first).slice(0, 80)],
  [
    'a later schema version',
    serializeRecord(first).replace('"schemaVersion":1', '"schemaVersion":2'),
  ],
  ['an invalid field', serializeRecord(first).replace(/"roofAreaM2":[\d.]+/, '"roofAreaM2":99')],
])('a record with %s', (_description, text) => {
  it('is counted while the others load', async () => {
    const { store } = await loadStoreWith({ first: text, second: serializeRecord(second) });

    expect(store.getState().unreadableCount).toBe(1);
    expect(listRecords(store)).toEqual([second]);
  });

  it('stays in storage', async () => {
    const { persister, storage } = await loadStoreWith({ first: text });

    await persister.saveRecords();

    expect(await storage.getItem(getRecordKey('first'))).toBe(text);
  });

  it('is backed up before a downloaded copy takes its key', async () => {
    const { store, persister, storage } = await loadStoreWith({ first: text });
    setRecord(store, 'first', first);

    await persister.saveRecords();

    expect(await storage.getItem('vanloom/unreadable/first')).toBe(text);
  });
});
