import type { ReactElement } from 'react';

import type { DiscardGuard } from '../hooks/useDiscardGuard';
import { ConfirmationSheet } from './ConfirmationSheet';

export function DiscardChangesSheet({
  guard,
}: {
  guard: Omit<DiscardGuard, 'allowLeaving'>;
}): ReactElement {
  return (
    <ConfirmationSheet
      visible={guard.isConfirming}
      title="Discard your changes?"
      message="What you’ve entered here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      destructive
      onConfirm={guard.discardChanges}
      onCancel={guard.keepEditing}
      onDismiss={guard.runDeferredAction}
    />
  );
}
