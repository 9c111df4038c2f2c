import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatPence } from '@/engine/format';
import type { CartLine } from '@/engine/pricing/cart.types';
import { layout, sizes, spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { PressableScale } from '@/shared/components/PressableScale';
import { ProductImage } from '@/shared/components/ProductImage';

import { formatUnitPrice } from '../utils/cartText';
import { LineBadges } from './LineBadges';
import { QuantityStepper } from './QuantityStepper';

/** With less width than this left for text, the price and the stepper wrap below it. */
const MIN_TEXT_WIDTH = 96;

export function PayableLineRow({
  projectId,
  line,
}: {
  projectId: string;
  line: CartLine;
}): ReactElement {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const textStyle = [styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }];
  const { sku, item, totalPence, discountPence } = line;

  return (
    <View role="group" aria-label={item.name} style={styles.row}>
      <ProductImage item={item} size={width < sizes.regularWidth ? sizes.touchTarget : undefined} />
      <View style={layout.fill}>
        <PressableScale
          role="button"
          accessibilityHint="Shows bulk prices and lets you type a quantity"
          onPress={() => navigation.navigate('CartLine', { projectId, sku })}
          style={[styles.columns, styles.summary]}
        >
          <AppText variant="bodyStrong" style={textStyle}>
            {item.name}
          </AppText>
          <AppText variant="bodyStrong" tabular>
            {formatPence(totalPence)}
          </AppText>
        </PressableScale>
        <View style={styles.columns}>
          <View style={[textStyle, styles.pricing]}>
            <AppText variant="caption" color="muted">
              {formatUnitPrice(item)}
            </AppText>
            <LineBadges line={line} />
          </View>
          <View style={styles.quantity}>
            <QuantityStepper projectId={projectId} line={line} />
            {discountPence > 0 && (
              <AppText variant="small" color="success">
                {formatPence(discountPence)} off
              </AppText>
            )}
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
  columns: { ...layout.rowBetween, alignItems: 'flex-start', columnGap: spacing.sm },
  // Padding and negative margin enlarge the touch target without moving the text.
  summary: { paddingVertical: spacing.md, marginVertical: -spacing.md },
  texts: { flexGrow: 1, flexShrink: 1 },
  pricing: { gap: spacing.xs, paddingVertical: spacing.xs, pointerEvents: 'none' },
  quantity: { alignItems: 'center' },
});
