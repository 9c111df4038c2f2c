import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { IconTile } from '@/shared/components/IconTile';
import { ProductImage } from '@/shared/components/ProductImage';

const NODES = [
  { name: 'Your alternator', image: <IconTile icon="car-outline" tone="solid" size="large" /> },
  { name: 'DC-DC charger', image: <ProductImage item={undefined} category="dcdcCharger" /> },
  { name: 'Leisure battery', image: <ProductImage item={undefined} category="battery" /> },
];

export function ChargingDiagram(): ReactElement {
  return (
    <Card
      accessible
      role="img"
      aria-label="Your alternator feeds a DC-DC charger, which fills the leisure battery"
      style={styles.card}
    >
      {NODES.map(({ name, image }, index) => (
        <Fragment key={name}>
          {index > 0 && (
            <View style={styles.arrow}>
              <Icon name="arrow-forward" size={16} color="muted" />
            </View>
          )}
          <View style={styles.node}>
            {image}
            <AppText variant="caption" color="secondary" align="center" maxFontSizeMultiplier={1.2}>
              {name}
            </AppText>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', justifyContent: 'space-around', gap: 0, marginTop: spacing.sm },
  node: { flex: 1, maxWidth: 76, alignItems: 'center', gap: spacing.sm },
  arrow: { paddingTop: spacing.screen },
});
