import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, sizes, spacing } from '@/lib/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  /** `stack` has a Back button, `modal` a Close button, and `large` heads a tab. */
  variant?: 'stack' | 'modal' | 'large';
  /** Text or an element below the title. */
  subtitle?: ReactNode;
  trailing?: ReactNode;
  /** Replaces `navigation.goBack`. */
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  variant = 'stack',
  subtitle,
  trailing,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  const isLarge = variant === 'large';
  const align = isLarge ? 'left' : 'center';

  return (
    <View style={[styles.header, isLarge && styles.large]}>
      {!isLarge && (
        <IconButton
          icon={variant === 'modal' ? 'close' : 'chevron-back'}
          label={variant === 'modal' ? 'Close' : 'Back'}
          onPress={onBack ?? navigation.goBack}
        />
      )}
      <View style={[styles.titles, !isLarge && styles.centered]}>
        <AppText
          role="heading"
          variant={isLarge ? 'heading' : 'title'}
          align={align}
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </AppText>
        {typeof subtitle === 'string' ? (
          <AppText variant="caption" color="muted" align={align}>
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...layout.row,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  large: { paddingTop: spacing.lg },
  titles: { flex: 1, gap: spacing.xxs },
  centered: { alignItems: 'center' },
  title: { maxWidth: '100%' },
  trailing: {
    flexDirection: 'row',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
});
