import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildAppliance, buildProject } from '@/engine/testing/buildProject';
import { getStoredProject, seedProjects } from '@/stores/testing/seedStores';
import { advanceTime, pressControl } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

const PROJECT_ID = 'layout-project';

async function renderLayout(overrides = {}, initialTab = 'floorPlan') {
  seedProjects(buildProject({ id: PROJECT_ID, wheelbase: 'medium', ...overrides }));
  await renderApp('VanLayout', { projectId: PROJECT_ID, initialTab });
}

async function dragMarker(pointId, translationX) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`marker-${pointId}`), [
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, translationX },
    ]),
  );
  await advanceTime(0);
}

it('shows the default length of an appliance that has no position', async () => {
  await renderLayout();

  await pressControl('radio', 'Water pump');

  expect(screen.getByText('4.0 m')).toBeOnTheScreen();
});

it('estimates the length from the layout once the appliance is in the van', async () => {
  await renderLayout();
  await pressControl('radio', 'Water pump');

  await pressControl('button', 'Put in the van');

  expect(screen.getByText('Along the walls, with slack')).toBeOnTheScreen();
});

it('stores the position that an arrow button sets', async () => {
  await renderLayout({ layoutPositions: { battery: { x: 1, y: 0.5 } } });

  await pressControl('button', 'Move towards the rear');

  expect(getStoredProject(PROJECT_ID).layoutPositions.battery).toEqual({ x: 1, y: 0.543 });
});

it('stores the position where a marker is dropped', async () => {
  await renderLayout();

  await dragMarker('battery', -102);

  expect(getStoredProject(PROJECT_ID).layoutPositions.battery).toEqual({ x: 0.3, y: 0.86 });
});

it('stores no position when a finger slips during a tap', async () => {
  await renderLayout();

  await dragMarker('appliance:waterPump', 5);

  expect(getStoredProject(PROJECT_ID).layoutPositions).toEqual({});
});

it('keeps measured lengths when the floor plan is reset', async () => {
  const measuredLengthsM = { 'appliance:waterPump': 2 };
  await renderLayout({ measuredLengthsM, layoutPositions: { battery: { x: 1, y: 0.5 } } });

  await pressControl('button', 'Reset the floor plan');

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

  await pressControl('radio', 'Winch');

  expect(screen.getByRole('button', { name: 'See the problem' })).toBeOnTheScreen();
});
