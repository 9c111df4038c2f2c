import { buildProject } from '@/engine/testing/buildProject';
import { httpClient } from '@/lib/httpClient';
import { createMockServices } from '@/testing/renderWithProviders';

import { hydrateStores } from './hydrateStores';
import { useSessionStore } from './sessionStore';
import { mockHttpResponse } from './testing/mockHttpResponse';
import {
  listStoredProjects,
  OTHER_USER,
  seedProjects,
  seedSession,
  TEST_USER,
} from './testing/seedStores';

beforeEach(async () => {
  await hydrateStores(createMockServices());
  seedSession();
});

it('sends the token as a bearer header', async () => {
  const requests = mockHttpResponse(200);

  await httpClient.get('/orders');

  const { accessToken } = useSessionStore.getState();
  expect(requests[0]?.headers.Authorization).toBe(`Bearer ${accessToken}`);
});

it('keeps a token that the request has bound', async () => {
  const requests = mockHttpResponse(200);

  await httpClient.get('/projects', { headers: { Authorization: 'Bearer earlier' } });

  expect(requests[0]?.headers.Authorization).toBe('Bearer earlier');
});

it('signs out on a 401 and keeps the local projects', async () => {
  const project = buildProject();
  seedProjects(project);
  mockHttpResponse(401);

  await expect(httpClient.get('/orders')).rejects.toMatchObject({ status: 401 });

  expect(useSessionStore.getState()).toMatchObject({ user: null, expiredUser: TEST_USER });
  expect(listStoredProjects()).toEqual([project]);
});

it('stays signed in on a 401 for the token of an earlier session', async () => {
  const headers = { Authorization: `Bearer ${useSessionStore.getState().accessToken}` };
  seedSession(OTHER_USER);
  mockHttpResponse(401);

  await expect(httpClient.get('/orders', { headers })).rejects.toMatchObject({ status: 401 });

  expect(useSessionStore.getState().user).toEqual(OTHER_USER);
});

it('stays signed in on a 503', async () => {
  mockHttpResponse(503);

  await expect(httpClient.get('/orders')).rejects.toMatchObject({ status: 503 });

  expect(useSessionStore.getState().user).toEqual(TEST_USER);
});
