import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatPence } from '@/engine/format';
import type { CartLine } from '@/engine/pricing/cart.types';
import { layout, spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Badge } from '@/shared/components/Badge';
import { StockBadge } from '@/shared/components/StockBadge';

import { formatBulkTier } from '../utils/cartText';

export function LineBadges({ line }: { line: CartLine }): ReactElement {
  const { item, qty, plannedQty, orderedQty, bulkTier, discountPence } = line;

  return (
    <View style={styles.badges}>
      {bulkTier && (
        <>
          <Badge label={formatBulkTier(bulkTier)} tone="success" />
          <AppText variant="small" color="success">
            Saves {formatPence(discountPence)}
          </AppText>
        </>
      )}
      <StockBadge stock={item.stock} qty={qty} />
      {orderedQty > 0 && <Badge label={`${orderedQty} already ordered`} tone="info" />}
      {qty + orderedQty < plannedQty && (
        <Badge label={`Your plan needs ${plannedQty}`} tone="warning" />
      )}
      {plannedQty === 0 && <Badge label="Added by you" tone="info" />}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { ...layout.wrap, alignItems: 'center', rowGap: spacing.xs },
});
