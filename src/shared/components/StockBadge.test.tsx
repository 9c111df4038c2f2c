import { render, screen } from '@testing-library/react-native';

import { StockBadge } from './StockBadge';

describe('StockBadge', () => {
  it.each([
    [0, 1, 'Out of stock'],
    [2, 1, 'Only 2 left'],
    [20, 21, 'Only 20 left'],
  ])('describes a stock of %d for a quantity of %d as "%s"', (stock, qty, expectedText) => {
    render(<StockBadge stock={stock} qty={qty} />);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('renders nothing when stock is ample', () => {
    render(<StockBadge stock={20} qty={20} />);

    expect(screen.toJSON()).toBeNull();
  });
});
