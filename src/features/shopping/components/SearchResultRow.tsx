import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CartLine } from '@/engine/pricing/cart.types';
import type { CatalogueItem } from '@/lib/generated/api';
import { layout, sizes, spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { IconButton } from '@/shared/components/IconButton';
import { ProductImage } from '@/shared/components/ProductImage';
import { StockBadge } from '@/shared/components/StockBadge';
import { TextColumn } from '@/shared/components/TextColumn';

import { addLine } from '../utils/cartActions';
import { formatUnitPrice } from '../utils/cartText';
import { describeItemType } from '../utils/describeItemType';
import { QuantityStepper } from './QuantityStepper';

interface SearchResultRowProps {
  projectId: string;
  item: CatalogueItem;
  /** The item's line, if it is on the list. */
  line: CartLine | undefined;
}

export function SearchResultRow({ projectId, item, line }: SearchResultRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <ProductImage item={item} size={sizes.touchTarget} />
      <View style={layout.fill}>
        <AppText variant="bodyStrong">{item.name}</AppText>
        <View style={styles.details}>
          <TextColumn>
            <AppText variant="caption" color="muted">
              {describeItemType(item)}
            </AppText>
            <AppText variant="captionStrong" color="secondary">
              {formatUnitPrice(item)}
            </AppText>
          </TextColumn>
          {line ? (
            <QuantityStepper projectId={projectId} line={line} />
          ) : (
            <IconButton
              icon="add"
              label={`Add ${item.name}`}
              variant="recessed"
              onPress={() => addLine(projectId, item.sku)}
            />
          )}
        </View>
        <StockBadge stock={item.stock} qty={line?.qty ?? 1} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.sm },
  details: { ...layout.rowBetween, columnGap: spacing.xs },
});
