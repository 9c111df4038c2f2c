import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, radii, shadows, spacing, tones } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';

import { CODE_LENGTH, extractCode } from '../utils/extractCode';

const DIGIT_INDEXES = Array.from({ length: CODE_LENGTH }, (_, index) => index);

interface CodeFieldProps {
  code: string;
  isInvalid: boolean;
  isDisabled: boolean;
  onChange: (code: string) => void;
}

/** Six boxes under one transparent input, so that paste, autofill and screen readers work. */
export function CodeField({ code, isInvalid, isDisabled, onChange }: CodeFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const caretIndex = isFocused && !isDisabled ? code.length : null;

  return (
    <View>
      <View aria-hidden style={styles.row}>
        {DIGIT_INDEXES.map((index) => (
          <View
            key={index}
            style={[
              styles.box,
              index < code.length && styles.filled,
              index === caretIndex && styles.focused,
              isInvalid && styles.invalid,
              isDisabled && styles.disabled,
            ]}
          >
            {index === caretIndex ? (
              <View style={styles.caret} />
            ) : (
              <AppText variant="heading" tabular>
                {code[index]}
              </AppText>
            )}
          </View>
        ))}
      </View>
      {/* `maxLength` would truncate a pasted sentence; `caretHidden` disables paste on Android. */}
      <TextInput
        aria-label="Six-digit code"
        value={code}
        editable={!isDisabled}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={(text) => onChange(extractCode(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    borderRadius: radii.iconButton,
    backgroundColor: colors.card,
  },
  filled: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  focused: { borderColor: colors.text, backgroundColor: colors.white, ...shadows.card },
  invalid: { borderColor: tones.error.foreground },
  disabled: { borderColor: colors.recessed, backgroundColor: colors.recessed },
  caret: { width: 2, height: 26, borderRadius: radii.pill, backgroundColor: colors.text },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.transparent, outlineStyle: 'solid', outlineWidth: 0 },
});
