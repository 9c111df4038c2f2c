import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { colors, radii, sizes, spacing, tones, typography } from '@/lib/theme';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';

const BORDER_WIDTH = 1.5;

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  unit?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  icon,
  unit,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="captionStrong" color="secondary">
          {label}
        </AppText>
      )}
      <View style={[styles.frame, isFocused && styles.focused, !!error && styles.invalid]}>
        {icon && <Icon name={icon} color="muted" />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.text}
          maxFontSizeMultiplier={2}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={styles.input}
          {...inputProps}
        />
        {unit ? (
          <AppText variant="bodyStrong" color="muted">
            {unit}
          </AppText>
        ) : null}
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs + spacing.xxs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.borderStrong,
    borderRadius: radii.button,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.text, backgroundColor: colors.white },
  invalid: { borderColor: tones.error.foreground },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2 * BORDER_WIDTH,
    padding: 0,
    // The frame's border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontSize: typography.body.fontSize,
    fontWeight: typography.caption.fontWeight,
  },
});
