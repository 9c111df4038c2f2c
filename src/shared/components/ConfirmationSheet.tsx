import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmationSheetProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  errorMessage?: string;
  onConfirm: () => void;
  onCancel: () => void;
  onDismiss?: () => void;
}

export function ConfirmationSheet({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive = false,
  loading,
  errorMessage,
  onConfirm,
  onCancel,
  onDismiss,
}: ConfirmationSheetProps): ReactElement {
  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={onCancel}
      onDismiss={onDismiss}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={destructive ? 'destructive' : 'primary'}
            loading={loading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
        </>
      }
    >
      <AppText color="secondary">{message}</AppText>
      {errorMessage ? <Banner tone="error" message={errorMessage} /> : null}
    </Sheet>
  );
}
