import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatPence } from '@/engine/format';
import type { CartLine } from '@/engine/pricing/cart.types';
import { layout, sizes, spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { PressableScale } from '@/shared/components/PressableScale';
import { ProductImage } from '@/shared/components/ProductImage';

import { formatUnitPrice } from '../utils/cartText';
import { LineBadges } from './LineBadges';
import { QuantityStepper } from './QuantityStepper';

const MIN_TEXT_WIDTH = 112;

export function PayableLineRow({
  projectId,
  line,
}: {
  projectId: string;
  line: CartLine;
}): ReactElement {
  const navigation = useNavigation();
  const { sku, item, totalPence, discountPence } = line;

  return (
    <View role="group" aria-label={item.name} style={styles.row}>
      <ProductImage item={item} />
      <View style={layout.fill}>
        <PressableScale
          role="button"
          accessibilityHint="Shows bulk prices and lets you type a quantity"
          onPress={() => navigation.navigate('CartLine', { projectId, sku })}
          style={styles.summary}
        >
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{item.name}</AppText>
            <AppText variant="caption" color="muted">
              {formatUnitPrice(item)}
            </AppText>
          </View>
          <View style={styles.trailing}>
            <AppText variant="bodyStrong" tabular>
              {formatPence(totalPence)}
            </AppText>
            {discountPence > 0 && (
              <AppText variant="captionStrong" color="success" tabular>
                {formatPence(discountPence)} off
              </AppText>
            )}
          </View>
        </PressableScale>
        <View style={styles.controls}>
          <View style={styles.texts}>
            <LineBadges line={line} />
          </View>
          <View style={styles.trailing}>
            <QuantityStepper projectId={projectId} line={line} />
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs + spacing.xxs,
  },
  summary: {
    ...layout.rowBetween,
    alignItems: 'flex-start',
    columnGap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  controls: { ...layout.rowBetween, columnGap: spacing.sm },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH },
  trailing: { alignItems: 'flex-end', marginLeft: 'auto' },
});
