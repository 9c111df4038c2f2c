import exampleProjects from './example-projects.json';
import { parseProjects } from './parseProjects';

const project = exampleProjects[0]!;
const fridge = project.appliances[0]!;

describe('parseProjects', () => {
  it('accepts the fields that the server adds', () => {
    const appliances = project.appliances.map((appliance) => ({
      ...appliance,
      projectId: project.id,
    }));
    const serverProject = {
      ...project,
      appliances,
      userId: 'user-1',
      version: 3,
      updatedAt: '2027-01-04T18:12:00Z',
    };

    expect(parseProjects([serverProject])).toEqual(parseProjects([project]));
  });

  it("gives a standard appliance its maker's figures when they are omitted", () => {
    expect(parseProjects([project])[0]?.appliances[0]).toMatchObject({
      circuitCurrentA: 11.1,
      circuitFuseA: 15,
    });
  });

  it('enables and numbers appliances that omit enabled and id', () => {
    const lamp = { name: 'Lamp', kind: 'DC', watts: 5, hoursPerDay: 2 };

    expect(parseProjects([{ ...project, appliances: [lamp, lamp] }])[0]?.appliances).toMatchObject([
      { id: 'appliances[0]', enabled: true },
      { id: 'appliances[1]', enabled: true },
    ]);
  });

  it.each([
    [{ roofAreaM2: 13 }, 'roofAreaM2: must be a number in [0, 12], got 13'],
    [{ roofAreaM2: '2,5' }, 'roofAreaM2: must be a number in [0, 12], got "2,5"'],
    [{ alternatorA: undefined }, 'alternatorA: must be a number in [55, 400], got undefined'],
    [{ tripDays: 7.5 }, 'tripDays: must be an integer, got 7.5'],
    [{ offGridDays: 8 }, 'offGridDays: must not exceed tripDays'],
    [{ usage: 'daily' }, 'usage: Invalid option: expected one of "weekend"'],
    [
      { appliances: [{ ...fridge, watts: 0 }] },
      'appliances[0].watts: must be a number in [1, 5000], got 0',
    ],
    [{ appliances: [fridge, fridge] }, 'appliances[1].id: must be unique'],
  ])('names the project and field for %j', (overrides, expectedMessage) => {
    expect(() => parseProjects([project, { ...project, id: 'second', ...overrides }])).toThrow(
      `projects[1] (id "second"): ${expectedMessage}`,
    );
  });

  it('names the index of an element that is not an object', () => {
    expect(() => parseProjects([null])).toThrow('projects[0]: Invalid input: expected object');
  });

  it('rejects a top-level value that is not an array', () => {
    expect(() => parseProjects(project)).toThrow('must be an array of projects');
  });
});
