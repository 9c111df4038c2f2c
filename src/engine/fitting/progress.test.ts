import { editAppliance } from '../appliances/applianceEdits';
import { buildProject } from '../testing/buildProject';
import { buildPlan } from '../testing/planHelpers';
import { getById } from '../wiring/testing/wiringFixtures';
import { buildFittingGuide } from './fittingGuide';
import { hasStepChanged, isStepComplete, setStepComplete } from './progress';
import { completeStepsBefore } from './testing/completeSteps';

const buildSteps = (project) => buildFittingGuide(project, buildPlan(project)).steps;

describe('fitting progress', () => {
  const steps = buildSteps(buildProject());
  const finishedProject = completeStepsBefore(buildProject());

  it('forgets a step that is unticked', () => {
    const project = setStepComplete(finishedProject, getById(steps, 'tools'), false);

    expect(steps.filter((step) => !isStepComplete(project, step)).map(({ id }) => id)).toEqual([
      'tools',
    ]);
  });

  it('unticks the steps of a cable that changed, and no other circuit’s', () => {
    const project = { ...finishedProject, measuredLengthsM: { 'appliance:waterPump': 7 } };
    const changedSteps = buildSteps(project).filter((step) => hasStepChanged(project, step));

    expect(changedSteps.map(({ id }) => id)).toEqual([
      'cable:appliance:waterPump:positive',
      'cable:appliance:waterPump:negative',
      'check:fuse:appliance:waterPump',
      'fuse:appliance:waterPump',
      'test:load',
    ]);
  });

  it('keeps the fitted 12 V circuits ticked when an appliance is added', () => {
    const project = editAppliance(finishedProject, 'toiletFan', { enabled: true });
    const changedSteps = buildSteps(project).filter((step) => hasStepChanged(project, step));

    expect(changedSteps.filter(({ id }) => id.includes('appliance'))).toEqual([]);
  });
});
