import { useRef } from 'react';
import { Platform } from 'react-native';

interface SheetActionHandlers {
  closeAndRun: (action: () => void) => void;
  /** Pass as the sheet's `onDismiss`. */
  runDeferredAction: () => void;
}

/** Closes a sheet before an action runs. The sheet must stay mounted while it closes. */
export function useSheetAction(closeSheet: () => void): SheetActionHandlers {
  const deferredAction = useRef<(() => void) | null>(null);

  return {
    closeAndRun: (action) => {
      closeSheet();
      // iOS cannot present a view controller while another is being dismissed.
      if (Platform.OS === 'ios') deferredAction.current = action;
      else action();
    },
    runDeferredAction: () => {
      deferredAction.current?.();
      deferredAction.current = null;
    },
  };
}
