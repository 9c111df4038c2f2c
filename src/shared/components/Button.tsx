import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import {
  colors,
  radii,
  shadows,
  sizes,
  spacing,
  type TextColor,
  textColors,
  tones,
} from '@/lib/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

const LABEL_COLORS: Record<ButtonVariant, TextColor> = {
  primary: 'primary',
  secondary: 'primary',
  destructive: 'inverse',
  text: 'secondary',
};

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: IconName;
  trailingIcon?: IconName;
  disabled?: boolean;
  loading?: boolean;
  /** Replaces `label` as the accessible name, where several buttons share a label. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  trailingIcon,
  disabled = false,
  loading = false,
  'aria-label': accessibleName,
  style,
}: ButtonProps): ReactElement {
  const labelColor = disabled ? 'muted' : LABEL_COLORS[variant];
  const variantStyle = disabled && variant !== 'text' ? styles.disabled : styles[variant];

  return (
    <PressableScale
      role="button"
      aria-label={accessibleName ?? label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], variantStyle, style]}
    >
      {loading && <ActivityIndicator aria-hidden color={textColors[labelColor]} />}
      {icon && !loading && <Icon name={icon} size={18} color={labelColor} />}
      <AppText variant="bodyStrong" color={labelColor} align="center" style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && !loading && <Icon name={trailingIcon} size={18} color={labelColor} />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  regular: { minHeight: sizes.button, borderRadius: radii.button },
  compact: { minHeight: sizes.touchTarget, borderRadius: radii.iconButton },
  primary: { backgroundColor: colors.accent, ...shadows.accent },
  secondary: { backgroundColor: colors.card, borderWidth: 1.5, borderColor: colors.borderStrong },
  destructive: { backgroundColor: tones.error.foreground },
  text: { paddingHorizontal: spacing.sm },
  disabled: { backgroundColor: colors.recessed },
  label: { flexShrink: 1, fontWeight: '700' },
});
