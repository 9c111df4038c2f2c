import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { Drawing, Figure, Shape } from '@/engine/schematic/drawing/shape.types';
import { inflateRect, intersectsRect, type Rect } from '@/engine/schematic/geometry';
import { drawingPalette } from '@/lib/theme';

import { ShapeList } from './ShapeList';

/** A figure's strokes extend at most this far beyond its bounds. */
const STROKE_MARGIN = 12;

interface DiagramLayerProps {
  drawing: Drawing;
  highlight?: Shape[];
  /** The part of the sheet to draw. */
  region: Rect;
  /** The bitmap's resolution, in points per sheet unit. */
  scale: number;
}

/** Covers `region` of a parent that is laid out in sheet units. */
export function DiagramLayer({
  drawing,
  highlight,
  region,
  scale,
}: DiagramLayerProps): ReactElement {
  const { x, y, width, height } = region;
  const cullingRegion = inflateRect(region, STROKE_MARGIN);
  const renderFigures = (figures: Figure[]): ReactNode =>
    figures.map(
      ({ bounds, shapes }, index) =>
        intersectsRect(bounds, cullingRegion) && <ShapeList key={index} shapes={shapes} />,
    );
  const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
  const transform = [{ translateX: x }, { translateY: y }, { scale: 1 / scale }];

  return (
    <View style={[styles.layer, size, { transform }]}>
      <Svg {...size} viewBox={`${x} ${y} ${width} ${height}`}>
        {renderFigures(drawing.background)}
        {highlight && <ShapeList shapes={highlight} />}
        {renderFigures(drawing.foreground)}
      </Svg>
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
