import { act, screen } from '@testing-library/react-native';

import { readStoredValue, writeStoredValue } from '@/lib/storage';
import { QUIZ_DRAFT_KEY } from '@/shared/hooks/useQuizDraft';
import { quizDraftSchema, type QuizStepId, type QuizValues } from '@/shared/utils/quizDraft.schema';
import { listStoredProjects } from '@/stores/testing/seedStores';
import { buildQuizDraft } from '@/testing/buildQuizDraft';
import { fillField, pressButton, pressControl } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

async function renderStep(stepId: QuizStepId, values: Partial<QuizValues> = {}) {
  await writeStoredValue(QUIZ_DRAFT_KEY, buildQuizDraft(stepId, values));
  const app = await renderApp('Quiz');
  await screen.findByRole('heading', { name: /^Step/ });
  return app;
}

function readDraft() {
  return readStoredValue(QUIZ_DRAFT_KEY, quizDraftSchema);
}

test.each([
  ['van', { roofAreaM2: '' }, 'Enter a roof area between 0 and 12 m²'],
  ['van', { vanModel: 'x'.repeat(61) }, 'Use 60 characters or fewer'],
  ['usage', { usage: null }, 'Choose how you’ll use your van'],
  ['trips', { offGridDays: '8' }, 'This can’t be more than your trip length'],
  ['climate', { climate: null }, 'Choose when you’ll travel'],
  ['cooking', { cooking: null }, 'Choose how you’ll cook'],
  ['alternator', { alternatorA: '20' }, 'Enter a rating between 55 and 400 A'],
] as const)('stays on step %s with an error for %j', async (stepId, values, expectedMessage) => {
  await renderStep(stepId, values);

  await pressButton(/Next|See my plan/);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('clears the days without hookup error when the trip is lengthened', async () => {
  await renderStep('trips', { offGridDays: '8' });
  await pressButton('Next');

  await fillField('Trip length', '10');

  expect(screen.queryByText('This can’t be more than your trip length')).toBeNull();
});

test('fills in a suggested van model', async () => {
  await renderApp('Quiz');
  await fillField('Make and model', 'spr');

  await pressControl('radio', 'Mercedes Sprinter');

  expect(screen.getByLabelText('Make and model')).toHaveDisplayValue('Mercedes Sprinter');
});

test('offers the typical roof area of the chosen wheelbase', async () => {
  await renderApp('Quiz');
  await pressControl('radio', /Short/);

  await pressButton('Not sure?');
  await pressButton('Use 2 m² for now');

  expect(screen.getByLabelText('Roof area')).toHaveDisplayValue('2');
});

test('preselects winter for ski trips', async () => {
  await renderStep('climate', { usage: 'ski', climate: null });

  expect(screen.getByRole('radio', { name: /Winter/ })).toBeChecked();
});

test('goes back one step on a back action, keeping its answer', async () => {
  const { navigation } = await renderStep('trips');

  act(() => navigation.goBack());

  expect(await screen.findByRole('radio', { name: /Off-grid/ })).toBeChecked();
});

test('stores typed text before its step is submitted', async () => {
  await renderStep('trips');

  await fillField('Trip length', '21');

  expect(await readDraft()).toEqual(buildQuizDraft('trips', { tripDays: '21' }));
});

test('returns to the list from a later step', async () => {
  const { navigation } = await renderStep('cooking');

  await pressButton('Finish later');

  expect(navigation.getCurrentRoute()?.name).toBe('Builds');
});

describe('the last step', () => {
  test('creates a project from the parsed answers', async () => {
    await renderStep('alternator');

    await pressButton('See my plan');

    expect(listStoredProjects()).toMatchObject([
      { name: 'Off-grid tourer', roofAreaM2: 2.5, offGridDays: 4, alternatorA: 140 },
    ]);
  });

  test('opens the Configurator above the hub', async () => {
    const { navigation } = await renderStep('alternator');

    await pressButton('See my plan');

    const routeNames = navigation.getRootState()?.routes.map(({ name }) => name);
    expect(routeNames).toEqual(['Tabs', 'ProjectHub', 'Configurator']);
  });

  test('removes the draft', async () => {
    await renderStep('alternator');

    await pressButton('See my plan');

    expect(await readDraft()).toBeNull();
  });

  test('returns to an earlier step whose stored answer is invalid', async () => {
    await renderStep('alternator', { roofAreaM2: '99' });

    await pressButton('See my plan');

    expect(screen.getByRole('heading', { name: 'Step 1 of 6' })).toBeOnTheScreen();
  });
});
