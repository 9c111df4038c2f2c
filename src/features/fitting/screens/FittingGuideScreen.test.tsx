import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { completeStepsBefore } from '@/engine/fitting/testing/completeSteps';
import { buildAppliance, buildProject } from '@/engine/testing/buildProject';
import { getStoredProject, seedProjects } from '@/stores/testing/seedStores';
import { renderApp } from '@/testing/renderApp';

const PUMP_STEP_ID = 'cable:appliance:waterPump:positive';
const unlockedProject = buildProject({ schematicUnlocked: true });

function renderGuide(project = unlockedProject) {
  seedProjects(project);
  return renderApp('FittingGuide', { projectId: project.id });
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

const listCompletedIds = () => Object.keys(getStoredProject(unlockedProject.id).completedSteps);

describe('the locked fitting guide', () => {
  it('shows an order prompt and no gauge or fuse value', async () => {
    await renderGuide(buildProject());

    expect(screen.getByRole('button', { name: 'Go to shopping list' })).toBeOnTheScreen();
    expect(screen.queryByText(/mm²|\d A\b/)).toBeNull();
  });

  it('says that ordering needs a connection when offline', async () => {
    onlineManager.setOnline(false);
    await renderGuide(buildProject());

    expect(screen.getByText(/ordering needs a connection/)).toBeOnTheScreen();
  });
});

describe('the unlocked fitting guide', () => {
  it('stores a step that is ticked in the list', async () => {
    await renderGuide();

    fireEvent.press(screen.getByRole('checkbox', { name: 'Gather your tools' }));

    expect(listCompletedIds()).toEqual(['tools']);
  });

  it('advances after a step is marked done', async () => {
    await renderGuide();

    pressButton('Start fitting');
    pressButton('Mark done');

    expect(listCompletedIds()).toEqual(['safety']);
    expect(screen.getByRole('heading', { name: 'Gather your tools' })).toBeOnTheScreen();
  });

  it('unticks an earlier step', async () => {
    await renderGuide(completeStepsBefore(unlockedProject, 'tools'));

    pressButton('Continue at step 2');
    pressButton('Previous step');
    pressButton('Untick');

    expect(listCompletedIds()).toEqual([]);
  });

  it('opens a step’s cable in the diagram', async () => {
    const { navigation } = await renderGuide(completeStepsBefore(unlockedProject, PUMP_STEP_ID));

    pressButton(/^Continue/);
    pressButton('Show in the diagram');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Schematic',
      params: { cableId: 'appliance:waterPump:positive' },
    });
  });

  it('returns from a step to the overview on the system’s back action', async () => {
    const { navigation } = await renderGuide();
    pressButton('Start fitting');

    act(() => navigation.goBack());

    expect(await screen.findByRole('progressbar', { name: 'Fitting progress' })).toBeOnTheScreen();
  });

  it('continues at a step whose cable has changed, and says why', async () => {
    await renderGuide({
      ...completeStepsBefore(unlockedProject, 'powerUp'),
      measuredLengthsM: { 'appliance:waterPump': 7 },
    });

    pressButton(/^Continue/);

    expect(screen.getByText('Red · 6 mm² · 7.0 m')).toBeOnTheScreen();
    expect(screen.getByText(/changed since you ticked it/)).toBeOnTheScreen();
  });

  it('does not let a red run be marked done', async () => {
    const project = {
      ...unlockedProject,
      appliances: [buildAppliance({ watts: 1100 })],
      measuredLengthsM: { 'appliance:custom-1': 20 },
    };
    await renderGuide(completeStepsBefore(project, 'cable:appliance:custom-1:positive'));

    pressButton(/^Continue/);

    expect(screen.getByRole('button', { name: 'Mark done' })).toBeDisabled();
  });

  it('shows the settings for the project’s battery bank', async () => {
    await renderGuide();

    fireEvent.press(screen.getByRole('radio', { name: 'Settings' }));

    expect(screen.getByText('100 Ah')).toBeOnTheScreen();
  });

  it('reports a plan’s errors above the steps', async () => {
    await renderGuide({ ...unlockedProject, appliances: [buildAppliance({ watts: 5000 })] });

    expect(screen.getByText(/to fix before you build/)).toBeOnTheScreen();
  });
});
