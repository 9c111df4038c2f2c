import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PlanComponent } from '@/engine/components/component.types';
import { layout, sizes, spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { PressableScale } from '@/shared/components/PressableScale';
import { ProductImage } from '@/shared/components/ProductImage';
import { formatItemName } from '@/shared/utils/formatItemName';

import { bindUnits } from '../utils/bindUnits';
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
      <View style={layout.row}>
        <ProductImage item={item} size={sizes.touchTarget} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{formatItemName(component)}</AppText>
          <OwnershipBadge component={component} />
        </View>
        <Icon name="chevron-forward" size={16} color="muted" />
      </View>
      <AppText variant="caption" color="secondary">
        {bindUnits(reason)}
      </AppText>
      {rating && <RatingMeter rating={rating} />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
});
