import { act, renderHook } from '@testing-library/react-native';

import { LIMITS } from '@/engine/project/limits';
import { buildProject } from '@/engine/testing/buildProject';

import {
  createProject,
  deleteProject,
  dismissSyncNotice,
  duplicateProject,
  recordStore,
  updateProject,
  useProject,
  useProjectRecords,
} from './projectStore';
import { getRecord } from './records/recordStore';
import { buildRecord } from './testing/buildRecord';
import { listStoredProjects, seedProjects, seedRecords, seedSession } from './testing/seedStores';

const project = buildProject({ id: 'van', name: 'Van' });

it('lists the last edited project first', () => {
  seedRecords(
    buildRecord(buildProject({ id: 'other' }), { updatedAt: '2020-02-01T00:00:00.000Z' }),
    buildRecord(project, { updatedAt: '2020-01-01T00:00:00.000Z' }),
  );
  const { result } = renderHook(useProjectRecords);

  act(() => updateProject('van', (current) => ({ ...current, name: 'Edited' })));

  expect(result.current.map((record) => record.project.id)).toEqual(['van', 'other']);
});

it('increments the version for each edit', () => {
  seedProjects(project);

  updateProject('van', (current) => ({ ...current, name: 'Edited' }));

  expect(getRecord(recordStore, 'van')?.version).toBe(2);
});

it('ignores an update that returns the same project', () => {
  seedProjects(project);

  updateProject('van', (current) => current);

  expect(getRecord(recordStore, 'van')?.version).toBe(1);
});

it('does not render useProject again for a metadata change', () => {
  seedRecords(buildRecord(project, { notice: 'newerCopyLoaded' }));
  const useVan = jest.fn(useProject);
  renderHook(() => useVan('van'));

  act(() => dismissSyncNotice('van'));

  expect(useVan).toHaveBeenCalledTimes(1);
});

it('duplicates a project under a new id and name', () => {
  seedProjects(project);

  const copy = duplicateProject('van');

  expect(listStoredProjects()).toEqual([project, { ...project, id: copy?.id, name: 'Van (copy)' }]);
});

it('removes the record of a project that was never uploaded', () => {
  seedProjects(project);

  deleteProject('van');

  expect(getRecord(recordStore, 'van')).toBeUndefined();
});

it('hides a synced project until the server acknowledges its delete', () => {
  seedSession();
  seedProjects(project);

  deleteProject('van');

  expect(renderHook(() => useProject('van')).result.current).toBeUndefined();
  expect(getRecord(recordStore, 'van')?.isDeleted).toBe(true);
});

it('finds no project for the id "constructor"', () => {
  expect(renderHook(() => useProject('constructor')).result.current).toBeUndefined();
});

describe('at the project limit', () => {
  beforeEach(() => {
    const ids = Array.from({ length: LIMITS.projectCount.max }, (_, index) => `van-${index}`);
    seedProjects(...ids.map((id) => ({ ...project, id })));
  });

  it('refuses a new project', () => {
    expect(createProject(project)).toBeNull();
  });

  it('refuses a duplicate', () => {
    expect(duplicateProject('van-0')).toBeNull();
  });
});
