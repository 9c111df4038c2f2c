import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useThrottledCallback } from 'use-debounce';
import { useStore } from 'zustand';

import { recordStore, saveProjects } from '@/stores/projectStore';

import { useRecordListener } from './useRecordListener';

const SAVE_INTERVAL_MS = 200;
const SAVE_RETRY_DELAY_MS = 5000;

/**
 * Saves an edit at once, and throttles the rest of a burst.
 * Also saves when the app leaves the foreground, and after a failure.
 */
export function useAutosave(): void {
  const saveError = useStore(recordStore, (state) => state.saveError);

  useRecordListener(useThrottledCallback(saveProjects, SAVE_INTERVAL_MS));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', saveProjects);
    return () => {
      subscription.remove();
      // An error boundary can unmount the app while a throttled save is waiting.
      saveProjects();
    };
  }, []);

  useEffect(() => {
    if (!saveError) {
      return undefined;
    }
    const timer = setTimeout(saveProjects, SAVE_RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [saveError]);
}
