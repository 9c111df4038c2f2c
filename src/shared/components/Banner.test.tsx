import { AccessibilityInfo } from 'react-native';

import { renderWithProviders } from '@/testing/renderWithProviders';

import { Banner } from './Banner';

test('announces an error', async () => {
  await renderWithProviders(
    <Banner tone="error" title="Card declined." message="Try another card." />,
  );

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Card declined. Try another card.',
  );
});

test('does not announce a note', async () => {
  await renderWithProviders(<Banner tone="info" message="Cable comes in a wiring kit." />);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith(
    'Cable comes in a wiring kit.',
  );
});
