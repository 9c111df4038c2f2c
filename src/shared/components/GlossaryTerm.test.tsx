import { render, screen } from '@testing-library/react-native';

import { pressButton } from '@/testing/interactions';

import { GlossaryTerm } from './GlossaryTerm';

it('shows the explanation only after a press', async () => {
  render(<GlossaryTerm term="busbar" />);
  expect(screen.queryByText(/^A busbar is/)).toBeNull();

  await pressButton('What is a busbar?');

  expect(screen.getByText(/^A busbar is/)).toBeOnTheScreen();
});
