import { buildProject } from '@/engine/testing/buildProject';
import { ApiError } from '@/lib/apiError';

import { FakeProjectServer } from '../testing/fakeProjectServer';
import { SimulatedDevice } from '../testing/simulatedDevice';

const REJECTED = {
  status: 'rejected',
  rejection: { code: 'validation_failed', message: 'name: invalid' },
} as const;

let server: FakeProjectServer;
let phone: SimulatedDevice;
let tablet: SimulatedDevice;

beforeEach(async () => {
  server = new FakeProjectServer();
  phone = new SimulatedDevice('phone', server);
  tablet = new SimulatedDevice('tablet', server);
  await phone.createProject(buildProject({ id: 'van', name: 'Van' }));
  await phone.syncRecords();
  await tablet.syncRecords();
});

function listServerNames() {
  return server.projects.map((project) => project.name);
}

async function syncWithLostResponse() {
  phone.shouldLoseResponse = true;
  await expect(phone.syncRecords()).rejects.toMatchObject({ code: 'timeout' });
}

describe('uploading', () => {
  it('keeps the identity of the project', async () => {
    await phone.editProject('van', { name: 'Edited' });
    const { project } = phone.getRecord('van');

    await phone.syncRecords();

    expect(phone.getRecord('van').project).toBe(project);
  });

  it('repeats an unacknowledged write after a restart, before newer edits', async () => {
    const putProject = jest.spyOn(server, 'putProject');
    await phone.editProject('van', { name: 'First' });
    await syncWithLostResponse();
    await phone.restartApp();
    await phone.editProject('van', { name: 'Second' });

    await phone.syncRecords();

    expect(putProject.mock.calls[1]).toEqual(putProject.mock.calls[0]);
  });

  it('makes no conflict copy after a lost response', async () => {
    await phone.editProject('van', { name: 'First' });
    await syncWithLostResponse();
    await phone.editProject('van', { name: 'Second' });

    await phone.syncRecords();
    await phone.syncRecords();

    expect(listServerNames()).toEqual(['Second']);
  });

  it('keeps an edit made while a write is in flight', async () => {
    await phone.editProject('van', { name: 'First' });
    phone.onRequestHandled = () => phone.editProject('van', { name: 'Second' });

    await phone.syncRecords();
    await phone.syncRecords();

    expect(listServerNames()).toEqual(['Second']);
  });

  it('does not send a write that it cannot store', async () => {
    await phone.editProject('van', { name: 'Edited' });
    phone.storage.shouldFailWrite = () => true;

    await expect(phone.syncRecords()).rejects.toMatchObject({ reason: 'unsaved' });

    expect(listServerNames()).toEqual(['Van']);
  });

  it('deletes a project whose creation was not acknowledged', async () => {
    await phone.createProject(buildProject({ id: 'new', name: 'New' }));
    await syncWithLostResponse();
    await phone.deleteProject('new');

    await phone.syncRecords();
    await phone.syncRecords();

    expect(listServerNames()).toEqual(['Van']);
  });

  it('continues past a project that causes a server error', async () => {
    await phone.createProject(buildProject({ id: 'new' }));
    await phone.editProject('van', { name: 'Edited' });
    const error = new ApiError(500, { code: 'internal_error', message: 'Internal error' });
    jest.spyOn(server, 'putProject').mockRejectedValueOnce(error);

    await expect(phone.syncRecords()).rejects.toBe(error);

    expect(listServerNames()).toEqual(['Edited']);
  });
});

describe('a rejected project', () => {
  beforeEach(async () => {
    await phone.createProject(buildProject({ id: 'new', name: 'New' }));
    await phone.editProject('van', { name: 'Edited' });
    jest.spyOn(server, 'putProject').mockResolvedValueOnce(REJECTED);
    await phone.client.syncRecords();
  });

  it('keeps the reason', () => {
    expect(phone.getRecord('new').rejection).toEqual(REJECTED.rejection);
  });

  it('blocks no other project, and is not resent unchanged', async () => {
    await phone.client.syncRecords();

    expect(listServerNames()).toEqual(['Edited']);
  });

  it('is resent after an edit', async () => {
    await phone.editProject('new', { name: 'Corrected' });

    await phone.client.syncRecords();

    expect(listServerNames()).toContain('Corrected');
  });

  it('is resent after a delete makes room for it', async () => {
    await phone.deleteProject('van');

    await phone.client.syncRecords();

    expect(listServerNames()).toEqual(['New']);
  });
});

describe('at the project limit', () => {
  const rejection = { code: 'project_limit_reached', message: '' };

  beforeEach(async () => {
    await phone.createProject(buildProject({ id: 'first' }));
    await phone.createProject(buildProject({ id: 'second' }));
    await phone.editProject('van', { name: 'Edited' });
    jest.spyOn(server, 'putProject').mockResolvedValueOnce({ status: 'rejected', rejection });
    await phone.syncRecords();
  });

  it('marks every new project as rejected', () => {
    expect(phone.getRecord('second').rejection).toEqual(rejection);
  });

  it('sends only edits after the first rejection', () => {
    expect(listServerNames()).toEqual(['Edited']);
  });
});

describe('downloading', () => {
  it('loads an invalidated project without a notice', async () => {
    await phone.editProject('van', { name: 'Edited' });
    await phone.syncRecords();
    tablet.client.invalidateProject('van');

    await tablet.client.syncRecords();

    expect(tablet.getRecord('van')).toMatchObject({ project: { name: 'Edited' }, notice: null });
  });

  it('takes schematicUnlocked without a version change', async () => {
    server.unlockSchematic('van');

    await phone.client.downloadProjects();

    expect(phone.getRecord('van')).toMatchObject({
      project: { schematicUnlocked: true },
      version: 1,
    });
  });

  it('keeps unsynced edits', async () => {
    await tablet.editProject('van', { name: 'Tablet' });
    await tablet.syncRecords();
    await phone.editProject('van', { name: 'Phone' });

    await phone.client.downloadProjects();

    expect(phone.getRecord('van').project.name).toBe('Phone');
  });

  it('uploads a project again when it is absent without a tombstone', async () => {
    server.revisions.clear();

    await phone.syncRecords();
    await phone.syncRecords();

    expect(listServerNames()).toEqual(['Van']);
  });

  it('discards a response that arrives after sign-out', async () => {
    const device = new SimulatedDevice('new', server);
    device.onRequestHandled = () => (device.isSignedIn = false);

    await expect(device.syncRecords()).rejects.toMatchObject({ reason: 'signedOut' });

    expect(device.records).toEqual([]);
  });
});

describe('uploadProject', () => {
  it('resends a synced project, so that its cables are current', async () => {
    await phone.client.uploadProject('van');

    expect(server.revisions.get('van')?.version).toBe(2);
  });

  it('causes no conflict copy on a device with unsynced edits', async () => {
    await tablet.editProject('van', { name: 'Tablet' });
    await phone.client.uploadProject('van');
    await phone.client.uploadProject('van');

    await tablet.syncRecords();
    await tablet.syncRecords();

    expect(listServerNames()).toEqual(['Tablet']);
  });

  it('includes an edit made while it runs', async () => {
    phone.onRequestHandled = () => phone.editProject('van', { name: 'Edited' });

    await phone.client.uploadProject('van');

    expect(listServerNames()).toEqual(['Edited']);
  });

  it('rejects, with no conflict copy, when another device has changed the project', async () => {
    await tablet.editProject('van', { name: 'Tablet' });
    await tablet.syncRecords();

    await expect(phone.client.uploadProject('van')).rejects.toMatchObject({ reason: 'replaced' });

    expect(phone.projects).toEqual(server.projects);
  });

  it('rejects when another device has deleted the project', async () => {
    await tablet.deleteProject('van');
    await tablet.syncRecords();

    await expect(phone.client.uploadProject('van')).rejects.toMatchObject({ reason: 'deleted' });
  });

  it('rejects when the server refuses the project', async () => {
    jest.spyOn(server, 'putProject').mockResolvedValueOnce(REJECTED);

    await expect(phone.client.uploadProject('van')).rejects.toMatchObject({ reason: 'rejected' });
  });
});
