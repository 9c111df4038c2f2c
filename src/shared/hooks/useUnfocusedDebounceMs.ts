import { useIsFocused } from '@react-navigation/native';

/** Longer than the pause between a user's consecutive edits. */
const UNFOCUSED_DEBOUNCE_MS = 1000;

/** The debounce for a screen's store subscription, so that an edit renders the focused screen first. */
export function useUnfocusedDebounceMs(): number {
  return useIsFocused() ? 0 : UNFOCUSED_DEBOUNCE_MS;
}
