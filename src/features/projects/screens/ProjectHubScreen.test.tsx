import { screen } from '@testing-library/react-native';

import type { Project } from '@/engine/project/project.schema';
import { buildAppliance, buildKettle, buildProject } from '@/engine/testing/buildProject';
import { seedProjects } from '@/stores/testing/seedStores';
import { pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

function renderHub(overrides: Partial<Project> = {}) {
  const project = buildProject(overrides);
  seedProjects(project);
  return renderApp('ProjectHub', { projectId: project.id });
}

test('shows the daily energy use', async () => {
  await renderHub({ appliances: [buildAppliance({ watts: 124, hoursPerDay: 10 })] });

  expect(screen.getByText('1,240')).toBeOnTheScreen();
});

test.each([
  [/Appliances and tiers/, 'Configurator'],
  [/Your system/, 'Results'],
  [/Will it last/, 'Forecast'],
  [/Van layout/, 'VanLayout'],
  [/Your answers/, 'EditAnswers'],
  [/Shopping list/, 'ShoppingList'],
  [/Schematic/, 'Schematic'],
  [/Fitting guide/, 'FittingGuide'],
])('row %s opens %s', async (rowName, expectedRoute) => {
  const { navigation } = await renderHub();

  await pressButton(rowName);

  expect(navigation.getCurrentRoute()?.name).toBe(expectedRoute);
});

test.each([
  [false, 2],
  [true, 0],
])(
  'with schematicUnlocked %s, marks %i rows as locked',
  async (schematicUnlocked, expectedCount) => {
    await renderHub({ schematicUnlocked });

    expect(screen.queryAllByText('Locked')).toHaveLength(expectedCount);
  },
);

test('flags a plan that has an error diagnostic', async () => {
  await renderHub({ appliances: [buildKettle({ watts: 5000 })] });

  expect(screen.getByText(/^\d+ to fix$/)).toBeOnTheScreen();
});

test('returns to the list after the project is deleted', async () => {
  await renderHub();
  await pressButton('Build options');
  await pressButton('Delete');

  await pressButton('Delete build');

  expect(screen.getByText('No builds yet – start a plan')).toBeOnTheScreen();
});
