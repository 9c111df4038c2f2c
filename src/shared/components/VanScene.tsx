import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { colors, illustrationColors, spacing } from '@/lib/theme';

import { VanDrawing } from './VanDrawing';

const WIDTH = 390;
const HEIGHT = 290;

/** The van below mountains and the sun. It extends over the screen's horizontal padding. */
export function VanScene(): ReactElement {
  const groundGradientId = useId();

  return (
    <View aria-hidden style={styles.scene}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Defs>
          <LinearGradient id={groundGradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={illustrationColors.paleSand} />
            <Stop offset={1} stopColor={illustrationColors.paleSand} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Circle cx={280} cy={86} r={84} fill={colors.accent} opacity={0.18} />
        <Circle cx={280} cy={86} r={54} fill={colors.accent} />
        <Path
          d="M0 166 70 84l46 48 44-30 68 74 76-52 86 64v66H0z"
          fill={illustrationColors.paleSand}
        />
        <Path d="M70 84l21 22-13-3-8 9-8-9-11 3z" fill={colors.card} />
        <Path d="M0 208l90-38 130 52 84-6 86-30v68H0z" fill={illustrationColors.sand} />
        <Rect y={252} width={WIDTH} height={38} fill={`url(#${groundGradientId})`} />
        <G transform="translate(33 94)">
          <VanDrawing />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { alignSelf: 'stretch', aspectRatio: WIDTH / HEIGHT, marginHorizontal: -spacing.screen },
});
