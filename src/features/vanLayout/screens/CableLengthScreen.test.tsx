import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildProject } from '@/engine/testing/buildProject';
import { getStoredProject, seedProjects } from '@/stores/testing/seedStores';
import { renderApp } from '@/testing/renderApp';

const PROJECT_ID = 'length-project';
const RUN_ID = 'appliance:waterPump';

async function renderForm(overrides = {}) {
  seedProjects(buildProject({ id: PROJECT_ID, ...overrides }));
  await renderApp('CableLength', { projectId: PROJECT_ID, runId: RUN_ID });
}

async function submitLength(text) {
  fireEvent.changeText(screen.getByLabelText(/Measured length/), text);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save length' })));
}

it.each(['2.5', '2,5', ' 2.5 m '])('stores %p as 2.5 m', async (text) => {
  await renderForm();

  await submitLength(text);

  expect(getStoredProject(PROJECT_ID).measuredLengthsM).toEqual({ [RUN_ID]: 2.5 });
});

it('names the range for a length above the limit', async () => {
  await renderForm();

  await submitLength('250');

  expect(screen.getByText('Enter a length between 0.1 and 25 m')).toBeOnTheScreen();
});

it('clears a measurement', async () => {
  await renderForm({ measuredLengthsM: { [RUN_ID]: 2 } });

  fireEvent.press(screen.getByRole('button', { name: 'Go back to the estimate' }));

  expect(getStoredProject(PROJECT_ID).measuredLengthsM).toEqual({});
});

it('shows an empty state when the plan no longer has the run', async () => {
  await renderForm({ appliances: [] });

  expect(screen.getByText('This cable is no longer in your plan')).toBeOnTheScreen();
});
