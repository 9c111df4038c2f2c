import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { buildAppliance, buildKettle } from '@/engine/testing/buildProject';
import { buildProjectCart } from '@/engine/testing/planHelpers';
import { FUSE_SKU } from '@/testing/buildOrder';
import { createPaidOverrides, createSingleLineOverrides } from '@/testing/cartProjects';
import { pressButton } from '@/testing/interactions';
import { renderProjectScreen } from '@/testing/renderProjectScreen';

const ISOLATOR_SKU = 'VBS127010010';
const RCD_SKU = 'VL-CONSUMER-UNIT-2';

function renderSingleLine(sku: string, qty: number) {
  return renderProjectScreen('ShoppingList', createSingleLineOverrides(sku, qty));
}

describe('ShoppingListScreen', () => {
  it('shows the next discount step', async () => {
    await renderSingleLine(FUSE_SKU, 7);

    expect(screen.getByText('Add 3 for 10% off')).toBeOnTheScreen();
  });

  it('applies the bulk discount when the quantity reaches its tier', async () => {
    await renderSingleLine(FUSE_SKU, 9);

    await pressButton(/^Increase quantity/);

    expect(screen.getByText('10% off for 10+')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total £3.60')).toBeOnTheScreen();
  });

  it('shows the amount of a bulk discount', async () => {
    await renderSingleLine(FUSE_SKU, 20);

    expect(screen.getByText('Saves £0.80')).toBeOnTheScreen();
  });

  it('disables the increase button at the quantity limit', async () => {
    await renderSingleLine(FUSE_SKU, 999);

    expect(screen.getByLabelText(/^Increase quantity/)).toBeDisabled();
  });

  it.each([FUSE_SKU, ISOLATOR_SKU, RCD_SKU])(
    'says what %s protects on its removal',
    async (sku) => {
      await renderSingleLine(sku, 1);

      await pressButton(/^Remove (?!all)/);

      expect(screen.getByText(/^Removed .+\. It protects .+\.$/)).toBeOnTheScreen();
    },
  );

  it('says what a fuse protects when its quantity falls below the plan', async () => {
    const appliances = [
      buildAppliance({ id: 'a', name: 'Pump', circuitFuseA: 10 }),
      buildAppliance({ id: 'b', name: 'Fan', circuitFuseA: 10 }),
    ];
    const { cartOverrides = [] } = createSingleLineOverrides(FUSE_SKU, 0);
    await renderProjectScreen('ShoppingList', {
      appliances,
      cartOverrides: cartOverrides.filter(({ sku }) => sku !== FUSE_SKU),
    });

    await pressButton('Decrease quantity of ATOF blade fuse 10A');

    expect(
      screen.getByText(/^Your plan needs more of this part\. It protects .*pump/i),
    ).toBeOnTheScreen();
  });

  it('restores a removed line on Undo', async () => {
    await renderSingleLine(ISOLATOR_SKU, 1);

    await pressButton(/^Remove Battery Switch/);
    await pressButton('Undo');

    expect(screen.getByLabelText('Total £31.00')).toBeOnTheScreen();
  });

  it('shows the empty state after removing all lines', async () => {
    await renderProjectScreen('ShoppingList');

    await pressButton('Remove all');

    expect(screen.getByText('Your list is empty')).toBeOnTheScreen();
  });

  it('puts back one removed part in its planned quantity', async () => {
    const { getProject } = await renderSingleLine(FUSE_SKU, 0);

    await pressButton(/^Put back Orion/);

    expect(buildProjectCart(getProject()).lines).toMatchObject([
      { qty: 1, item: { category: 'dcdcCharger' } },
    ]);
  });

  it('restores the recommendation', async () => {
    const { getProject } = await renderSingleLine(FUSE_SKU, 3);

    await pressButton('Restore');

    expect(getProject().cartOverrides).toEqual([]);
  });

  it('offers no checkout when every part is paid for', async () => {
    await renderProjectScreen('ShoppingList', createPaidOverrides());

    expect(screen.getByText('Already ordered')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Checkout')).toBeNull();
  });

  it('charges only for units beyond those paid for', async () => {
    await renderProjectScreen('ShoppingList', {
      ...createPaidOverrides(),
      cartOverrides: [{ sku: ISOLATOR_SKU, qty: 2, added: false }],
    });

    expect(screen.getByText('1 already ordered')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total £31.00')).toBeOnTheScreen();
  });

  it('warns of errors in the plan', async () => {
    await renderProjectScreen('ShoppingList', { appliances: [buildKettle({ watts: 5000 })] });

    expect(screen.getByText(/to fix before you/)).toBeOnTheScreen();
  });

  it('shares the lines as text while offline', async () => {
    onlineManager.setOnline(false);
    const { services } = await renderSingleLine(FUSE_SKU, 10);

    await pressButton('Share shopping list');

    expect(services.sharing.shareText.mock.calls[0][0].message.split('\n\n')).toEqual([
      'Highlands tourer: Vanloom shopping list',
      '10 × ATOF blade fuse 10A [0287010]: £3.60 (£0.40 each, 10% off for 10+)',
      'Total: £3.60, including £0.60 VAT',
    ]);
  });

  it('opens Checkout while online', async () => {
    const { navigation } = await renderSingleLine(FUSE_SKU, 1);

    await pressButton('Checkout');

    expect(navigation.getRootState().routes.map(({ name }) => name)).toContain('Checkout');
  });

  it('refuses Checkout while offline', async () => {
    onlineManager.setOnline(false);
    const { navigation } = await renderSingleLine(FUSE_SKU, 1);

    await pressButton('Checkout');

    expect(screen.getByText("You're offline – ordering needs a connection")).toBeOnTheScreen();
    expect(navigation.getCurrentRoute()?.name).toBe('ShoppingList');
  });
});
