import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { useStore } from 'zustand';

import { recordStore, saveProjects } from '@/stores/projectStore';

import { useRecordListener } from './useRecordListener';

/** Only long enough for the edit to paint before it is serialised. */
const SAVE_DEBOUNCE_MS = 50;
const SAVE_MAX_WAIT_MS = 200;
const SAVE_RETRY_DELAY_MS = 5000;

/** Saves after each edit, when the app leaves the foreground, and after a failure. */
export function useAutosave(): void {
  const saveError = useStore(recordStore, (state) => state.saveError);

  useRecordListener(
    useDebouncedCallback(saveProjects, SAVE_DEBOUNCE_MS, { maxWait: SAVE_MAX_WAIT_MS }),
  );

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
