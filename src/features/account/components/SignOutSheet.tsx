import type { ReactElement } from 'react';

import { formatCount } from '@/engine/format';
import { useServices } from '@/platform/ServicesContext';
import { ConfirmationSheet } from '@/shared/components/ConfirmationSheet';
import { useRecordSelector } from '@/stores/projectStore';
import { hasUnsyncedChanges } from '@/stores/records/projectRecord';
import { signOut } from '@/stores/sessionActions';

interface SignOutSheetProps {
  visible: boolean;
  onClose: () => void;
}

export function SignOutSheet({ visible, onClose }: SignOutSheetProps): ReactElement {
  const services = useServices();
  const unsyncedCount = useRecordSelector(
    (records) => records.filter((record) => record.ownerId && hasUnsyncedChanges(record)).length,
  );

  function handleConfirm(): void {
    onClose();
    void signOut(services);
  }

  return (
    <ConfirmationSheet
      visible={visible}
      title="Sign out?"
      message={
        unsyncedCount > 0
          ? `Changes to ${formatCount(unsyncedCount, 'build')} haven’t synced yet. They’ll stay on this phone, hidden, and sync when you next sign in here.`
          : 'Your builds are safe in your account. They’ll leave this phone until you sign in again.'
      }
      confirmLabel="Sign out"
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
