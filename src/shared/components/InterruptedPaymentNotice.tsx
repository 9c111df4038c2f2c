import { useNavigation } from '@react-navigation/native';
import { useIsMutating, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { formatPence } from '@/engine/format';
import { mutationKeys, queryKeys } from '@/lib/queryKeys';
import { useSessionStore } from '@/stores/sessionStore';

import { resolveInterruptedOrder } from '../services/payment.service';
import { getPollIntervalMs, getStatusDisplay } from '../utils/orderStatus';
import { Banner } from './Banner';

/** Completes a payment that a restart or a lost connection interrupted, and shows its status. */
export function InterruptedPaymentNotice(): ReactElement | null {
  const userId = useSessionStore((state) => state.user?.id);
  const isPaying = useIsMutating({ mutationKey: mutationKeys.payment }) > 0;

  return userId && !isPaying ? <InterruptedOrderBanner key={userId} userId={userId} /> : null;
}

function InterruptedOrderBanner({ userId }: { userId: string }): ReactElement | null {
  const navigation = useNavigation();
  const { data: order } = useQuery({
    queryKey: queryKeys.interruptedOrder(userId),
    queryFn: () => resolveInterruptedOrder(userId),
    refetchInterval: ({ state }) => getPollIntervalMs(state.data),
  });
  if (!order) return null;

  const { headline, tone, icon } = getStatusDisplay(order);
  return (
    <Banner
      tone={tone}
      icon={icon}
      title={headline}
      message={`See order ${order.number} for ${formatPence(order.totalPence)}`}
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
    />
  );
}
