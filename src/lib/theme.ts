import type { TextStyle, ViewStyle } from 'react-native';

import { colors, tones } from './palette';

export * from './palette';

export const textColors = {
  primary: colors.text,
  secondary: colors.textSecondary,
  muted: colors.textMuted,
  inverse: colors.inverseText,
  inverseMuted: colors.inverseTextMuted,
  inverseAccent: colors.accent,
  accent: tones.accent.foreground,
  success: tones.success.foreground,
  warning: tones.warning.foreground,
  error: tones.error.foreground,
  info: tones.info.foreground,
  neutral: tones.neutral.foreground,
} as const;

export type TextColor = keyof typeof textColors;

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  screen: 20,
  xl: 24,
  xxl: 32,
} as const;

export const radii = {
  small: 8,
  control: 12,
  iconButton: 14,
  button: 16,
  card: 20,
  sheet: 28,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  button: 52,
  tabBar: 64,
  /** A window narrower than this, after dividing by the font scale, gets compact layouts. */
  regularWidth: 360,
} as const;

export const typography = {
  hero: { fontSize: 52, lineHeight: 58, fontWeight: '700', letterSpacing: -2 },
  heading: { fontSize: 28, lineHeight: 33, fontWeight: '700', letterSpacing: -0.7 },
  figure: { fontSize: 22, lineHeight: 27, fontWeight: '700', letterSpacing: -0.4 },
  title: { fontSize: 18, lineHeight: 23, fontWeight: '700', letterSpacing: -0.3 },
  bodyStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  footnote: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
  small: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
  label: {
    fontSize: 11,
    lineHeight: 14,
    fontWeight: '700',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const shadows = {
  card: { boxShadow: '0 6px 18px rgba(140, 122, 75, 0.1)' },
  accent: { boxShadow: '0 4px 12px rgba(217, 160, 0, 0.28)' },
  bottomBar: { boxShadow: '0 -6px 18px rgba(140, 122, 75, 0.1)' },
  floating: { boxShadow: '0 8px 24px rgba(60, 48, 16, 0.25)' },
  thumb: { boxShadow: '0 1px 3px rgba(60, 48, 16, 0.35)' },
} as const satisfies Record<string, ViewStyle>;

export const layout = {
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stack: { gap: spacing.md },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  /** A label and a value, which wrap onto two lines at large text sizes. */
  rowBetween: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  /** The content container of a screen's scroll view or list. */
  screenContent: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
} as const satisfies Record<string, ViewStyle>;
