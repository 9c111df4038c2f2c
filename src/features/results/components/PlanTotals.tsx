import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber, formatWholePounds } from '@/engine/format';
import type { Plan } from '@/engine/plan.types';
import { layout, spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';

export function PlanTotals({ plan, totalPence }: { plan: Plan; totalPence: number }): ReactElement {
  // Another brand's part has no known weight.
  const isWeightPartial = plan.components.some(
    ({ item, ownedQty }) => ownedQty > 0 && item.weightKg === 0,
  );
  const totals = [
    { value: `${formatNumber(plan.sizing.dailyWh)} Wh`, caption: 'each day' },
    {
      value: `${formatNumber(plan.totalWeightKg)} kg`,
      caption: isWeightPartial ? 'plus your parts' : 'total weight',
    },
    { value: formatWholePounds(totalPence), caption: 'to buy' },
  ];

  return (
    <Card variant="highlighted" style={styles.card}>
      {totals.map(({ value, caption }) => (
        <View accessible key={caption}>
          <AppText variant="title">{value}</AppText>
          <AppText variant="caption" color="secondary">
            {caption}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...layout.rowBetween, columnGap: spacing.sm, paddingVertical: spacing.md },
});
