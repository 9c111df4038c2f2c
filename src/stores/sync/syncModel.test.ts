import fc from 'fast-check';

import type { Project } from '@/engine/project/project.schema';
import { buildProject } from '@/engine/testing/buildProject';
import { ApiError } from '@/lib/apiError';

import { FakeProjectServer } from '../testing/fakeProjectServer';
import { SimulatedDevice } from '../testing/simulatedDevice';
import { ProjectSyncError } from './projectSyncError';
import { needsUpload } from './writeTransitions';

const MODEL_OPTIONS = { seed: 20270108, numRuns: 200 };
const MAX_ROUND_COUNT = 6;

const actionArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom('edit', 'sync') },
  {
    weight: 3,
    arbitrary: fc.constantFrom('loseResponse', 'restart', 'editDuringSync', 'checkOut'),
  },
  { weight: 2, arbitrary: fc.constantFrom('create', 'delete', 'deleteDuringSync', 'toggleOnline') },
);
const commandsArbitrary = fc.array(
  fc.record({ action: actionArbitrary, deviceIndex: fc.nat(2), projectIndex: fc.nat(1) }),
  { minLength: 10, maxLength: 60, size: 'max' },
);
type Commands = typeof commandsArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Each edit adds a unique key to `completedSteps`, so that it can be traced through copies. */
function listEditIds(project: Project) {
  return Object.keys(project.completedSteps);
}

function sortById(projects: Project[]) {
  return [...projects].sort((a, b) => a.id.localeCompare(b.id));
}

function rethrowUnexpectedError(error: unknown) {
  if (!(error instanceof ApiError || error instanceof ProjectSyncError)) {
    throw error;
  }
}

class Simulation {
  readonly server = new FakeProjectServer();
  readonly devices = ['a', 'b', 'c'].map((name) => new SimulatedDevice(name, this.server));
  /** Every edit, except those that were visible in a project when a user deleted it. */
  readonly expectedEditIds = new Set<string>();

  async runCommand({ action, deviceIndex, projectIndex }: Commands[number]) {
    const device = this.devices[deviceIndex]!;
    const editProject = () => this.editProject(device, projectIndex);
    const deleteProject = () => this.deleteProject(device, projectIndex);
    const handlers = {
      create: () => device.createProject(buildProject({ id: device.createId(), appliances: [] })),
      edit: editProject,
      delete: deleteProject,
      sync: () => this.syncDevice(device),
      loseResponse: () => this.syncDevice(device, { shouldLoseResponse: true }),
      editDuringSync: () => this.syncDevice(device, { onRequestHandled: editProject }),
      deleteDuringSync: () => this.syncDevice(device, { onRequestHandled: deleteProject }),
      checkOut: () => this.uploadProject(device, projectIndex),
      toggleOnline: () => (device.isOnline = !device.isOnline),
      restart: () => device.restartApp(),
    };
    await handlers[action]();
  }

  async syncAllDevices() {
    const reliableNetwork = { isOnline: true, shouldLoseResponse: false, onRequestHandled: null };
    for (let roundIndex = 0; roundIndex < MAX_ROUND_COUNT; roundIndex += 1) {
      for (const device of this.devices) {
        await this.syncDevice(device, reliableNetwork);
      }
    }
  }

  private async editProject(device: SimulatedDevice, projectIndex: number) {
    const project = device.projects[projectIndex] ?? device.projects[0];
    if (project) {
      const editId = device.createId();
      this.expectedEditIds.add(editId);
      const completedSteps = { ...project.completedSteps, [editId]: '' };
      await device.editProject(project.id, { completedSteps });
    }
  }

  private async deleteProject(device: SimulatedDevice, projectIndex: number) {
    const project = device.projects[projectIndex];
    if (project) {
      listEditIds(project).forEach((editId) => this.expectedEditIds.delete(editId));
      await device.deleteProject(project.id);
    }
  }

  private async uploadProject(device: SimulatedDevice, projectIndex: number) {
    const project = device.projects[projectIndex];
    if (project) {
      await device.client.uploadProject(project.id).catch(rethrowUnexpectedError);
    }
  }

  private syncDevice(device: SimulatedDevice, network: Partial<SimulatedDevice> = {}) {
    return Object.assign(device, network).syncRecords().catch(rethrowUnexpectedError);
  }
}

async function runSimulation(commands: Commands) {
  const simulation = new Simulation();
  await simulation.runCommand({ action: 'create', deviceIndex: 0, projectIndex: 0 });
  await simulation.syncAllDevices();
  for (const command of commands) {
    await simulation.runCommand(command);
  }
  await simulation.syncAllDevices();
  return simulation;
}

function assertInvariant(checkInvariant: (simulation: Simulation) => void) {
  return fc.assert(
    fc.asyncProperty(commandsArbitrary, async (commands) =>
      checkInvariant(await runSimulation(commands)),
    ),
    MODEL_OPTIONS,
  );
}

describe('three devices on an unreliable network', () => {
  it('converge on the projects of the server', () =>
    assertInvariant(({ server, devices }) => {
      for (const device of devices) {
        expect(device.records.filter(needsUpload)).toEqual([]);
        expect(sortById(device.projects)).toEqual(sortById(server.projects));
      }
    }));

  it('keep every edit that no user deleted', () =>
    assertInvariant(({ server, expectedEditIds }) => {
      expect(server.projects.flatMap(listEditIds)).toEqual(
        expect.arrayContaining([...expectedEditIds]),
      );
    }));
});
