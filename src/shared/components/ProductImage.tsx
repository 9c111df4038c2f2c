import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import type { Category } from '@/engine/catalogue/catalogue';
import type { CatalogueItem } from '@/lib/generated/api';
import { httpClient } from '@/lib/httpClient';
import { colors, illustrationColors, radii } from '@/lib/theme';

import {
  DRAWING_SIZE,
  selectCategoryDrawing,
  selectItemDrawing,
} from './productDrawings/selectDrawing';

interface ProductImageProps {
  item: CatalogueItem | undefined;
  /** Drawn when `item` is undefined, as for a SKU that has left the catalogue. */
  category?: Category;
  size?: number;
}

/** Decorative. The drawing stays until the item's photo has loaded, so it also serves offline. */
export function ProductImage({
  item,
  category = 'accessory',
  size = DRAWING_SIZE,
}: ProductImageProps): ReactElement {
  const [loadedUrl, setLoadedUrl] = useState<string | null>(null);
  const imageUrl = item?.imageUrl;
  const borderRadius = Math.min((radii.button * size) / DRAWING_SIZE, radii.sheet);

  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, borderRadius }]}>
      <Svg width={size} height={size} viewBox={`0 0 ${DRAWING_SIZE} ${DRAWING_SIZE}`}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {item ? selectItemDrawing(item) : selectCategoryDrawing(category)}
        </G>
      </Svg>
      {imageUrl ? (
        <Image
          alt=""
          source={httpClient.getUri({ url: imageUrl })}
          contentFit="contain"
          onLoad={() => setLoadedUrl(imageUrl)}
          style={[StyleSheet.absoluteFill, loadedUrl === imageUrl && styles.loadedPhoto]}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { overflow: 'hidden', backgroundColor: illustrationColors.backdrop },
  loadedPhoto: { backgroundColor: colors.white },
});
