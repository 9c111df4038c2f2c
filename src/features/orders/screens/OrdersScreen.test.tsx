import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';

import { fetchOrder, fetchOrderPage } from '@/shared/services/order.service';
import { seedSession } from '@/stores/testing/seedStores';
import { buildOrder } from '@/testing/buildOrder';
import { pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

jest.mock('@/shared/services/order.service');

function renderOrders() {
  return renderApp('Tabs', { screen: 'Orders' });
}

test('asks a guest to sign in', async () => {
  await renderOrders();

  expect(screen.getByText('Sign in to see your orders')).toBeOnTheScreen();
});

describe('signed in', () => {
  beforeEach(() => {
    seedSession();
    jest.mocked(fetchOrderPage).mockResolvedValue({ items: [buildOrder()], nextCursor: null });
  });

  test('shows the empty state', async () => {
    jest.mocked(fetchOrderPage).mockResolvedValue({ items: [], nextCursor: null });

    await renderOrders();

    expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
  });

  test('shows the offline state', async () => {
    onlineManager.setOnline(false);

    await renderOrders();

    expect(screen.getByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen();
  });

  test('loads the list on retry after an error', async () => {
    jest.mocked(fetchOrderPage).mockRejectedValueOnce(new Error('Request failed'));
    await renderOrders();

    await pressButton('Try again');

    expect(await screen.findByText(/VL-10482/)).toBeOnTheScreen();
  });

  test('loads the next page at the end of the list', async () => {
    const firstPage = { items: [buildOrder({ id: 'order-2', number: 'VL-10483' })], nextCursor: 7 };
    jest.mocked(fetchOrderPage).mockResolvedValueOnce(firstPage);
    await renderOrders();

    fireEvent(await screen.findByText(/VL-10483/), 'endReached');
    await screen.findByText(/VL-10482/);

    expect(fetchOrderPage).toHaveBeenLastCalledWith({ cursor: 7, limit: 30 });
  });

  test('opens an order', async () => {
    jest.mocked(fetchOrder).mockResolvedValue(buildOrder());
    await renderOrders();

    await pressButton(/VL-10482/);

    expect(await screen.findByRole('heading', { name: 'Order VL-10482' })).toBeOnTheScreen();
  });
});
