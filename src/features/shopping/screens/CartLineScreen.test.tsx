import { screen } from '@testing-library/react-native';

import { buildProjectCart } from '@/engine/testing/planHelpers';
import { FUSE_SKU } from '@/testing/buildOrder';
import { createSingleLineOverrides } from '@/testing/cartProjects';
import { fillField, pressButton } from '@/testing/interactions';
import { renderProjectScreen } from '@/testing/renderProjectScreen';

function renderFuseLine(qty = 4) {
  return renderProjectScreen('CartLine', createSingleLineOverrides(FUSE_SKU, qty), {
    sku: FUSE_SKU,
  });
}

describe('CartLineScreen', () => {
  it('saves a typed quantity at the previewed price', async () => {
    const { getProject } = await renderFuseLine();

    await fillField('Quantity', '50');
    await pressButton('Save · £18.00');

    expect(buildProjectCart(getProject()).lines).toMatchObject([{ qty: 50, totalPence: 1800 }]);
  });

  it('names the limit for a quantity above it', async () => {
    await renderFuseLine();

    await fillField('Quantity', '1000');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a quantity between 1 and 999');
  });

  it('removes every unit of the line', async () => {
    const { getProject } = await renderFuseLine();

    await pressButton('Remove from list');

    expect(buildProjectCart(getProject()).lines).toEqual([]);
  });

  it('reports a SKU that is not in the cart', async () => {
    await renderFuseLine(0);

    expect(screen.getByText('This part is no longer on your list')).toBeOnTheScreen();
  });
});
