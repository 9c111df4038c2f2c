import { screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';

import { OTHER_USER, seedSession, TEST_USER } from '@/stores/testing/seedStores';
import { buildOrder, buildPendingOrder } from '@/testing/buildOrder';
import { advanceTime, pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

import { chargeOrder, fetchOrder } from '../services/order.service';
import { writePaymentAttempt } from '../services/paymentAttempt.service';

jest.mock('expo-linking');
jest.mock('../services/order.service');

async function launchAfterInterruption({ isCardSubmitted }: { isCardSubmitted: boolean }) {
  await writePaymentAttempt(TEST_USER.id, { orderId: 'order-1', isCardSubmitted });
  await renderApp('Tabs');
}

beforeEach(() => {
  seedSession();
  jest.mocked(getLinkingURL).mockReturnValue(null);
  jest.mocked(fetchOrder).mockReset().mockResolvedValue(buildPendingOrder());
  jest.mocked(chargeOrder).mockReset().mockResolvedValue(buildOrder());
});

it('charges an order whose card was submitted before the app closed', async () => {
  await launchAfterInterruption({ isCardSubmitted: true });

  expect(screen.getByText('Order confirmed')).toBeOnTheScreen();
});

it('charges an order whose return link launched the app', async () => {
  jest.mocked(getLinkingURL).mockReturnValue('vanloom://payment-return?result=submitted');

  await launchAfterInterruption({ isCardSubmitted: false });

  expect(screen.getByText('Order confirmed')).toBeOnTheScreen();
});

it('does not charge an order whose card was not submitted', async () => {
  await launchAfterInterruption({ isCardSubmitted: false });

  expect(screen.getByText('Not paid yet')).toBeOnTheScreen();
  expect(chargeOrder).not.toHaveBeenCalled();
});

it('ignores the payment of another account', async () => {
  seedSession(OTHER_USER);

  await launchAfterInterruption({ isCardSubmitted: true });

  expect(fetchOrder).not.toHaveBeenCalled();
});

it('is removed once the paid order has been opened', async () => {
  await launchAfterInterruption({ isCardSubmitted: true });

  await pressButton(/See order VL-10482/);
  await advanceTime(100);
  await pressButton('Back');

  expect(screen.queryByText('Order confirmed')).toBeNull();
});
