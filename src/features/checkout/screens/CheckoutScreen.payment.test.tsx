import { screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';

import { ApiError } from '@/lib/apiError';
import * as orderService from '@/shared/services/order.service';
import { refetchProjects } from '@/stores/projectSync';
import {
  buildFailedOrder,
  buildOrder,
  buildPendingOrder,
  buildQuote,
  TEST_ADDRESS,
} from '@/testing/buildOrder';
import { pressButton } from '@/testing/interactions';

import { renderReviewStep } from '../testing/checkoutSteps';

jest.mock('expo-linking', () => ({ createURL: (path: string) => `vanloom://${path}` }));
jest.mock('expo-web-browser');
jest.mock('@/shared/services/order.service');
jest.mock('@/stores/projectSync');

const service = jest.mocked(orderService);
const TIMEOUT_ERROR = new ApiError(null, { code: 'timeout', message: 'timeout exceeded' });

function mockCardPage(result: 'submitted' | 'cancelled') {
  jest
    .mocked(openAuthSessionAsync)
    .mockResolvedValue({ type: 'success', url: `vanloom://payment-return?result=${result}` });
}

function countIdempotencyKeys() {
  return new Set(service.createOrder.mock.calls.map(([, key]) => key)).size;
}

beforeEach(async () => {
  jest.clearAllMocks();
  jest.mocked(refetchProjects).mockResolvedValue();
  service.fetchQuote.mockResolvedValue(buildQuote());
  service.fetchOrderPage.mockResolvedValue({ items: [], nextCursor: null });
  service.createOrder.mockResolvedValue(buildPendingOrder());
  service.chargeOrder.mockResolvedValue(buildOrder());
  service.cancelOrder.mockResolvedValue(buildFailedOrder('cancelled'));
  service.fetchOrder.mockResolvedValue(buildOrder());
  mockCardPage('submitted');
  await renderReviewStep();
});

test('orders at the displayed total, to the entered address', async () => {
  await pressButton('Pay £1.20');
  await screen.findByText('Order confirmed');

  expect(service.createOrder).toHaveBeenCalledWith(
    expect.objectContaining({ expectedTotalPence: 120, address: TEST_ADDRESS }),
    expect.any(String),
  );
});

test('reports a declined card', async () => {
  service.chargeOrder.mockResolvedValue(buildFailedOrder('declined'));

  await pressButton('Pay £1.20');

  expect(await screen.findByText('Your card was declined')).toBeOnTheScreen();
});

test('does not charge when the card page is cancelled', async () => {
  mockCardPage('cancelled');

  await pressButton('Pay £1.20');
  await screen.findByText('Payment cancelled');

  expect(service.chargeOrder).not.toHaveBeenCalled();
});

test('shows the paid order when a cancellation arrives after the charge started', async () => {
  mockCardPage('cancelled');
  service.cancelOrder.mockRejectedValue(new ApiError(409, { code: 'charge_started', message: '' }));

  await pressButton('Pay £1.20');

  expect(await screen.findByText('Order confirmed')).toBeOnTheScreen();
});

test('retries a declined payment with a new idempotency key', async () => {
  service.chargeOrder.mockResolvedValueOnce(buildFailedOrder('declined'));
  await pressButton('Pay £1.20');
  await screen.findByText('Your card was declined');

  await pressButton('Pay £1.20');
  await screen.findByText('Order confirmed');

  expect(countIdempotencyKeys()).toBe(2);
});

test('repeats an unanswered order request with the same idempotency key', async () => {
  service.createOrder.mockRejectedValueOnce(TIMEOUT_ERROR);
  await pressButton('Pay £1.20');
  await screen.findByText('We couldn’t reach the shop');

  await pressButton('Pay £1.20');
  await screen.findByText('Order confirmed');

  expect(countIdempotencyKeys()).toBe(1);
});

test('completes a charge whose first request was lost', async () => {
  service.chargeOrder.mockRejectedValueOnce(TIMEOUT_ERROR);
  service.fetchOrder.mockResolvedValue(buildPendingOrder());

  await pressButton('Pay £1.20');

  expect(await screen.findByText('Order confirmed')).toBeOnTheScreen();
});

test('shows the new total when the price has changed', async () => {
  service.createOrder.mockRejectedValue(new ApiError(409, { code: 'price_changed', message: '' }));
  service.fetchQuote.mockResolvedValue(buildQuote({ totalPence: 150 }));

  await pressButton('Pay £1.20');

  expect(await screen.findByRole('button', { name: 'Pay £1.50' })).toBeOnTheScreen();
  expect(screen.getByText('The price has changed')).toBeOnTheScreen();
});
