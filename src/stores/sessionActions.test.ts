import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook } from '@testing-library/react-native';

import { buildProject } from '@/engine/testing/buildProject';
import { queryClient } from '@/lib/queryClient';
import { queryKeys } from '@/lib/queryKeys';
import { writeStoredValue } from '@/lib/storage';
import { createUserStorageKey } from '@/lib/storageKeys';
import { createMockServices } from '@/testing/renderWithProviders';

import { hydrateStores } from './hydrateStores';
import { duplicateProject, recordStore, useProjectRecords } from './projectStore';
import { getRecord } from './records/recordStore';
import {
  continueAsGuest,
  eraseLocalAccount,
  expireSession,
  signIn,
  signOut,
} from './sessionActions';
import { useSessionStore } from './sessionStore';
import { SESSION_KEY, type SessionUser } from './storedSession';
import { buildRecord } from './testing/buildRecord';
import {
  buildAccessToken,
  OTHER_USER,
  resetStores,
  seedProjects,
  seedRecords,
  TEST_USER,
} from './testing/seedStores';

let services: ReturnType<typeof createMockServices>;

beforeEach(() => {
  services = createMockServices();
  return hydrateStores(services);
});

function signInAs(user: SessionUser, accessToken = buildAccessToken(user.id)) {
  services.tokenStorage.readToken.mockResolvedValue(accessToken);
  return signIn(services, user, accessToken);
}

function restartApp() {
  resetStores();
  return hydrateStores(services);
}

function listVisibleIds() {
  const { result, unmount } = renderHook(useProjectRecords);
  unmount();
  return result.current.map((record) => record.project.id).sort();
}

async function signInWithProjects() {
  await signInAs(TEST_USER);
  seedProjects(buildProject({ id: 'synced' }));
  seedRecords(buildRecord(buildProject({ id: 'unsynced' }), { ownerId: TEST_USER.id }));
}

it('remembers the guest choice after a restart', async () => {
  await continueAsGuest(services);

  await restartApp();

  expect(useSessionStore.getState()).toMatchObject({ hasSeenWelcome: true, user: null });
});

describe('signIn', () => {
  it('assigns guest projects to the user', async () => {
    seedProjects(buildProject({ id: 'van' }));

    await signInAs(TEST_USER);

    expect(getRecord(recordStore, 'van')?.ownerId).toBe(TEST_USER.id);
  });

  it('clears the cached orders of the account that it replaces', async () => {
    await signInAs(TEST_USER);
    queryClient.setQueryData(queryKeys.orders, []);

    await signInAs(OTHER_USER);

    expect(queryClient.getQueryData(queryKeys.orders)).toBeUndefined();
  });

  it('writes the token only to the token storage', async () => {
    await signInAs(TEST_USER, 'secret-token');

    expect(services.tokenStorage.writeToken).toHaveBeenCalledWith('secret-token');
    expect(await AsyncStorage.getItem(SESSION_KEY)).not.toContain('secret-token');
  });
});

describe('a restart', () => {
  it('restores the session without a request', async () => {
    await signInAs(TEST_USER);

    await restartApp();

    expect(useSessionStore.getState().user).toEqual(TEST_USER);
  });

  it.each([
    ['has expired', buildAccessToken(TEST_USER.id, -1)],
    ['belongs to another user', buildAccessToken(OTHER_USER.id)],
    ['is malformed', 'not-a-token'],
  ])('expires the session when the token %s', async (_description, accessToken) => {
    await signInAs(TEST_USER, accessToken);

    await restartApp();

    expect(useSessionStore.getState()).toMatchObject({ user: null, expiredUser: TEST_USER });
  });
});

describe('expireSession', () => {
  beforeEach(async () => {
    await signInWithProjects();
    await expireSession(services);
    services.tokenStorage.readToken.mockResolvedValue(null);
  });

  it('leaves the projects visible, also after a restart', async () => {
    await restartApp();

    expect(listVisibleIds()).toEqual(['synced', 'unsynced']);
  });

  it('hides the projects and their duplicates from the next user', async () => {
    duplicateProject('synced');

    await signInAs(OTHER_USER);

    expect(listVisibleIds()).toEqual([]);
  });
});

describe('signOut', () => {
  beforeEach(async () => {
    await signInWithProjects();
    queryClient.setQueryData(queryKeys.orders, []);
    queryClient.setQueryData(queryKeys.catalogue, 'etag');
    await signOut(services);
  });

  it('hides the projects', () => {
    expect(listVisibleIds()).toEqual([]);
  });

  it('deletes the token', () => {
    expect(services.tokenStorage.deleteToken).toHaveBeenCalled();
  });

  it('clears the cached orders', () => {
    expect(queryClient.getQueryData(queryKeys.orders)).toBeUndefined();
  });

  it('keeps the catalogue query', () => {
    expect(queryClient.getQueryData(queryKeys.catalogue)).toBe('etag');
  });

  it('keeps only the unsynced projects for the next sign-in', async () => {
    await restartApp();

    await signInAs(TEST_USER);

    expect(listVisibleIds()).toEqual(['unsynced']);
  });
});

it('erases the projects and personal data of a deleted account', async () => {
  await signInWithProjects();
  await expireSession(services);
  await writeStoredValue(createUserStorageKey(TEST_USER.id, 'address'), '1 High Street');

  await eraseLocalAccount(services);

  expect(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).toEqual([
    [SESSION_KEY, '{"hasSeenWelcome":true,"user":null}'],
  ]);
});
