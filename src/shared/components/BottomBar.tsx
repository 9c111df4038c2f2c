import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, shadows, spacing } from '@/lib/theme';

interface BottomBarProps {
  children: ReactNode;
  /** Rounds the top corners, for a bar that holds a summary as well as a button. */
  rounded?: boolean;
}

export function BottomBar({ children, rounded = false }: BottomBarProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[styles.bar, rounded && styles.rounded, { paddingBottom: insets.bottom + spacing.md }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    backgroundColor: colors.white,
    ...shadows.bottomBar,
  },
  rounded: {
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
