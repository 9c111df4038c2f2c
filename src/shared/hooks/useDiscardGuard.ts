import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useSheetAction } from './useSheetAction';

export interface DiscardGuard {
  isConfirming: boolean;
  discardChanges: () => void;
  keepEditing: () => void;
  /** Completes a discard that waits for the sheet to close. */
  runDeferredAction?: () => void;
  /** Call after a save and before navigating, so that the guard does not ask. */
  allowLeaving: () => void;
}

/** Suspends any navigation that removes the screen while `isDirty`, until the user confirms it. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  const isLeavingAllowed = useRef(false);
  const { closeAndRun, runDeferredAction } = useSheetAction(() => setPendingAction(null));

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else setPendingAction(data.action);
  });

  return {
    isConfirming: pendingAction !== null,
    discardChanges: () => {
      if (pendingAction) closeAndRun(() => navigation.dispatch(pendingAction));
    },
    keepEditing: () => setPendingAction(null),
    runDeferredAction,
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
}
