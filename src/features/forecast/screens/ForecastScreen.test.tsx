import { fireEvent, screen } from '@testing-library/react-native';

import { buildAppliance, buildProject } from '@/engine/testing/buildProject';
import { seedProjects } from '@/stores/testing/seedStores';
import { renderApp } from '@/testing/renderApp';

const CONSTANT_LOAD = {
  usage: 'weekend',
  appliances: [buildAppliance({ kind: 'DC', watts: 20, hoursPerDay: 24 })],
};

async function renderForecast(overrides) {
  const project = buildProject(overrides);
  seedProjects(project);
  await renderApp('Forecast', { projectId: project.id });
}

function selectOption(chipName, optionName) {
  fireEvent.press(screen.getByRole('button', { name: chipName }));
  fireEvent.press(screen.getByRole('radio', { name: optionName }));
}

it('shows the days until the reserve', async () => {
  await renderForecast({ ...CONSTANT_LOAD, roofAreaM2: 0 });

  expect(screen.getByText('2 days')).toBeOnTheScreen();
});

it('recalculates for the selected month', async () => {
  await renderForecast(CONSTANT_LOAD);

  selectOption('October', 'June');

  expect(screen.getByText(/solar replaces what you use in June/)).toBeOnTheScreen();
});

it('recalculates for the selected driving time', async () => {
  await renderForecast({ ...CONSTANT_LOAD, roofAreaM2: 0 });

  selectOption('No driving', '2 h driving');

  expect(screen.getByText('It keeps up')).toBeOnTheScreen();
});

it('shows the caveat of the selected region', async () => {
  await renderForecast(CONSTANT_LOAD);

  selectOption('Southern England', 'The Alps');

  expect(screen.getByText(/Snow on the panels/)).toBeOnTheScreen();
});

it('reduces standby use when the inverter is off between uses', async () => {
  await renderForecast({ usage: 'weekend', cooking: 'induction' });
  expect(screen.getByText('432 Wh')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('switch', { name: 'Inverter off between uses' }));

  expect(screen.getByText('7 Wh')).toBeOnTheScreen();
});

it('omits the inverter switch for a plan without an inverter', async () => {
  await renderForecast(CONSTANT_LOAD);

  expect(screen.queryByRole('switch', { name: 'Inverter off between uses' })).toBeNull();
});
