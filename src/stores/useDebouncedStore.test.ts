import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand';

import { useDebouncedStore } from './useDebouncedStore';

function renderAndIncrement(debounceMs) {
  const store = createStore(() => ({ count: 0 }));
  const view = renderHook((delayMs) => useDebouncedStore(store, ({ count }) => count, delayMs), {
    initialProps: debounceMs,
  });
  act(() => store.setState({ count: 1 }));
  return view;
}

it('renders a change at once when debounceMs is 0', () => {
  expect(renderAndIncrement(0).result.current).toBe(1);
});

it('renders a change only after debounceMs', () => {
  const { result } = renderAndIncrement(100);
  expect(result.current).toBe(0);

  act(() => jest.advanceTimersByTime(100));

  expect(result.current).toBe(1);
});

it('renders a pending change when debounceMs becomes 0', () => {
  const { result, rerender } = renderAndIncrement(100);

  rerender(0);

  expect(result.current).toBe(1);
});
