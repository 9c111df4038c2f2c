import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useServices } from '@/platform/ServicesContext';
import { AppText } from '@/shared/components/AppText';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { Sheet } from '@/shared/components/Sheet';
import { useIsShortWindow } from '@/shared/hooks/useIsShortWindow';
import { showToast } from '@/shared/utils/toast';
import { eraseLocalAccount } from '@/stores/sessionActions';
import { useSessionStore } from '@/stores/sessionStore';

import { requestAccountDeletion } from '../services/account.service';

interface DeletionSheetProps {
  visible: boolean;
  onClose: () => void;
}

export function DeletionSheet({ visible, onClose }: DeletionSheetProps): ReactElement {
  const services = useServices();
  const isSignedIn = useSessionStore((state) => state.user !== null);
  const isShortWindow = useIsShortWindow();
  const deletion = useMutation({
    mutationFn: () => requestAccountDeletion(),
    onSuccess: async () => {
      onClose();
      await eraseLocalAccount(services);
      showToast({ message: 'Your account is closed and we’re erasing your data' });
    },
  });

  function handleClose(): void {
    deletion.reset();
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      title="Delete your data?"
      onClose={handleClose}
      footer={
        <>
          {deletion.isError && (
            <Banner
              tone="error"
              message={
                isSignedIn
                  ? 'We couldn’t confirm your request. Check your connection and try again.'
                  : 'You’ve been signed out. Sign in again to check your account.'
              }
            />
          )}
          <Button
            label="Delete my data"
            variant="destructive"
            loading={deletion.isPending}
            onPress={deletion.mutate}
          />
          {/* On a short screen this would cover what is kept. The sheet has its own close button. */}
          {!isShortWindow && (
            <Button
              label="Cancel"
              variant="secondary"
              disabled={deletion.isPending}
              onPress={handleClose}
            />
          )}
        </>
      }
    >
      <AppText color="secondary">
        This closes your account and signs you out on every device. It can’t be undone.
      </AppText>
      <ListCard>
        <ListRow
          icon="trash-outline"
          iconTone="error"
          title="Erased now"
          subtitle="Your account, builds and schematics. Export any PDFs you need first."
        />
        <ListRow
          icon="cube-outline"
          iconTone="warning"
          title="Erased once your orders close"
          subtitle="The email and address on an open order, which we need to deliver it."
        />
        <ListRow
          icon="receipt-outline"
          iconTone="neutral"
          title="Kept"
          subtitle="What was ordered and paid, without your details. Tax law requires these records."
        />
      </ListCard>
    </Sheet>
  );
}
