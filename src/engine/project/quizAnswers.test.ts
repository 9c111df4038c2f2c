import { addCustomAppliance, editAppliance, findAppliance } from '../appliances/applianceEdits';
import { buildKettle, buildProject } from '../testing/buildProject';
import { CLIMATES, COOKING_TYPES, USAGES, type Project } from './project.schema';
import { applyAnswers } from './quizAnswers';

const COMMON_IDS = ['ledCeilingLights', 'waterPump', 'phoneCharging'];

function listEnabledIds({ appliances }: Project) {
  return appliances.filter(({ enabled }) => enabled).map(({ id }) => id);
}

describe('createProjectFromAnswers', () => {
  it.each([
    [{ usage: 'weekend' }, 'compressorFridge gasAlarm'],
    [{ usage: 'festival' }, 'compressorFridge gasAlarm roofFan ledStrip tabletCharging'],
    [{ usage: 'ski' }, 'compressorFridge gasAlarm dieselHeater tankHeater'],
    [{ usage: 'offgrid' }, 'compressorFridge gasAlarm roofFan laptopMains mobileRouter'],
    [
      { usage: 'fulltime' },
      'fridgeFreezer gasAlarm roofFan dieselHeater laptopMains mobileRouter television12V',
    ],
    [{ climate: 'winter' }, 'compressorFridge gasAlarm dieselHeater'],
    [{ cooking: 'induction' }, 'compressorFridge inductionHobSingle'],
  ] as const)('enables the preset for %j', (answers, expectedIds) => {
    expect(new Set(listEnabledIds(buildProject(answers)))).toEqual(
      new Set([...COMMON_IDS, ...expectedIds.split(' ')]),
    );
  });

  it('uses winter hours in winter', () => {
    expect(
      findAppliance(buildProject({ climate: 'winter' }), 'ledCeilingLights')?.hoursPerDay,
    ).toBe(7);
  });
});

describe('applyAnswers', () => {
  it('turns any unedited preset into any other', () => {
    const answerSets = USAGES.flatMap((usage) =>
      CLIMATES.flatMap((climate) => COOKING_TYPES.map((cooking) => ({ usage, climate, cooking }))),
    );

    for (const oldAnswers of answerSets) {
      const editedProjects = answerSets.map((answers) =>
        applyAnswers(buildProject(oldAnswers), answers),
      );

      expect(editedProjects).toEqual(answerSets.map((answers) => buildProject(answers)));
    }
  });

  it('keeps edited hours when the climate changes', () => {
    const project = editAppliance(buildProject(), 'ledCeilingLights', { hoursPerDay: 2 });

    expect(
      findAppliance(applyAnswers(project, { climate: 'winter' }), 'ledCeilingLights')?.hoursPerDay,
    ).toBe(2);
  });

  it('applies winter hours to an appliance whose watts were edited', () => {
    const project = editAppliance(buildProject(), 'ledCeilingLights', { watts: 20 });

    expect(
      findAppliance(applyAnswers(project, { climate: 'winter' }), 'ledCeilingLights'),
    ).toMatchObject({ watts: 20, hoursPerDay: 7 });
  });

  it('keeps custom appliances', () => {
    const project = addCustomAppliance(buildProject(), buildKettle());

    expect(applyAnswers(project, { usage: 'ski' }).appliances).toContainEqual(buildKettle());
  });

  it('keeps a disabled preset appliance disabled', () => {
    const project = editAppliance(buildProject(), 'waterPump', { enabled: false });

    expect(listEnabledIds(applyAnswers(project, { usage: 'fulltime' }))).not.toContain('waterPump');
  });

  it('keeps an edited appliance that the new preset lacks', () => {
    const project = editAppliance(buildProject({ usage: 'offgrid' }), 'laptopMains', {
      hoursPerDay: 6,
    });

    expect(listEnabledIds(applyAnswers(project, { usage: 'weekend' }))).toContain('laptopMains');
  });

  it('does not add a second fridge beside an edited one', () => {
    const project = editAppliance(buildProject(), 'compressorFridge', { watts: 38 });

    expect(
      listEnabledIds(applyAnswers(project, { usage: 'fulltime' })).filter((id) =>
        /fridge/i.test(id),
      ),
    ).toEqual(['compressorFridge']);
  });

  it('disables an edited induction hob on a switch to gas, and keeps the edit', () => {
    const project = editAppliance(buildProject({ cooking: 'induction' }), 'inductionHobSingle', {
      hoursPerDay: 1,
    });

    expect(
      findAppliance(applyAnswers(project, { cooking: 'gas' }), 'inductionHobSingle'),
    ).toMatchObject({ enabled: false, hoursPerDay: 1 });
  });
});
