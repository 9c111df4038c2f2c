import { fireEvent, screen } from '@testing-library/react-native';

import { buildAppliance, buildProject } from '@/engine/testing/buildProject';
import { getStoredProject, seedProjects } from '@/stores/testing/seedStores';
import { renderApp } from '@/testing/renderApp';

const PROJECT_ID = 'layout-project';

async function renderLayout(overrides = {}, initialTab = 'floorPlan') {
  seedProjects(buildProject({ id: PROJECT_ID, wheelbase: 'medium', ...overrides }));
  await renderApp('VanLayout', { projectId: PROJECT_ID, initialTab });
}

function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
}

it('shows the default length of an appliance that has no position', async () => {
  await renderLayout();

  pressControl('radio', 'Water pump');

  expect(screen.getByText('4.0 m')).toBeOnTheScreen();
});

it('estimates the length from the layout once the appliance is in the van', async () => {
  await renderLayout();
  pressControl('radio', 'Water pump');

  pressControl('button', 'Put in the van');

  expect(screen.getByText('Along the walls, with slack')).toBeOnTheScreen();
});

it('stores the position that an arrow button sets', async () => {
  await renderLayout({ layoutPositions: { battery: { x: 1, y: 0.5 } } });

  pressControl('button', 'Move towards the rear');

  expect(getStoredProject(PROJECT_ID).layoutPositions.battery).toEqual({ x: 1, y: 0.543 });
});

it('keeps measured lengths when the floor plan is reset', async () => {
  const measuredLengthsM = { 'appliance:waterPump': 2 };
  await renderLayout({ measuredLengthsM, layoutPositions: { battery: { x: 1, y: 0.5 } } });

  pressControl('button', 'Reset the floor plan');

  expect(getStoredProject(PROJECT_ID)).toEqual(
    expect.objectContaining({ measuredLengthsM, layoutPositions: {} }),
  );
});

it('lists lengths without a gauge or fuse value', async () => {
  await renderLayout({}, 'lengths');

  expect(screen.getByText(/^0 of \d+ measured$/)).toBeOnTheScreen();
  expect(screen.queryByText(/mm²|\d A\b/)).toBeNull();
});

it('marks a run that no gauge fits', async () => {
  await renderLayout({
    appliances: [buildAppliance({ id: 'winch', name: 'Winch', kind: 'DC', watts: 1200 })],
    measuredLengthsM: { 'appliance:winch': 25 },
  });

  pressControl('radio', 'Winch');

  expect(screen.getByRole('button', { name: 'See the problem' })).toBeOnTheScreen();
});
