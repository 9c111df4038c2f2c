import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { gradients } from '@/lib/theme';

const GLOW_SIZE = 320;

export function ScreenBackground(): ReactElement {
  return (
    <LinearGradient colors={gradients.background} style={StyleSheet.absoluteFill}>
      <LinearGradient
        colors={gradients.glow}
        locations={[0, 0.28, 0.5]}
        start={{ x: 1, y: 0 }}
        end={{ x: 0, y: 1 }}
        style={styles.glow}
      />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  glow: { alignSelf: 'flex-end', width: GLOW_SIZE, height: GLOW_SIZE },
});
