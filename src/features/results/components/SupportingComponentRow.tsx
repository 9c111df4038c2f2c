import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PlanComponent } from '@/engine/components/component.types';
import { sizes, spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { PressableScale } from '@/shared/components/PressableScale';
import { ProductImage } from '@/shared/components/ProductImage';
import { formatItemName } from '@/shared/utils/formatItemName';

import { OwnershipBadge } from './OwnershipBadge';
import { RatingMeter } from './RatingMeter';

interface SupportingComponentRowProps {
  component: PlanComponent;
  onPress: () => void;
}

export function SupportingComponentRow({
  component,
  onPress,
}: SupportingComponentRowProps): ReactElement {
  const { item, reason, rating } = component;

  return (
    <PressableScale role="button" pressedScale={0.985} onPress={onPress} style={styles.row}>
      <ProductImage item={item} size={sizes.touchTarget} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{formatItemName(component)}</AppText>
        <AppText variant="caption" color="secondary" numberOfLines={3}>
          {reason}
        </AppText>
        {rating && <RatingMeter rating={rating} />}
        <OwnershipBadge component={component} />
      </View>
      <View style={styles.chevron}>
        <Icon name="chevron-forward" size={16} color="muted" />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, gap: spacing.xs + spacing.xxs },
  chevron: { paddingTop: spacing.xxs },
});
