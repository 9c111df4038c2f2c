import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/platform/ServicesContext';
import { showToast } from '@/shared/utils/toast';
import { recordStore, saveProjects } from '@/stores/projectStore';

/** Reports unreadable records, and the first of each series of failed saves. */
export function useStorageErrorReports(): void {
  const { crashReporter } = useServices();
  const unreadableCount = useStore(recordStore, (state) => state.unreadableCount);

  useEffect(() => {
    if (unreadableCount > 0) {
      crashReporter.reportError(new Error(`Failed to read ${unreadableCount} project records`));
    }
  }, [crashReporter, unreadableCount]);

  useEffect(
    () =>
      recordStore.subscribe(({ saveError }, previousState) => {
        if (saveError && !previousState.saveError) {
          crashReporter.reportError(saveError);
          showToast({
            message: 'This phone couldn’t save your changes',
            action: { label: 'Try again', onPress: saveProjects },
          });
        }
      }),
    [crashReporter],
  );
}
