import { useEffect } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { recordStore } from '@/stores/projectStore';

const DEBOUNCE_MS = 200;
const MAX_WAIT_MS = 600;

/** Calls `listener` after each burst of record changes, without rendering. */
export function useDebouncedRecordListener(listener: () => void): void {
  const debouncedListener = useDebouncedCallback(listener, DEBOUNCE_MS, { maxWait: MAX_WAIT_MS });

  useEffect(
    () =>
      recordStore.subscribe((state, previousState) => {
        if (state.records !== previousState.records) {
          debouncedListener();
        }
      }),
    [debouncedListener],
  );
}
