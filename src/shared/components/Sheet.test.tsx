import { Keyboard } from 'react-native';

import { advanceTime } from '@/testing/interactions';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { Sheet } from './Sheet';

it.each([
  [true, 1],
  [false, 0],
])('with visible=%s dismisses the keyboard %i times', async (visible, expectedCallCount) => {
  const dismissSpy = jest.spyOn(Keyboard, 'dismiss').mockClear();

  renderWithProviders(
    <Sheet visible={visible} title="Title" onClose={jest.fn()}>
      {null}
    </Sheet>,
  );
  await advanceTime(0);

  expect(dismissSpy).toHaveBeenCalledTimes(expectedCallCount);
});
