import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors, spacing } from '@/lib/theme';

import { AppText } from './AppText';

interface LogoProps {
  size?: number;
  showName?: boolean;
}

/** A cable bent into a V, with a ring terminal at each end. */
export function Logo({ size = 36, showName = true }: LogoProps): ReactElement {
  return (
    <View accessible role="img" aria-label="Vanloom" style={styles.row}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={30} fill={colors.accent} />
        <G fill="none" stroke={colors.text}>
          <Path d="M32.2 37 45 71.5q5 11 10 0L67.8 37" strokeWidth={6.5} />
          <Path d="M34 41.8l3.7 10M66 41.8l-3.7 10" strokeWidth={10} />
          <Circle cx={29.5} cy={30} r={7} strokeWidth={5} />
          <Circle cx={70.5} cy={30} r={7} strokeWidth={5} />
        </G>
      </Svg>
      {showName && <AppText variant="figure">Vanloom</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
