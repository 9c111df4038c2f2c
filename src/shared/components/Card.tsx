import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, shadows, spacing } from '@/lib/theme';

import { HighlightFill } from './HighlightFill';

interface CardProps extends ViewProps {
  /** `list` has no vertical padding or gap, for rows separated by dividers. */
  variant?: 'default' | 'highlighted' | 'list';
}

export function Card({
  variant = 'default',
  style,
  children,
  ...viewProps
}: CardProps): ReactElement {
  return (
    <View
      style={[styles.card, variant === 'list' ? styles.list : styles.padded, style]}
      {...viewProps}
    >
      {variant === 'highlighted' && <HighlightFill borderRadius={radii.card} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    // A stacking context keeps HighlightFill above the card's own background.
    isolation: 'isolate',
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  padded: { gap: spacing.md, padding: spacing.lg },
  list: { paddingHorizontal: spacing.lg },
});
