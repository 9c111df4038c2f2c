import { act, fireEvent, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';

import { ApiError } from '@/lib/apiError';
import { queryClient } from '@/lib/queryClient';
import { queryKeys } from '@/lib/queryKeys';
import * as orderService from '@/shared/services/order.service';
import { updateProject } from '@/stores/projectStore';
import { assertProjectCurrent, refetchProjects } from '@/stores/projectSync';
import { ProjectSyncError } from '@/stores/sync/projectSyncError';
import { getStoredProject, OTHER_USER, seedSession } from '@/stores/testing/seedStores';
import {
  buildFailedOrder,
  buildOrder,
  buildPendingOrder,
  buildQuote,
  TEST_ADDRESS,
} from '@/testing/buildOrder';
import { advanceTime, pressButton } from '@/testing/interactions';

import { renderReviewStep } from '../testing/checkoutSteps';

jest.mock('expo-linking');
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
  jest.mocked(getLinkingURL).mockReturnValue(null);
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

test('records the planned quantity of an edited line when ordering', async () => {
  const cartOverrides = [{ sku: 'ASS000100000', qty: 1, added: true, plannedQty: 3 }];
  act(() => updateProject('project-1', (project) => ({ ...project, cartOverrides })));

  await pressButton('Pay £1.20');

  expect(getStoredProject('project-1').cartOverrides).toMatchObject([{ plannedQty: 0 }]);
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

describe('when the card page is dismissed', () => {
  beforeEach(async () => {
    jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: WebBrowserResultType.DISMISS });
    await pressButton('Pay £1.20');
  });

  test('cancels the order', async () => {
    await advanceTime(1000);

    expect(await screen.findByText('Payment cancelled')).toBeOnTheScreen();
  });

  test('charges the order if the return link follows', async () => {
    jest.mocked(getLinkingURL).mockReturnValue('vanloom://payment-return?result=submitted');

    await advanceTime(1000);

    expect(await screen.findByText('Order confirmed')).toBeOnTheScreen();
  });
});

test('opens one card page after a double tap', async () => {
  const button = screen.getByRole('button', { name: 'Pay £1.20' });

  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByText('Order confirmed');

  expect(openAuthSessionAsync).toHaveBeenCalledTimes(1);
});

test('creates no order when another device has paid since the quote', async () => {
  jest.mocked(assertProjectCurrent).mockRejectedValueOnce(new ProjectSyncError('ordersChanged'));

  await pressButton('Pay £1.20');
  await screen.findByText(/has just been paid/);

  expect(service.createOrder).not.toHaveBeenCalled();
});

test('opens the order that another device has placed since the quote', async () => {
  service.fetchQuote.mockResolvedValue(buildQuote({ pendingOrderId: 'order-1' }));
  service.fetchOrder.mockResolvedValue(buildPendingOrder());

  await pressButton('Pay £1.20');
  await screen.findByText('Not paid yet');

  expect(service.createOrder).not.toHaveBeenCalled();
});

test('does not cache an order whose charge ends after an account switch', async () => {
  service.chargeOrder.mockReturnValue(
    new Promise((resolve) => setTimeout(resolve, 1000, buildOrder())),
  );
  await pressButton('Pay £1.20');

  act(() => seedSession(OTHER_USER));
  await advanceTime(1000);

  expect(queryClient.getQueryData(queryKeys.order('order-1'))).toBeUndefined();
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
