import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { OrderResponse } from '@/lib/generated/api';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { cancelPayment, collectPayment } from '@/shared/services/payment.service';
import { applyPaymentOutcome } from '@/shared/utils/paymentOutcome';

export function PendingPaymentActions({ order }: { order: OrderResponse }): ReactElement {
  const isOnline = useIsOnline();
  const payment = useMutation({
    mutationFn: () => collectPayment(order),
    onSuccess: applyPaymentOutcome,
  });
  const cancellation = useMutation({
    mutationFn: () => cancelPayment(order),
    onSuccess: applyPaymentOutcome,
  });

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
