import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { ApiError } from '@/lib/apiError';
import { useSessionStore } from '@/stores/sessionStore';
import { renderApp } from '@/testing/renderApp';

import { requestCode } from '../services/auth.service';

jest.mock('../services/auth.service');

beforeEach(() => {
  jest.mocked(requestCode).mockReset().mockResolvedValue();
});

async function submitEmail(email: string) {
  const { navigation } = await renderApp('Welcome');
  fireEvent.changeText(screen.getByLabelText('Email address'), email);
  await userEvent.press(screen.getByRole('button', { name: 'Email me a code' }));
  return navigation;
}

it('replaces itself with the tabs for a guest', async () => {
  const { navigation } = await renderApp('Welcome');

  await userEvent.press(screen.getByRole('button', { name: 'Continue as guest' }));

  expect(navigation.getRootState()?.routes.map(({ name }) => name)).toEqual(['Tabs']);
  expect(useSessionStore.getState().hasSeenWelcome).toBe(true);
});

it('requests a code for the normalised address', async () => {
  await submitEmail('  Sam@Example.COM ');

  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  expect(requestCode).toHaveBeenCalledWith({ email: 'sam@example.com' });
});

it.each([
  ['', 'Enter your email address'],
  ['sam@example', 'Enter an email address like name@example.com'],
])('refuses the address "%s"', async (email, message) => {
  await submitEmail(email);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(requestCode).not.toHaveBeenCalled();
});

it.each([
  [null, 'timeout', 'This is taking too long'],
  [null, 'unreachable', 'We can’t reach Vanloom'],
  [429, 'address_locked', /locked for 15 minutes/],
  [503, 'service_unavailable', 'Sign-in isn’t working right now'],
])('explains status %s, code %s, and keeps the guest path open', async (status, code, text) => {
  const error = new ApiError(status, { code, message: '', retryAfterSeconds: 890 });
  jest.mocked(requestCode).mockRejectedValue(error);

  await submitEmail('sam@example.com');

  expect(await screen.findByText(text)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue as guest' })).toBeEnabled();
});

it('accepts an earlier code when no more can be requested', async () => {
  const error = new ApiError(429, { code: 'rate_limited', message: '', retryAfterSeconds: 300 });
  jest.mocked(requestCode).mockRejectedValue(error);
  await submitEmail('sam@example.com');

  await userEvent.press(await screen.findByRole('button', { name: 'I have a code' }));

  expect(await screen.findByLabelText('Six-digit code')).toBeOnTheScreen();
});
