import { buildProject } from '@/engine/testing/buildProject';

import type { ProjectRecord, Revision } from '../records/projectRecord.schema';
import { buildRecord } from '../testing/buildRecord';
import { resolveConflict, resolveTombstone } from './resolveConflict';

const EARLIER = '2027-01-01T10:00:00.000Z';
const LATER = '2027-01-01T11:00:00.000Z';
const COPY_OPTIONS = { copyId: 'copy', existingNames: [] };

const localProject = buildProject({ id: 'van', name: 'Van', systemTier: 'budget' });
const serverProject = { ...localProject, systemTier: 'topspec' } as const;

function buildLocalRecord(overrides: Partial<ProjectRecord>) {
  const defaults = { ownerId: 'owner', baseVersion: 1, version: 2, updatedAt: EARLIER };
  return buildRecord(localProject, { ...defaults, ...overrides });
}

function resolveWith(local: Partial<ProjectRecord>, server: Partial<Revision>) {
  const serverCopy = { project: serverProject, version: 2, updatedAt: EARLIER, ...server };
  return resolveConflict(buildLocalRecord(local), serverCopy, COPY_OPTIONS);
}

describe('the winner', () => {
  it.each([
    ['the higher local version', { version: 3 }, { updatedAt: LATER }, localProject],
    ['the higher server version', { updatedAt: LATER }, { version: 3 }, serverProject],
    ['the later local updatedAt on a tie', { updatedAt: LATER }, {}, localProject],
    ['the later server updatedAt on a tie', {}, { updatedAt: LATER }, serverProject],
    ['the server when both tie', {}, {}, serverProject],
  ])('is %s', (_description, local, server, expectedProject) => {
    expect(resolveWith(local, server).record?.project).toEqual(expectedProject);
  });
});

describe('when the server wins', () => {
  const { record, copy } = resolveWith({}, { version: 5 });

  it('marks the record as synced, with a notice', () => {
    expect(record).toMatchObject({ version: 5, baseVersion: 5, notice: 'newerCopyLoaded' });
  });

  it('saves the local edits as a new project of the same owner', () => {
    expect(copy).toMatchObject({
      project: { id: 'copy', name: 'Van (other version)', systemTier: 'budget' },
      ownerId: 'owner',
      baseVersion: 0,
    });
  });
});

describe('when the local copy wins', () => {
  const unlockedProject = { ...serverProject, schematicUnlocked: true };
  const { record, copy } = resolveWith({ updatedAt: LATER }, { project: unlockedProject });

  it('raises its version above the stored one', () => {
    expect(record).toMatchObject({ version: 3, baseVersion: 2 });
  });

  it('takes schematicUnlocked from the server', () => {
    expect(record?.project.schematicUnlocked).toBe(true);
  });

  it('saves the edits of the server as a new, locked project', () => {
    expect(copy?.project).toMatchObject({ systemTier: 'topspec', schematicUnlocked: false });
  });
});

it('makes no copy when the contents differ only in key order and null fields', () => {
  const local = { ...localProject, measuredLengthsM: { a: 1, b: 2 } };
  const server = { ...local, measuredLengthsM: { b: 2, a: 1 }, partChoices: { battery: null } };

  expect(resolveWith({ project: local }, { project: server }).copy).toBeUndefined();
});

describe('a server copy with the content of baseRevision', () => {
  const baseRevision = { project: serverProject, version: 1, updatedAt: EARLIER };

  it('is replaced by the local edits, without a copy', () => {
    expect(resolveWith({ baseRevision }, { version: 5 })).toEqual({
      record: expect.objectContaining({ project: localProject, version: 6, baseVersion: 5 }),
    });
  });

  it('is a conflict when a later edit restored that content', () => {
    expect(resolveWith({ baseRevision }, { version: 5, updatedAt: LATER }).copy).toBeDefined();
  });
});

it('reverts a delete when the server has unseen edits', () => {
  const { record } = resolveWith({ isDeleted: true, version: 1 }, {});

  expect(record).toMatchObject({
    project: serverProject,
    isDeleted: false,
    notice: 'deleteReverted',
  });
});

it('keeps a synced record when the server has reverted to an earlier version', () => {
  const { record } = resolveWith({ version: 7, baseVersion: 7 }, { version: 4 });

  expect(record).toMatchObject({ project: localProject, version: 7, baseVersion: 4 });
});

describe('a tombstone', () => {
  it('removes a synced record', () => {
    const record = buildLocalRecord({ version: 1 });

    expect(resolveTombstone(record, COPY_OPTIONS)).toEqual({ record: null });
  });

  it('turns unsynced edits into a new project', () => {
    expect(resolveTombstone(buildLocalRecord({}), COPY_OPTIONS)).toMatchObject({
      record: null,
      copy: { project: { id: 'copy', name: 'Van (recovered)' }, ownerId: 'owner' },
    });
  });
});
