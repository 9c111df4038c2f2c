import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import type { Climate } from '@/engine/project/project.schema';
import { colors, illustrationColors, spacing, tones } from '@/lib/theme';

import { VanDrawing, type VanDrawingProps } from './VanDrawing';

const WIDTH = 390;
const HEIGHT = 290;
const HALO_SCALE = 1.55;
/** Each zero-length segment is drawn as a dot by its round cap. */
const SNOWFLAKE_PATH =
  'M26 70h0M58 34h0M104 62h0M138 24h0M170 72h0M204 40h0M228 96h0M262 30h0M300 52h0M338 22h0M350 88h0M372 130h0M18 118h0';

const LANDSCAPES = {
  mild: {
    sunY: 86,
    sunRadius: 54,
    farColor: illustrationColors.paleSand,
    nearColor: illustrationColors.sand,
  },
  winter: {
    sunY: 116,
    sunRadius: 30,
    farColor: tones.info.background,
    nearColor: illustrationColors.paleBlue,
  },
} satisfies Record<Climate, object>;

interface VanSceneProps extends VanDrawingProps {
  climate?: Climate;
}

/** The van below mountains and the sun. It extends over the screen's horizontal padding. */
export function VanScene({ climate = 'mild', ...drawingProps }: VanSceneProps): ReactElement {
  const groundGradientId = useId();
  const { sunY, sunRadius, farColor, nearColor } = LANDSCAPES[climate];

  return (
    <View aria-hidden style={styles.scene}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Defs>
          <LinearGradient id={groundGradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={farColor} />
            <Stop offset={1} stopColor={farColor} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Circle cx={280} cy={sunY} r={sunRadius * HALO_SCALE} fill={colors.accent} opacity={0.18} />
        <Circle cx={280} cy={sunY} r={sunRadius} fill={colors.accent} />
        <Path d="M0 166 70 84l46 48 44-30 68 74 76-52 86 64v66H0z" fill={farColor} />
        <Path d="M0 208l90-38 130 52 84-6 86-30v68H0z" fill={nearColor} />
        {climate === 'winter' && (
          <Path d={SNOWFLAKE_PATH} stroke={nearColor} strokeWidth={5} strokeLinecap="round" />
        )}
        <Rect y={252} width={WIDTH} height={38} fill={`url(#${groundGradientId})`} />
        <G transform="translate(33 94)">
          <VanDrawing {...drawingProps} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { alignSelf: 'stretch', aspectRatio: WIDTH / HEIGHT, marginHorizontal: -spacing.screen },
});
