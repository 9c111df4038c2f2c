import type { ReactElement } from 'react';

import { AddressCard } from '@/shared/components/AddressCard';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { OrderSummaryCard } from '@/shared/components/OrderSummaryCard';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { getStatusDisplay } from '@/shared/utils/orderStatus';

import { useOrder } from '../hooks/useOrder';
import { OrderActions } from './OrderActions';
import { OrderQueryStatus } from './OrderQueryStatus';
import { OrderStatusCard } from './OrderStatusCard';
import { StaleDataBanner } from './StaleDataBanner';

export function OrderDetails({ orderId }: { orderId: string }): ReactElement {
  const { data: order, error, refetch } = useOrder(orderId);

  if (!order) {
    return (
      <Screen header={<ScreenHeader title="Order" />}>
        <OrderQueryStatus subject="this order" error={error} onRetry={refetch} />
      </Screen>
    );
  }
  return (
    <Screen header={<ScreenHeader title={`Order ${order.number}`} />}>
      <StaleDataBanner error={error} onRetry={refetch} />
      <OrderStatusCard order={order} />
      <OrderActions order={order} />
      <OrderSummaryCard summary={order} totalLabel={getStatusDisplay(order).totalLabel} />
      {order.address && <AddressCard address={order.address} />}
      {order.paidAt !== null && (
        <Card variant="list">
          <ListRow
            icon="mail-outline"
            title="Need a hand?"
            subtitle="Reply to your order email. It reaches us with your order number attached."
          />
        </Card>
      )}
    </Screen>
  );
}
