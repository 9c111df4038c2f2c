import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { drawingPalette } from '@/lib/theme';

import { DrawingSvg, type DrawingSvgProps } from './DrawingSvg';

/** Covers `region` of a parent that is laid out in sheet units. */
export function DiagramLayer(props: DrawingSvgProps): ReactElement {
  const { region, scale } = props;
  const transform = [{ translateX: region.x }, { translateY: region.y }, { scale: 1 / scale }];

  return (
    <View style={[styles.layer, { transform }]}>
      <DrawingSvg {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    transformOrigin: 'top left',
    backgroundColor: drawingPalette.paper,
  },
});
