import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { recordStore, saveProjects } from '@/stores/projectStore';

import { useDebouncedRecordListener } from './useDebouncedRecordListener';

const SAVE_RETRY_DELAY_MS = 5000;

/** Saves after each burst of edits, when the app leaves the foreground, and after a failure. */
export function useAutosave(): void {
  const saveError = useStore(recordStore, (state) => state.saveError);

  useDebouncedRecordListener(saveProjects);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', saveProjects);
    return () => {
      subscription.remove();
      // An error boundary can unmount the app while a debounced save is waiting.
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
