import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { type TextColor, textColors, type TextVariant, typography } from '@/lib/theme';

const DEFAULT_MAX_FONT_SCALE = 2;
/** Display sizes scale less than body text, as in the platforms' own type ramps. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  hero: 1.2,
  heading: 1.4,
  figure: 1.5,
  title: 1.7,
};

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  align?: 'left' | 'center' | 'right';
  /** Equal-width digits, for figures that change or align in a column. */
  tabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'primary',
  align,
  tabular = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: textColors[color], textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
