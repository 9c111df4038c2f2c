import { useIsFocused } from '@react-navigation/native';
import { useDebounce } from 'use-debounce';

/** Longer than the pause between a user's consecutive edits. */
const UNFOCUSED_DEBOUNCE_MS = 1000;

/** Debounces `value` for a screen lower in the stack, so that an edit renders one screen first. */
export function useUnfocusedDebounce<Value>(value: Value): Value {
  const [debouncedValue] = useDebounce(value, UNFOCUSED_DEBOUNCE_MS);
  return useIsFocused() ? value : debouncedValue;
}
