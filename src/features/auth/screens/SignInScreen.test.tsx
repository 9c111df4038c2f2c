import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { useSessionStore } from '@/stores/sessionStore';
import { TEST_USER } from '@/stores/testing/seedStores';
import { renderApp } from '@/testing/renderApp';

import { verifyCode } from '../services/auth.service';
import { VERIFY_RESPONSE } from '../testing/verifyResponse';

jest.mock('../services/auth.service');

it('returns to the screen that opened it after verifying', async () => {
  jest.mocked(verifyCode).mockResolvedValue(VERIFY_RESPONSE);
  const { navigation } = await renderApp('Tabs', { screen: 'Account' });
  const openerKey = navigation.getCurrentRoute()?.key;

  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  fireEvent.changeText(screen.getByLabelText('Email address'), TEST_USER.email);
  await userEvent.press(screen.getByRole('button', { name: 'Email me a code' }));
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), '123456');

  await waitFor(() => expect(navigation.getCurrentRoute()?.key).toBe(openerKey));
});

it('fills in the address of an expired session', async () => {
  useSessionStore.setState({ expiredUser: TEST_USER });

  await renderApp('SignIn');

  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(TEST_USER.email);
});
