import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount, formatPence } from '@/engine/format';
import type { OrderLine, OrderResponse } from '@/lib/generated/api';
import { layout, sizes, spacing } from '@/lib/theme';

import { useCatalogue } from '../hooks/useCatalogue';
import { KIT_NAMES } from '../utils/orderText';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ListCard } from './ListCard';
import { OrderLineRow } from './OrderLineRow';
import { PressableScale } from './PressableScale';
import { PriceBreakdown } from './PriceBreakdown';
import { ProductImage } from './ProductImage';

const COLLAPSED_LINE_COUNT = 3;
const PAGE_LINE_COUNT = 60;

type OrderSummary = Pick<
  OrderResponse,
  'lines' | 'kitOption' | 'kitCableCount' | 'kitPence' | 'discountPence' | 'vatPence' | 'totalPence'
>;

interface OrderSummaryCardProps {
  summary: OrderSummary;
  totalLabel: string;
}

function describeLinePrice({ qty, unitPricePence, discountPct }: OrderLine): string {
  const price = `${qty} × ${formatPence(unitPricePence)}`;
  return discountPct > 0 ? `${price}, ${discountPct}%\u00A0off` : price;
}

export function OrderSummaryCard({ summary, totalLabel }: OrderSummaryCardProps): ReactElement {
  const catalogue = useCatalogue();
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_LINE_COUNT);
  const hiddenCount = summary.lines.length - visibleCount;

  return (
    <ListCard>
      {summary.kitOption !== 'none' && (
        <OrderLineRow
          image={<ProductImage item={undefined} category="cable" size={40} />}
          name={KIT_NAMES[summary.kitOption]}
          detail={formatCount(summary.kitCableCount, 'cable')}
          totalPence={summary.kitPence}
        />
      )}
      {summary.lines.slice(0, visibleCount).map((line) => (
        <OrderLineRow
          key={line.sku}
          image={<ProductImage item={catalogue.itemsBySku.get(line.sku)} size={40} />}
          name={line.name}
          detail={describeLinePrice(line)}
          totalPence={line.totalPence}
        />
      ))}
      {hiddenCount > 0 && (
        <PressableScale
          role="button"
          onPress={() => setVisibleCount(visibleCount + PAGE_LINE_COUNT)}
          style={styles.expander}
        >
          <AppText variant="captionStrong" color="secondary" style={layout.fill}>
            {hiddenCount > PAGE_LINE_COUNT
              ? `Show ${PAGE_LINE_COUNT} more items`
              : `Show all ${summary.lines.length} items`}
          </AppText>
          <Icon name="chevron-down" size={16} color="muted" />
        </PressableScale>
      )}
      <View style={styles.totals}>
        <PriceBreakdown discountPence={summary.discountPence} vatPence={summary.vatPence} />
        <View accessible style={layout.rowBetween}>
          <AppText variant="title">{totalLabel}</AppText>
          <AppText variant="title">{formatPence(summary.totalPence)}</AppText>
        </View>
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  expander: { ...layout.row, minHeight: sizes.touchTarget },
  totals: { gap: spacing.xs, paddingVertical: spacing.md },
});
