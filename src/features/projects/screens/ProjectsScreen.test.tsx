import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { LIMITS } from '@/engine/project/limits';
import { buildKettle, buildProject } from '@/engine/testing/buildProject';
import { writeStoredValue } from '@/lib/storage';
import { QUIZ_DRAFT_KEY } from '@/shared/hooks/useQuizDraft';
import { PROJECT_LIMIT_MESSAGE } from '@/stores/projectStore';
import { useSyncStore } from '@/stores/syncStore';
import { listStoredProjects, seedProjects, seedSession } from '@/stores/testing/seedStores';
import { buildQuizDraft } from '@/testing/buildQuizDraft';
import { pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

const project = buildProject();

test('opens the quiz from the empty state', async () => {
  const { navigation } = await renderApp('Tabs');

  await pressButton('Start a plan');

  expect(navigation.getCurrentRoute()?.name).toBe('Quiz');
});

test('does not report an empty account before its first download', async () => {
  onlineManager.setOnline(false);
  seedSession();
  useSyncStore.setState({ hasDownloaded: false });

  await renderApp('Tabs');

  expect(screen.getByText('We can’t load your builds')).toBeOnTheScreen();
});

test('flags a project that has an error diagnostic', async () => {
  seedProjects(buildProject({ appliances: [buildKettle({ watts: 5000 })] }));

  await renderApp('Tabs');

  expect(screen.getByText(/^\d+ to fix$/)).toBeOnTheScreen();
});

describe('with one project', () => {
  beforeEach(() => seedProjects(project));

  test('shows its name, van, tier and last edit', async () => {
    await renderApp('Tabs');

    expect(screen.getByRole('button', { name: /^Highlands tourer/ })).toHaveTextContent(
      /Ford Transit.*Medium wheelbase.*Premium.*Edited today/,
    );
  });

  test('opens its hub', async () => {
    const { navigation } = await renderApp('Tabs');

    await pressButton(/^Highlands tourer/);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'ProjectHub',
      params: { projectId: project.id },
    });
  });

  test('lists a duplicate', async () => {
    await renderApp('Tabs');

    await pressButton('Options for Highlands tourer');
    await pressButton('Duplicate');

    expect(screen.getByText('Highlands tourer (copy)')).toBeOnTheScreen();
  });

  test.each([
    ['Delete build', 0],
    ['Keep it', 1],
  ])('answering the deletion prompt with "%s" leaves %i projects', async (label, expectedCount) => {
    await renderApp('Tabs');
    await pressButton('Options for Highlands tourer');
    await pressButton('Delete');

    await pressButton(label);

    expect(listStoredProjects()).toHaveLength(expectedCount);
  });
});

describe('with a quiz draft', () => {
  beforeEach(async () => {
    await writeStoredValue(QUIZ_DRAFT_KEY, buildQuizDraft('trips'));
    await renderApp('Tabs');
    await screen.findByText('Finish your plan');
  });

  test('resumes at the stored step', async () => {
    await pressButton('Carry on');

    expect(screen.getByRole('heading', { name: 'Step 3 of 6' })).toBeOnTheScreen();
  });

  test('starts again on request', async () => {
    await pressButton('New build');
    await pressButton('Discard it and start again');

    expect(screen.getByRole('heading', { name: 'Step 1 of 6' })).toBeOnTheScreen();
  });

  test('restores a discarded draft with Undo', async () => {
    await pressButton('Discard');
    await screen.findByText('No builds yet – start a plan');

    await pressButton('Undo');

    expect(await screen.findByText('Finish your plan')).toBeOnTheScreen();
  });
});

describe('at the project limit', () => {
  beforeEach(async () => {
    const length = LIMITS.projectCount.max;
    seedProjects(...Array.from({ length }, (_, index) => ({ ...project, id: `project-${index}` })));
    await renderApp('Tabs');
  });

  test('mounts only the first cards', () => {
    expect(screen.getAllByText('Highlands tourer').length).toBeLessThan(20);
  });

  test('names the limit instead of opening the quiz', async () => {
    await pressButton('New build');

    expect(screen.getByText(PROJECT_LIMIT_MESSAGE)).toBeOnTheScreen();
  });
});
