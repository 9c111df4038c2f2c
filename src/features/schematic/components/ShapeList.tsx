import { memo, type ReactElement } from 'react';
import { Path, Rect, Text } from 'react-native-svg';

import type { Shape } from '@/engine/schematic/drawing/shape.types';

function renderShape(shape: Shape, index: number): ReactElement {
  switch (shape.tag) {
    case 'rect':
      return <Rect key={index} {...shape.attributes} />;
    case 'path':
      return <Path key={index} {...shape.attributes} />;
    case 'text':
      return (
        <Text key={index} {...shape.attributes}>
          {shape.text}
        </Text>
      );
  }
}

interface ShapeListProps {
  shapes: Shape[];
  omitsText: boolean;
}

/** Memoised, so that moving the camera renders only the figures that come into view. */
export const ShapeList = memo(function ShapeList({
  shapes,
  omitsText,
}: ShapeListProps): ReactElement {
  return (
    <>
      {shapes.map((shape, index) =>
        omitsText && shape.tag === 'text' ? null : renderShape(shape, index),
      )}
    </>
  );
});
