import { indexCatalogue } from '@/engine/catalogue/catalogue';
import { buildProject } from '@/engine/testing/buildProject';

import { getCatalogue, useCatalogueStore } from '../catalogueStore';
import { getPlan } from '../planCache';
import { useSyncStore } from '../syncStore';
import { mockHttpResponse } from '../testing/mockHttpResponse';
import { createProjectApi } from './projects.service';

const project = buildProject({ id: 'van' });
const serverCopy = { project, version: 3, updatedAt: '2027-01-04T18:12:00.000Z' };
const write = { ...serverCopy, mutationId: 'mutation' };
const projectResponse = { ...project, version: 3, updatedAt: '2027-01-04T19:12:00+01:00' };
const invalidResponse = { ...projectResponse, id: 'boat', usage: 'narrowboat' };
const EMPTY_PLAN = { sizing: null, cables: [], cartLines: [] };

const reportError = jest.fn();
const api = createProjectApi('token', reportError);

beforeEach(() => reportError.mockClear());

describe('putProject', () => {
  it('sends the document with its versions and its plan', async () => {
    const requests = mockHttpResponse(200, projectResponse);
    const { sizing, cables } = getPlan(project, getCatalogue());

    await api.putProject(write, 2);

    expect(JSON.parse(requests[0]?.data)).toMatchObject({
      ...project,
      version: 3,
      baseVersion: 2,
      mutationId: 'mutation',
      sizing,
      cables: cables.map(({ id, lengthM, gaugeMm2 }) => ({ id, lengthM, gaugeMm2 })),
    });
  });

  it('returns the server copy of a 409, with updatedAt in UTC', async () => {
    mockHttpResponse(409, { code: 'version_conflict', message: '', project: projectResponse });

    expect(await api.putProject(write, 2)).toEqual({ status: 'conflict', serverCopy });
  });

  it('reports a 410 as deleted', async () => {
    mockHttpResponse(410, { code: 'project_deleted', message: '' });

    expect(await api.putProject(write, 2)).toEqual({ status: 'deleted' });
  });

  it('reports a 422 as rejected', async () => {
    const rejection = { code: 'validation_failed', message: 'name: invalid' };
    mockHttpResponse(422, rejection);

    expect(await api.putProject(write, 2)).toEqual({ status: 'rejected', rejection });
  });

  it('repeats an oversized write with an empty plan', async () => {
    const requests = mockHttpResponse(413, { code: 'body_too_large', message: '' });

    await api.putProject(write, 2);

    expect(JSON.parse(requests[1]?.data)).toMatchObject(EMPTY_PLAN);
  });

  it('sends an empty plan when the engine throws', async () => {
    const requests = mockHttpResponse(200, projectResponse);
    useCatalogueStore.setState({ catalogue: indexCatalogue([]) });

    await api.putProject(write, 2);

    expect(JSON.parse(requests[0]?.data)).toMatchObject({ ...project, ...EMPTY_PLAN });
  });

  it('reports a 409 whose server copy is unreadable as rejected', async () => {
    mockHttpResponse(409, { code: 'version_conflict', message: '', project: invalidResponse });

    expect(await api.putProject(write, 2)).toMatchObject({
      status: 'rejected',
      rejection: { code: 'unreadable_server_copy' },
    });
  });

  it.each([401, 429, 503])('rejects on a %i, so that the write is repeated', async (status) => {
    mockHttpResponse(status, { code: 'any', message: '' });

    await expect(api.putProject(write, 2)).rejects.toMatchObject({ status });
  });

  it.each([200, 403, 410])('rejects on a %i page from a captive portal', async (status) => {
    mockHttpResponse(status, '<html>Sign in to the campsite Wi-Fi</html>');

    await expect(api.putProject(write, 2)).rejects.toThrow();
  });
});

describe('deleteProject', () => {
  it('treats a project that the server never had as deleted', async () => {
    mockHttpResponse(404, { code: 'not_found', message: '' });

    expect(await api.deleteProject('van', 0)).toEqual({ status: 'deleted' });
  });

  it('sends baseVersion', async () => {
    const requests = mockHttpResponse(204);

    await api.deleteProject('van', 3);

    expect(requests[0]?.params).toEqual({ baseVersion: 3 });
  });
});

it('returns the id of a deleted project from getProject', async () => {
  mockHttpResponse(410, { code: 'project_deleted', message: '' });

  expect(await api.getProject('van')).toEqual({ serverCopies: [], deletedIds: ['van'] });
});

it('skips and reports a listed project that fails validation', async () => {
  mockHttpResponse(200, { items: [invalidResponse, projectResponse], deletedIds: [] });

  expect((await api.listProjects()).serverCopies).toEqual([serverCopy]);
  expect(reportError).toHaveBeenCalledTimes(1);
  expect(useSyncStore.getState().hasUnreadableCopy).toBe(true);
});
