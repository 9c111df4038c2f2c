import { screen } from '@testing-library/react-native';

import {
  buildAppliance,
  buildProject,
  buildStandardAppliance,
} from '@/engine/testing/buildProject';
import { getStoredProject, seedProjects } from '@/stores/testing/seedStores';
import { fillField, pressButton, pressControl } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

const project = buildProject({
  appliances: [buildStandardAppliance('waterPump', { hoursPerDay: 3 }), buildAppliance()],
});

beforeEach(async () => {
  seedProjects(project);
  await renderApp('EditAnswers', { projectId: project.id });
});

test('lists a changed answer after it is saved', async () => {
  await pressButton(/Alternator/);
  await fillField('Alternator rating', '180');

  await pressButton('Save');

  expect(screen.getByText('180 A')).toBeOnTheScreen();
});

test('keeps edited and custom appliances when the usage changes', async () => {
  await pressButton(/Weekends/);
  await pressControl('radio', /Full-time/);

  await pressButton('Save');

  expect(getStoredProject(project.id)).toMatchObject({
    usage: 'fulltime',
    appliances: expect.arrayContaining(project.appliances),
  });
});

test('does not save an invalid answer', async () => {
  await pressButton(/Trips/);
  await fillField('Trip length', '1');

  await pressButton('Save');

  expect(getStoredProject(project.id)).toBe(project);
});

test('asks before discarding an unsaved answer', async () => {
  await pressButton(/Alternator/);
  await fillField('Alternator rating', '180');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
