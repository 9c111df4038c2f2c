import { useEffect } from 'react';

import { recordStore } from '@/stores/projectStore';

/** Calls `listener` after each change to the records, without rendering. */
export function useRecordListener(listener: () => void): void {
  useEffect(
    () =>
      recordStore.subscribe((state, previousState) => {
        if (state.records !== previousState.records) {
          listener();
        }
      }),
    [listener],
  );
}
