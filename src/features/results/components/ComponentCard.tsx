import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PlanComponent } from '@/engine/components/component.types';
import { layout, spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { PressableScale } from '@/shared/components/PressableScale';
import { ProductImage } from '@/shared/components/ProductImage';
import { formatItemName } from '@/shared/utils/formatItemName';

import { bindUnits } from '../utils/bindUnits';
import { OwnershipBadge } from './OwnershipBadge';
import { RatingMeter } from './RatingMeter';

interface ComponentCardProps {
  component: PlanComponent;
  hasError: boolean;
  onPress: () => void;
}

export function ComponentCard({ component, hasError, onPress }: ComponentCardProps): ReactElement {
  const { item, title, headline, reason, rating } = component;
  const hasBadges = hasError || component.ownership !== 'recommended';

  return (
    <PressableScale
      role="button"
      pressedScale={0.985}
      accessibilityHint="Shows the calculation"
      onPress={onPress}
    >
      <Card style={styles.card}>
        <View style={layout.row}>
          <ProductImage item={item} />
          <View style={layout.fill}>
            <View style={layout.row}>
              <View style={layout.fill}>
                <AppText variant="label" color="muted">
                  {title}
                </AppText>
                {headline ? <AppText variant="figure">{headline}</AppText> : null}
              </View>
              <Icon name="chevron-forward" size={16} color="muted" />
            </View>
            <AppText
              variant={headline ? 'caption' : 'bodyStrong'}
              color={headline ? 'muted' : 'primary'}
            >
              {formatItemName(component)}
            </AppText>
          </View>
        </View>
        {hasBadges && (
          <View style={layout.wrap}>
            <OwnershipBadge component={component} />
            {hasError && <Badge tone="error" label="Needs a fix" />}
          </View>
        )}
        <AppText color="secondary">{bindUnits(reason)}</AppText>
        {rating && <RatingMeter rating={rating} />}
      </Card>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm + spacing.xxs },
});
