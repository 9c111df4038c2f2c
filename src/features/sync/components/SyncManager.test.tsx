import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildProject } from '@/engine/testing/buildProject';
import { ApiError } from '@/lib/apiError';
import { queryClient } from '@/lib/queryClient';
import { queryKeys } from '@/lib/queryKeys';
import { recordPersister, updateProject } from '@/stores/projectStore';
import { getRecordKey, parseRecord } from '@/stores/records/storedRecord';
import { createProjectApi } from '@/stores/sync/projects.service';
import { buildRecord } from '@/stores/testing/buildRecord';
import { FakeProjectServer } from '@/stores/testing/fakeProjectServer';
import {
  getStoredProject,
  seedProjects,
  seedRecords,
  seedSession,
  TEST_USER,
} from '@/stores/testing/seedStores';
import { advanceTime } from '@/testing/interactions';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { getLatestSocket, installMockWebSocket } from '../testing/mockWebSocket';
import { SyncManager } from './SyncManager';

jest.mock('@/stores/sync/projects.service');

const project = buildProject({ id: 'van', name: 'Van' });
let server: FakeProjectServer;

beforeEach(async () => {
  installMockWebSocket();
  server = new FakeProjectServer();
  jest.mocked(createProjectApi).mockReturnValue(server);
  jest.mocked(AppState.addEventListener).mockClear();
  await recordPersister.loadRecords();
});

async function renderManager() {
  const { services } = renderWithProviders(<SyncManager />);
  await advanceTime(1000);
  return services;
}

function renameProject(name: string) {
  updateProject('van', (current) => ({ ...current, name }));
}

async function readSavedName() {
  return parseRecord((await AsyncStorage.getItem(getRecordKey('van'))) ?? '')?.project.name;
}

describe('saving', () => {
  beforeEach(async () => {
    seedProjects(project);
    await renderManager();
    jest.mocked(AsyncStorage.setItem).mockClear();
  });

  it('writes a single edit within 50 ms', async () => {
    renameProject('Edited');

    await advanceTime(50);

    expect(await readSavedName()).toBe('Edited');
  });

  it('writes a burst of edits once', async () => {
    for (const name of ['First', 'Second', 'Third']) {
      renameProject(name);
      await advanceTime(10);
    }

    await advanceTime(1000);

    expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1);
    expect(await readSavedName()).toBe('Third');
  });

  it('writes at once when the app leaves the foreground', async () => {
    renameProject('Edited');

    jest
      .mocked(AppState.addEventListener)
      .mock.calls.forEach(([, listener]) => listener('background'));
    await advanceTime(0);

    expect(await readSavedName()).toBe('Edited');
  });

  it('shows a failed write', async () => {
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk is full'));
    renameProject('Edited');

    await advanceTime(1000);

    expect(screen.getByText('This phone couldn’t save your changes')).toBeOnTheScreen();
  });

  it('retries a failed write without a further edit', async () => {
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk is full'));
    renameProject('Edited');
    await advanceTime(1000);

    await advanceTime(5000);

    expect(await readSavedName()).toBe('Edited');
  });
});

describe('syncing', () => {
  beforeEach(() => {
    seedSession();
    seedRecords(buildRecord(project, { ownerId: TEST_USER.id }));
  });

  function renameOnServer(name: string) {
    const updatedAt = new Date().toISOString();
    return server.putProject(
      { project: { ...project, name }, version: 9, updatedAt, mutationId: 'remote' },
      1,
    );
  }

  it('uploads only the projects of the signed-in user', async () => {
    seedRecords(buildRecord(buildProject({ id: 'other' }), { ownerId: 'user-2' }));

    await renderManager();

    expect(server.projects).toEqual([project]);
  });

  it('uploads an offline edit when the connection returns', async () => {
    onlineManager.setOnline(false);
    await renderManager();
    renameProject('Edited');
    await advanceTime(1000);
    expect(server.projects).toEqual([]);

    act(() => onlineManager.setOnline(true));
    await advanceTime(0);

    expect(server.projects).toMatchObject([{ name: 'Edited' }]);
  });

  it('retries a failed upload', async () => {
    const error = new ApiError(null, { code: 'unreachable', message: '' });
    jest.spyOn(server, 'putProject').mockRejectedValueOnce(error).mockRejectedValueOnce(error);
    await renderManager();

    await advanceTime(2000);

    expect(server.projects).toEqual([project]);
  });

  it('downloads the project that an event names', async () => {
    await renderManager();
    await renameOnServer('Remote');

    getLatestSocket().receiveEvent({ type: 'project', id: 'van' });
    await advanceTime(0);

    expect(getStoredProject('van').name).toBe('Remote');
  });

  it('downloads when the app returns to the foreground', async () => {
    await renderManager();
    await act(async () => focusManager.setFocused(false));
    await renameOnServer('Remote');

    act(() => focusManager.setFocused(true));
    await advanceTime(0);

    expect(getStoredProject('van').name).toBe('Remote');
  });

  it('announces a conflict that the server wins', async () => {
    await renderManager();
    await renameOnServer('Remote');

    renameProject('Local');
    await advanceTime(1000);

    expect(screen.getByText('Newer copy loaded')).toBeOnTheScreen();
  });

  it('invalidates the order queries on an order event', async () => {
    await renderManager();
    queryClient.setQueryData(queryKeys.orders, []);

    getLatestSocket().receiveEvent({ type: 'order', id: 'order-1' });

    expect(queryClient.getQueryState(queryKeys.orders)?.isInvalidated).toBe(true);
  });

  it('tags crash reports with the user id', async () => {
    const { crashReporter } = await renderManager();

    expect(crashReporter.setUserId).toHaveBeenLastCalledWith(TEST_USER.id);
  });
});
