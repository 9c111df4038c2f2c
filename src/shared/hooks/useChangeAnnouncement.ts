import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Coalesces a burst of changes, and lets the screen reader finish describing the pressed control. */
const DEBOUNCE_MS = 600;

/**
 * Announces `message` when it changes on the focused screen. Use it instead of `aria-live`, which
 * iOS ignores everywhere and Android ignores on `Text`.
 */
export function useChangeAnnouncement(message: string): void {
  const navigation = useContext(NavigationContext);
  const previousMessage = useRef(message);

  useEffect(() => {
    if (message === previousMessage.current) return;
    previousMessage.current = message;
    const timer = setTimeout(() => {
      if (navigation?.isFocused()) AccessibilityInfo.announceForAccessibility(message);
    }, DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [message, navigation]);
}
