import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast: Toast | null;
  /** The height of the focused screen's footer; null when it has none. */
  bottomOffset: number | null;
}

export const useToastStore = create<ToastState>(() => ({ toast: null, bottomOffset: null }));

/** Replaces the current toast. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

export function setToastOffset(bottomOffset: number | null): void {
  useToastStore.setState({ bottomOffset });
}
