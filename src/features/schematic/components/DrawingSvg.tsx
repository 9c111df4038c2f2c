import type { ReactElement, ReactNode } from 'react';
import Svg from 'react-native-svg';

import type { Drawing, Figure, Shape } from '@/engine/schematic/drawing/shape.types';
import { inflateRect, intersectsRect, type Rect } from '@/engine/schematic/geometry';

import { ShapeList } from './ShapeList';

/** A figure's strokes extend at most this far beyond its bounds. */
const STROKE_MARGIN = 12;
/** Below this scale text is under 2 pt high, yet it makes up over half of the native views. */
const MIN_TEXT_SCALE = 0.15;

export interface DrawingSvgProps {
  drawing: Drawing;
  highlight?: Shape[];
  /** The part of the sheet to draw. */
  region: Rect;
  /** The bitmap's resolution, in points per sheet unit. */
  scale: number;
}

export function DrawingSvg({ drawing, highlight, region, scale }: DrawingSvgProps): ReactElement {
  const { x, y, width, height } = region;
  const cullingRegion = inflateRect(region, STROKE_MARGIN);
  const omitsText = scale < MIN_TEXT_SCALE;
  const renderFigures = (figures: Figure[]): ReactNode =>
    figures.map(
      ({ bounds, shapes }, index) =>
        intersectsRect(bounds, cullingRegion) && (
          <ShapeList key={index} shapes={shapes} omitsText={omitsText} />
        ),
    );

  return (
    <Svg
      width={Math.round(width * scale)}
      height={Math.round(height * scale)}
      viewBox={`${x} ${y} ${width} ${height}`}
    >
      {renderFigures(drawing.background)}
      {highlight && <ShapeList shapes={highlight} omitsText={omitsText} />}
      {renderFigures(drawing.foreground)}
    </Svg>
  );
}
