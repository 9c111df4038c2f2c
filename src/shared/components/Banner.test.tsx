import { AccessibilityInfo } from 'react-native';

import { advanceTime } from '@/testing/interactions';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { Banner } from './Banner';

test('announces an error', async () => {
  renderWithProviders(<Banner tone="error" title="Card declined." message="Try another card." />);
  await advanceTime(0);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Card declined. Try another card.',
  );
});

test('does not announce a note', async () => {
  renderWithProviders(<Banner tone="info" message="Cable comes in a wiring kit." />);
  await advanceTime(0);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith(
    'Cable comes in a wiring kit.',
  );
});
