import { buildProject } from '@/engine/testing/buildProject';
import { seedProjects } from '@/stores/testing/seedStores';
import { pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

it.each(['Schematic', 'VanLayout'] as const)(
  'disables the full-screen back swipe on %s',
  async (routeName) => {
    const project = buildProject();
    seedProjects(project);

    const { navigation } = await renderApp(routeName, { projectId: project.id });

    expect(navigation.getCurrentOptions()).toMatchObject({ fullScreenGestureEnabled: false });
  },
);

it('leads from a missing project to the project list', async () => {
  const { navigation } = await renderApp('Results', { projectId: 'constructor' });

  await pressButton('See your builds');

  expect(navigation.getCurrentRoute()?.name).toBe('Builds');
});
