import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '@/testing/interactions';
import { renderProjectScreen } from '@/testing/renderProjectScreen';

describe('AddPartScreen', () => {
  it('adds a part found by search', async () => {
    const { getProject } = await renderProjectScreen('AddPart');

    await fillField('Search parts', 'hd switch');
    await pressButton(/^Add HD-Series/);

    expect(getProject().cartOverrides).toEqual([{ sku: '3000', qty: 1, added: true }]);
  });

  it('shows an empty state when nothing matches', async () => {
    await renderProjectScreen('AddPart');

    await fillField('Search parts', 'wind turbine');

    expect(screen.getByText('No parts match')).toBeOnTheScreen();
  });
});
