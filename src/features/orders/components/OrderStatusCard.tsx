import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { OrderResponse } from '@/lib/generated/api';
import { colors, layout } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { IconTile } from '@/shared/components/IconTile';

import { getStatusDisplay, isAwaitingCharge, isPaidFor } from '../utils/orderStatus';
import { OrderTimeline } from './OrderTimeline';
import { TrackingReference } from './TrackingReference';

export function OrderStatusCard({ order }: { order: OrderResponse }): ReactElement {
  const { headline, badge, tone, icon, explanation } = getStatusDisplay(order);

  return (
    <Card variant={isPaidFor(order) ? 'highlighted' : 'default'}>
      <View style={layout.row}>
        <IconTile icon={icon} tone={isPaidFor(order) ? 'solid' : tone} />
        <View style={layout.fill}>
          <AppText role="heading" aria-live="polite" variant="figure">
            {headline}
          </AppText>
          <View style={layout.row}>
            <AppText variant="caption" color="muted" numberOfLines={2} style={layout.fill}>
              {order.projectName}
            </AppText>
            {isAwaitingCharge(order) ? (
              <ActivityIndicator aria-label="Waiting for the bank" color={colors.text} />
            ) : (
              <Badge label={badge} tone={tone} />
            )}
          </View>
        </View>
      </View>
      {explanation ? <AppText color="secondary">{explanation}</AppText> : null}
      <OrderTimeline order={order} />
      {order.trackingRef ? <TrackingReference trackingRef={order.trackingRef} /> : null}
    </Card>
  );
}
