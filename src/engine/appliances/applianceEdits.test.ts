import { applianceListSchema } from '../project/appliance.schema';
import { buildAppliance, buildProject } from '../testing/buildProject';
import {
  addCustomAppliance,
  deleteAppliance,
  editAppliance,
  findAppliance,
  listAppliances,
  MAX_CUSTOM_APPLIANCE_COUNT,
} from './applianceEdits';

const project = buildProject();
const KETTLE = { id: 'kettle', name: 'Kettle', watts: 2000, kind: 'AC', hoursPerDay: 0.2 } as const;

describe('listAppliances', () => {
  it.each(['mild', 'winter'] as const)(
    'lists 41 valid standard appliances for the %s climate',
    (climate) => {
      expect(applianceListSchema.parse(listAppliances({ climate, appliances: [] }))).toHaveLength(
        41,
      );
    },
  );

  it('keeps its order when an appliance is enabled', () => {
    const editedProject = editAppliance(project, 'toaster', { enabled: true });

    expect(listAppliances(editedProject).map(({ id }) => id)).toEqual(
      listAppliances(project).map(({ id }) => id),
    );
  });
});

describe('editAppliance', () => {
  it("enables a standard appliance with the climate's hours", () => {
    const editedProject = editAppliance(buildProject({ climate: 'winter' }), 'tankHeater', {
      enabled: true,
    });

    expect(editedProject.appliances.at(-1)).toMatchObject({
      id: 'tankHeater',
      enabled: true,
      hoursPerDay: 8,
    });
  });

  it('does not store a standard appliance that returns to its default', () => {
    const enabledProject = editAppliance(project, 'toaster', { enabled: true });

    expect(editAppliance(enabledProject, 'toaster', { enabled: false })).toEqual(project);
  });

  it('keeps the edits of a disabled appliance', () => {
    const editedProject = editAppliance(project, 'compressorFridge', { watts: 38, enabled: false });

    expect(findAppliance(editedProject, 'compressorFridge')?.watts).toBe(38);
  });

  it.each(['deleted', 'constructor', '__proto__'])('ignores the unknown id %s', (id) => {
    expect(editAppliance(project, id, { enabled: true })).toBe(project);
  });
});

describe('custom appliances', () => {
  it('are added enabled and marked custom', () => {
    expect(findAppliance(addCustomAppliance(project, KETTLE), 'kettle')).toMatchObject({
      enabled: true,
      custom: true,
      qty: 1,
    });
  });

  it('can be deleted', () => {
    expect(deleteAppliance(addCustomAppliance(project, KETTLE), 'kettle')).toEqual(project);
  });

  it('are refused past the limit', () => {
    const appliances = Array.from({ length: MAX_CUSTOM_APPLIANCE_COUNT }, (_, index) =>
      buildAppliance({ id: `custom-${index}` }),
    );

    expect(() => addCustomAppliance({ ...project, appliances }, KETTLE)).toThrow(
      'custom appliance count must not exceed 159',
    );
  });
});
