import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, type Tone, tones } from '@/lib/theme';

import { Icon, type IconName } from './Icon';

const DIMENSIONS = {
  small: { width: 32, height: 32, borderRadius: radii.control },
  regular: { width: 40, height: 40, borderRadius: radii.iconButton },
  large: { width: 56, height: 56, borderRadius: radii.card },
} as const;

/** `solid` is the full accent yellow. */
export type IconTileTone = Tone | 'solid';

interface IconTileProps {
  icon: IconName;
  tone?: IconTileTone;
  size?: keyof typeof DIMENSIONS;
}

export function IconTile({ icon, tone = 'accent', size = 'regular' }: IconTileProps): ReactElement {
  const backgroundColor = tone === 'solid' ? colors.accent : tones[tone].background;
  const iconColor = tone === 'solid' || tone === 'accent' ? 'primary' : tone;

  return (
    <View style={[styles.tile, DIMENSIONS[size], { backgroundColor }]}>
      <Icon name={icon} size={DIMENSIONS[size].width / 2} color={iconColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
