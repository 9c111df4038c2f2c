import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatPence } from '@/engine/format';
import type { Cart } from '@/engine/pricing/cart.types';
import { VAT_PCT } from '@/engine/pricing/linePrice';
import { layout } from '@/lib/theme';

import { AppText } from './AppText';

export function PriceBreakdown({
  discountPence,
  vatPence,
}: Pick<Cart, 'discountPence' | 'vatPence'>): ReactElement {
  return (
    <View>
      {discountPence > 0 && (
        <View accessible style={layout.rowBetween}>
          <AppText variant="caption" color="muted">
            Bulk savings
          </AppText>
          <AppText variant="captionStrong" color="success" tabular>
            {formatPence(-discountPence)}
          </AppText>
        </View>
      )}
      <View accessible style={layout.rowBetween}>
        <AppText variant="caption" color="muted">
          Includes VAT at {VAT_PCT}%
        </AppText>
        <AppText variant="caption" color="muted" tabular>
          {formatPence(vatPence)}
        </AppText>
      </View>
    </View>
  );
}
