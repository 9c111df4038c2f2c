import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { buildProject } from '@/engine/testing/buildProject';
import { ApiError } from '@/lib/apiError';
import { fetchOrderPage, fetchQuote } from '@/shared/services/order.service';
import { updateProject } from '@/stores/projectStore';
import { syncProject } from '@/stores/projectSync';
import { OTHER_USER, seedProjects, seedSession } from '@/stores/testing/seedStores';
import { buildOrder, buildQuote } from '@/testing/buildOrder';
import { fillField, pressButton, pressControl } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

import { renderCheckout, renderReviewStep, submitAddress } from '../testing/checkoutSteps';

jest.mock('@/shared/services/order.service');
jest.mock('@/stores/projectSync');

beforeEach(() => {
  jest.mocked(syncProject).mockResolvedValue();
  jest.mocked(fetchQuote).mockReset().mockResolvedValue(buildQuote());
  jest.mocked(fetchOrderPage).mockResolvedValue({ items: [], nextCursor: null });
});

describe('before the first step', () => {
  test('sends a guest to sign in', async () => {
    seedProjects(buildProject());
    const { navigation } = await renderApp('Checkout', { projectId: 'project-1' });

    await pressButton('Sign in');

    expect(navigation.getCurrentRoute()?.name).toBe('SignIn');
  });

  test('shows the offline message', async () => {
    onlineManager.setOnline(false);

    await renderCheckout();

    expect(screen.getByText("You're offline – ordering needs a connection")).toBeOnTheScreen();
  });

  test('does not price a project whose upload failed', async () => {
    jest
      .mocked(syncProject)
      .mockRejectedValue(new ApiError(null, { code: 'timeout', message: '' }));

    await renderCheckout();
    await screen.findByText('We couldn’t reach the shop');

    expect(fetchQuote).not.toHaveBeenCalled();
  });

  test.each([
    [{ isOrderingAvailable: false }, 'Ordering is unavailable'],
    [{ pendingOrderId: 'order-1' }, 'You have an unfinished payment'],
  ])('explains a quote with %j', async (overrides, expectedTitle) => {
    jest.mocked(fetchQuote).mockResolvedValue(buildQuote(overrides));

    await renderCheckout();

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });
});

describe('delivery', () => {
  test('rejects a postcode from outside the UK', async () => {
    await renderCheckout();

    await submitAddress('90210');

    expect(screen.getByText(/Enter a full UK postcode/)).toBeOnTheScreen();
  });

  test('starts with the address of the latest order', async () => {
    jest.mocked(fetchOrderPage).mockResolvedValue({ items: [buildOrder()], nextCursor: null });

    await renderCheckout();

    expect(await screen.findByLabelText('Postcode')).toHaveDisplayValue('BS1 4DJ');
  });

  test('keeps the address when going back from the kit step', async () => {
    await renderCheckout();
    await submitAddress();

    await pressButton('Back');

    expect(screen.getByLabelText('Town or city')).toHaveDisplayValue('Bristol');
  });

  test('does not show a typed address to another account', async () => {
    await renderCheckout();
    await fillField('House and street', '12 Harbour Road');

    act(() => seedSession(OTHER_USER));

    expect(await screen.findByLabelText('House and street')).toHaveDisplayValue('');
  });
});

describe('kit', () => {
  test('preselects no paid extra', async () => {
    await renderCheckout();

    await submitAddress();

    expect(screen.getByRole('radio', { name: /No kit/ })).toBeChecked();
  });

  test('prices no parts when kitOnly is set', async () => {
    await renderCheckout({ kitOnly: true, schematicUnlocked: true });
    await screen.findByLabelText('Postcode');

    expect(fetchQuote).toHaveBeenCalledWith(
      expect.objectContaining({ lines: [], kitOption: 'madeToMeasure' }),
    );
  });

  test('requires confirmed lengths for a made-to-measure kit', async () => {
    await renderCheckout();
    await submitAddress();
    await pressControl('radio', /Made-to-measure/);

    await pressButton('Review and pay');

    expect(screen.getByText('Confirm your cable lengths before we cut')).toBeOnTheScreen();
  });

  test('withdraws the confirmation when the cables change', async () => {
    await renderCheckout({ kitOnly: true });
    await submitAddress();
    await pressControl('checkbox', /checked these lengths/);

    jest.mocked(fetchQuote).mockResolvedValue(buildQuote({ cablesFingerprint: 'fingerprint-2' }));
    act(() => updateProject('project-1', (project) => ({ ...project, wheelbase: 'long' })));

    expect(await screen.findByRole('checkbox', { checked: false })).toBeOnTheScreen();
  });
});

describe('review', () => {
  test('names a part whose price differs from the shopping list', async () => {
    const lines = [{ ...buildQuote().lines[0]!, unitPricePence: 999 }];
    jest.mocked(fetchQuote).mockResolvedValue(buildQuote({ lines }));

    await renderReviewStep();

    expect(screen.getByText('ATOF blade fuse 10A is now £9.99')).toBeOnTheScreen();
  });

  test('disables payment while a part is short of stock', async () => {
    const shortage = {
      sku: 'a',
      name: 'Battery',
      requestedQty: 2,
      availableQty: 1,
      isKitMaterial: false,
    };
    jest.mocked(fetchQuote).mockResolvedValue(buildQuote({ shortages: [shortage] }));

    await renderReviewStep();

    expect(screen.getByText('Battery: 1 left, and you asked for 2')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pay £1.20' })).toBeDisabled();
  });

  test('disables payment when the connection is lost', async () => {
    await renderReviewStep();

    act(() => onlineManager.setOnline(false));

    expect(screen.getByRole('button', { name: 'Pay £1.20' })).toBeDisabled();
  });
});
