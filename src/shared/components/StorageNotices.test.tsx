import { screen, userEvent } from '@testing-library/react-native';

import { recordStore } from '@/stores/projectStore';
import { useSessionStore } from '@/stores/sessionStore';
import { TEST_USER } from '@/stores/testing/seedStores';
import { renderApp } from '@/testing/renderApp';

it('reports the count of unreadable records', async () => {
  recordStore.setState({ unreadableCount: 2 });

  await renderApp('Tabs');

  expect(screen.getByText('2 saved builds couldn’t be opened')).toBeOnTheScreen();
});

it('clears the failed-write banner after a successful retry', async () => {
  recordStore.setState({ saveError: new Error('disk is full') });
  await renderApp('Tabs');

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.queryByText('Your latest changes aren’t saved')).toBeNull();
});

it('opens sign-in from the expired-session banner', async () => {
  useSessionStore.setState({ expiredUser: TEST_USER });
  const { navigation } = await renderApp('Tabs');

  await userEvent.press(screen.getByText('You’ve been signed out'));

  expect(navigation.getCurrentRoute()?.name).toBe('SignIn');
});
