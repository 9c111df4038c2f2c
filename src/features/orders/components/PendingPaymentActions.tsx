import type { ReactElement } from 'react';

import type { OrderResponse } from '@/lib/generated/api';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { usePaymentMutation } from '@/shared/hooks/usePaymentMutation';
import { cancelPayment, collectPayment } from '@/shared/services/payment.service';

export function PendingPaymentActions({ order }: { order: OrderResponse }): ReactElement {
  const isOnline = useIsOnline();
  const payment = usePaymentMutation(() => collectPayment(order));
  const cancellation = usePaymentMutation(() => cancelPayment(order));

  return (
    <>
      {(payment.isError || cancellation.isError) && (
        <Banner tone="error" message="That didn’t work. Check your connection and try again." />
      )}
      <Button
        label="Continue payment"
        icon="lock-closed"
        loading={payment.isPending}
        disabled={!isOnline || cancellation.isPending}
        onPress={payment.mutate}
      />
      <Button
        label="Cancel order"
        variant="secondary"
        loading={cancellation.isPending}
        disabled={!isOnline || payment.isPending}
        onPress={cancellation.mutate}
      />
    </>
  );
}
