import type { ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';
import Svg from 'react-native-svg';

import { VAN_DRAWING_WIDTH, VanDrawing, type VanDrawingProps } from './VanDrawing';

const VIEW_BOX_HEIGHT = 156;

interface VanIllustrationProps extends VanDrawingProps {
  width?: DimensionValue;
}

export function VanIllustration({
  width = '100%',
  ...drawingProps
}: VanIllustrationProps): ReactElement {
  return (
    <View aria-hidden style={{ width, aspectRatio: VAN_DRAWING_WIDTH / VIEW_BOX_HEIGHT }}>
      <Svg width="100%" height="100%" viewBox={`0 18 ${VAN_DRAWING_WIDTH} ${VIEW_BOX_HEIGHT}`}>
        <VanDrawing {...drawingProps} />
      </Svg>
    </View>
  );
}
