import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { ApiError } from '@/lib/apiError';
import { useSessionStore } from '@/stores/sessionStore';
import { TEST_USER } from '@/stores/testing/seedStores';
import { advanceTime } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

import { requestCode, verifyCode } from '../services/auth.service';
import { VERIFY_RESPONSE } from '../testing/verifyResponse';

jest.mock('../services/auth.service');

const { email } = TEST_USER;
const LOCKED_BODY = { code: 'address_locked', retryAfterSeconds: 900 };

beforeEach(async () => {
  jest.mocked(verifyCode).mockReset().mockResolvedValue(VERIFY_RESPONSE);
  await renderApp('VerifyCode', { email });
});

function getCodeField() {
  return screen.getByLabelText('Six-digit code');
}

function advanceSeconds(seconds: number) {
  return advanceTime(seconds * 1000);
}

async function enterCode(text: string) {
  fireEvent.changeText(getCodeField(), text);
  await advanceSeconds(0.1);
}

function enterFailingCode(status: number | null, body: { code: string }) {
  jest.mocked(verifyCode).mockRejectedValueOnce(new ApiError(status, { ...body, message: '' }));
  return enterCode('123456');
}

it('signs in as soon as a pasted code is complete', async () => {
  await enterCode('123 456');

  expect(verifyCode).toHaveBeenCalledWith({ email, code: '123456' });
  expect(useSessionStore.getState().user).toEqual(TEST_USER);
});

it('does not submit five digits', async () => {
  await enterCode('12345');

  expect(verifyCode).not.toHaveBeenCalled();
});

it('clears a wrong code and shows the remaining attempts', async () => {
  const body = { code: 'invalid_code', attemptsRemaining: 1 };

  await enterFailingCode(400, body);

  expect(screen.getByText('That code isn’t right. You have 1 try left.')).toBeOnTheScreen();
  expect(getCodeField()).toHaveDisplayValue('');
});

it('offers a new code at once when the code has expired', async () => {
  await enterFailingCode(400, { code: 'code_expired' });

  expect(screen.getByText('That code has expired')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
});

it('leaves only the guest path while the address is locked', async () => {
  await enterFailingCode(429, LOCKED_BODY);

  expect(getCodeField()).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Send a new code in 15:00' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Continue as guest' })).toBeEnabled();
});

it('enables the field when the lock ends', async () => {
  await enterFailingCode(429, LOCKED_BODY);

  await advanceSeconds(LOCKED_BODY.retryAfterSeconds);

  expect(getCodeField()).toBeEnabled();
});

it('retries the same code after a timeout', async () => {
  await enterFailingCode(null, { code: 'timeout' });

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(verifyCode).toHaveBeenNthCalledWith(2, { email, code: '123456' });
});

it('counts time that passes while timers are suspended', async () => {
  jest.setSystemTime(Date.now() + 20_000);

  await advanceSeconds(1);

  expect(screen.getByRole('button', { name: 'Send a new code in 0:09' })).toBeDisabled();
});

it('sends a new code after the countdown, and restarts it', async () => {
  await advanceSeconds(30);

  await userEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

  expect(requestCode).toHaveBeenCalledWith({ email });
  expect(await screen.findByRole('button', { name: 'Send a new code in 0:30' })).toBeDisabled();
});
