import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { OrderResponse } from '@/lib/generated/api';
import { colors, layout } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { IconTile } from '@/shared/components/IconTile';
import { useChangeAnnouncement } from '@/shared/hooks/useChangeAnnouncement';
import { getStatusDisplay, isAwaitingCharge, isPaidFor } from '@/shared/utils/orderStatus';

import { OrderTimeline } from './OrderTimeline';
import { TrackingReference } from './TrackingReference';

export function OrderStatusCard({ order }: { order: OrderResponse }): ReactElement {
  const { headline, badge, tone, icon, explanation } = getStatusDisplay(order);
  useChangeAnnouncement(headline);

  return (
    <Card variant={isPaidFor(order) ? 'highlighted' : 'default'}>
      <View style={layout.row}>
        <IconTile icon={icon} tone={isPaidFor(order) ? 'solid' : tone} />
        <View style={layout.fill}>
          <AppText role="heading" variant="figure">
            {headline}
          </AppText>
          <View style={layout.row}>
            <View style={layout.fill}>
              <AppText variant="caption" color="muted" numberOfLines={1}>
                {order.projectName}
              </AppText>
            </View>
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
