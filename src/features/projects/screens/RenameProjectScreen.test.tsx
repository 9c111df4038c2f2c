import { screen } from '@testing-library/react-native';

import { buildProject } from '@/engine/testing/buildProject';
import { getStoredProject, seedProjects } from '@/stores/testing/seedStores';
import { fillField, pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

const project = buildProject();

beforeEach(async () => {
  seedProjects(project);
  await renderApp('RenameProject', { projectId: project.id });
});

test('saves the trimmed name', async () => {
  await fillField('Build name', '  Betsy ');

  await pressButton('Save');

  expect(getStoredProject(project.id).name).toBe('Betsy');
});

test('replaces a pasted line break with a space', async () => {
  await fillField('Build name', 'Big\r\nBetsy');

  await pressButton('Save');

  expect(getStoredProject(project.id).name).toBe('Big Betsy');
});

test.each([
  ['   ', 'Enter a name'],
  ['x'.repeat(61), 'Use 60 characters or fewer'],
])('rejects the name %j', async (name, expectedMessage) => {
  await fillField('Build name', name);

  await pressButton('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('asks before discarding a typed name', async () => {
  await fillField('Build name', 'Betsy');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
