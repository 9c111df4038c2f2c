import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatPence } from '@/engine/format';
import type { CartLine } from '@/engine/pricing/cart.types';
import { layout, sizes, spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { PressableScale } from '@/shared/components/PressableScale';
import { ProductImage } from '@/shared/components/ProductImage';
import { TextColumn } from '@/shared/components/TextColumn';
import { useIsNarrowWindow } from '@/shared/hooks/useIsNarrowWindow';

import { describeNextBulkTier, formatUnitPrice } from '../utils/cartText';
import { describeItemType } from '../utils/describeItemType';
import { LineBadges } from './LineBadges';
import { QuantityStepper } from './QuantityStepper';

interface PayableLineRowProps {
  projectId: string;
  line: CartLine;
}

export function PayableLineRow({ projectId, line }: PayableLineRowProps): ReactElement {
  const navigation = useNavigation();
  const isNarrowWindow = useIsNarrowWindow();
  const { sku, item, qty, totalPence, nextBulkTier } = line;

  return (
    <View role="group" aria-label={item.name} style={styles.row}>
      <ProductImage item={item} size={isNarrowWindow ? sizes.touchTarget : undefined} />
      <View style={layout.fill}>
        <PressableScale
          role="button"
          accessibilityHint="Shows bulk prices and lets you type a quantity"
          onPress={() => navigation.navigate('CartLine', { projectId, sku })}
          style={styles.summary}
        >
          <View style={[styles.columns, styles.heading]}>
            <TextColumn>
              <AppText variant="bodyStrong">{describeItemType(item)}</AppText>
            </TextColumn>
            <AppText variant="bodyStrong">{formatPence(totalPence)}</AppText>
          </View>
          <AppText variant="caption" color="muted">
            {item.name}
          </AppText>
        </PressableScale>
        <View style={styles.columns}>
          <TextColumn>
            <AppText variant="caption" color="secondary">
              {formatUnitPrice(item)}
            </AppText>
            {nextBulkTier && (
              <AppText variant="footnote" color="muted">
                {describeNextBulkTier(nextBulkTier, qty)}
              </AppText>
            )}
          </TextColumn>
          <QuantityStepper projectId={projectId} line={line} />
        </View>
        <LineBadges line={line} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.sm },
  // Padding and negative margin enlarge the touch target without moving the text.
  summary: { paddingTop: spacing.md, marginTop: -spacing.md },
  columns: { ...layout.rowBetween, columnGap: spacing.xs },
  heading: { alignItems: 'flex-start', columnGap: spacing.sm },
});
