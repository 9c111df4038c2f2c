import { render, screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { App } from './App';
import { createMockServices } from './testing/renderWithProviders';

jest.mock('expo-linking', () => ({ createURL: () => 'vanloom:///' }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

it('replaces the splash screen with Welcome on an offline first launch', async () => {
  render(<App services={createMockServices()} />);

  await screen.findByRole('button', { name: 'Email me a code' });

  expect(hideSplashScreen).toHaveBeenCalled();
});
