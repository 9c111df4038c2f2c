import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { gradients } from '@/lib/theme';

/** The yellow gradient behind a highlighted card's content. */
export function HighlightFill({ borderRadius }: { borderRadius: number }): ReactElement {
  return (
    <LinearGradient
      colors={gradients.highlight}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, styles.gradient, { borderRadius }]}
    />
  );
}

const styles = StyleSheet.create({
  gradient: { zIndex: -1, pointerEvents: 'none' },
});
