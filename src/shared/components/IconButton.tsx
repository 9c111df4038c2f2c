import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, shadows, sizes } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'raised' | 'accent' | 'recessed' | 'plain';
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  disabled = false,
}: IconButtonProps): ReactElement {
  return (
    <PressableScale
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      pressedScale={0.9}
      style={[styles.button, variant !== 'plain' && styles[variant], disabled && styles.disabled]}
    >
      <Icon
        name={icon}
        size={variant === 'accent' ? 24 : 20}
        color={variant === 'plain' ? 'secondary' : 'primary'}
      />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.iconButton,
  },
  raised: { backgroundColor: colors.card, ...shadows.card },
  accent: { backgroundColor: colors.accent, ...shadows.accent },
  recessed: { backgroundColor: colors.recessed },
  disabled: { opacity: 0.4 },
});
