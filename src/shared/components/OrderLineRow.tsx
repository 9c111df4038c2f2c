import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatPence } from '@/engine/format';
import { layout, spacing } from '@/lib/theme';

import { AppText } from './AppText';

interface OrderLineRowProps {
  image: ReactNode;
  name: string;
  detail: string;
  totalPence: number;
}

/** The total is below the name, so that a long product name has the row's full width. */
export function OrderLineRow({ image, name, detail, totalPence }: OrderLineRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      {image}
      <View style={layout.fill}>
        <AppText variant="bodyStrong">{name}</AppText>
        <View style={layout.row}>
          <AppText variant="caption" color="muted" style={layout.fill}>
            {detail}
          </AppText>
          <AppText>{formatPence(totalPence)}</AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, paddingVertical: spacing.sm + spacing.xxs },
});
