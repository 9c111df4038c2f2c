import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CatalogueItem } from '@/lib/generated/api';
import { layout, spacing } from '@/lib/theme';

import { useCatalogue } from '../hooks/useCatalogue';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { AppText } from './AppText';
import { Card } from './Card';
import { ProductImage } from './ProductImage';

const IMAGE_SIZE = 80;

interface ProductCardProps {
  item: CatalogueItem;
  caption: string;
  /** Badges below the text. */
  children?: ReactNode;
}

export function ProductCard({ item, caption, children }: ProductCardProps): ReactElement {
  // Another brand's part has no real maker or part number.
  const isInCatalogue = useCatalogue().itemsBySku.has(item.sku);
  const isNarrowWindow = useIsNarrowWindow();

  return (
    <Card style={layout.row}>
      <ProductImage item={item} size={isNarrowWindow ? undefined : IMAGE_SIZE} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{item.name}</AppText>
        <AppText variant="caption" color="secondary">
          {caption}
        </AppText>
        {isInCatalogue && (
          <AppText selectable variant="caption" color="muted">
            {item.manufacturer} · {item.sku}
          </AppText>
        )}
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: spacing.xxs },
});
