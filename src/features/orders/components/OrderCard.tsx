import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount, formatPence } from '@/engine/format';
import type { OrderResponse } from '@/lib/generated/api';
import { layout, spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Badge } from '@/shared/components/Badge';
import { IconTile } from '@/shared/components/IconTile';
import { ListCard } from '@/shared/components/ListCard';
import { PressableScale } from '@/shared/components/PressableScale';
import { ProductImage } from '@/shared/components/ProductImage';
import { useCatalogue } from '@/shared/hooks/useCatalogue';
import { formatDate } from '@/shared/utils/formatDate';
import { getStatusDisplay } from '@/shared/utils/orderStatus';
import { KIT_NAMES } from '@/shared/utils/orderText';

const MAX_THUMBNAIL_COUNT = 3;
const THUMBNAIL_SIZE = 32;

function describeContents({ lines, kitOption }: OrderResponse): string {
  if (lines.length === 0) return KIT_NAMES[kitOption];
  return formatCount(lines.length, 'item') + (kitOption === 'none' ? '' : ' and a kit');
}

export function OrderCard({ order }: { order: OrderResponse }): ReactElement {
  const navigation = useNavigation();
  const catalogue = useCatalogue();
  const { badge, tone, icon } = getStatusDisplay(order);

  return (
    <PressableScale
      role="button"
      pressedScale={0.98}
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
    >
      <ListCard>
        <View style={styles.heading}>
          <IconTile icon={icon} tone={tone} />
          <View style={layout.fill}>
            <View style={styles.title}>
              <View style={layout.fill}>
                <AppText variant="bodyStrong" numberOfLines={2}>
                  {order.projectName}
                </AppText>
              </View>
              <Badge label={badge} tone={tone} />
            </View>
            <AppText variant="caption" color="muted">
              {order.number} · {formatDate(order.createdAt)}
            </AppText>
          </View>
        </View>
        <View style={styles.contents}>
          <View style={styles.thumbnails}>
            {order.lines.slice(0, MAX_THUMBNAIL_COUNT).map(({ sku }) => (
              <ProductImage key={sku} item={catalogue.itemsBySku.get(sku)} size={THUMBNAIL_SIZE} />
            ))}
            {order.kitOption !== 'none' && (
              <ProductImage item={undefined} category="cable" size={THUMBNAIL_SIZE} />
            )}
          </View>
          <View style={layout.fill}>
            <AppText variant="title" align="right">
              {formatPence(order.totalPence)}
            </AppText>
            <AppText variant="caption" color="muted" align="right">
              {describeContents(order)}
            </AppText>
          </View>
        </View>
      </ListCard>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  heading: { ...layout.row, paddingVertical: spacing.md },
  title: { ...layout.row, gap: spacing.sm },
  contents: { ...layout.row, gap: spacing.xs, paddingVertical: spacing.md },
  thumbnails: { flexDirection: 'row', gap: spacing.xs },
});
