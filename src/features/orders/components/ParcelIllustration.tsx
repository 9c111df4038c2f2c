import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { colors, conductorColors, illustrationColors } from '@/lib/theme';

/** An open parcel that holds a solar panel and two cables. */
export function ParcelIllustration(): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={240} height={190} viewBox="0 0 240 190">
        <Circle cx={120} cy={92} r={88} fill={colors.accent} opacity={0.18} />
        <Ellipse cx={120} cy={178} rx={84} ry={6} fill={colors.shadow} opacity={0.18} />
        <G transform="rotate(-12 98 80)">
          <Rect x={72} y={36} width={54} height={84} rx={4} fill={illustrationColors.navy} />
          <Path
            d="M90 36v84M108 36v84M72 57h54M72 78h54M72 99h54"
            stroke={illustrationColors.slate}
          />
        </G>
        <G fill="none" strokeWidth={7}>
          <Path d="M138 108c-4-22 10-30 9-54" stroke={conductorColors.positive} />
          <Path d="M154 108c0-20 12-24 19-40" stroke={conductorColors.negative} />
        </G>
        <G fill="none" stroke={illustrationColors.steel} strokeWidth={4}>
          <Circle cx={146.5} cy={40} r={6} />
          <Circle cx={178.5} cy={55} r={6} />
          <Path d="M146.7 46l.4 11M176.2 60.5l-4.2 10" strokeWidth={8} />
        </G>
        <Path d="M62 100h116v70q0 7-7 7H69q-7 0-7-7z" fill={illustrationColors.sand} />
        <Path
          d="M62 100h116l14 22H48z"
          fill={colors.accent}
          stroke={colors.accent}
          strokeWidth={4}
          strokeLinejoin="round"
        />
        <Rect x={74} y={140} width={44} height={26} rx={4} fill={colors.card} />
        <Path
          d="M82 149h28M82 157h16"
          stroke={illustrationColors.steel}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Path d="M159 138l-13 17h9l-3 13 14-18h-9z" fill={colors.text} />
      </Svg>
    </View>
  );
}
