import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

/**
 * Selects from `store`, and renders `debounceMs` after its last change, or at once for 0.
 * Debouncing the selected value instead would still render on every change.
 */
export function useDebouncedStore<State, Value>(
  store: StoreApi<State>,
  select: (state: State) => Value,
  debounceMs: number,
): Value {
  const subscribe = useCallback(
    (listener: () => void) => {
      if (debounceMs === 0) {
        return store.subscribe(listener);
      }
      let timer: ReturnType<typeof setTimeout> | undefined;
      const unsubscribe = store.subscribe(() => {
        clearTimeout(timer);
        timer = setTimeout(listener, debounceMs);
      });
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [store, debounceMs],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
