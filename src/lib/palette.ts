// This module has no React Native imports, so that Node scripts can use it for the PDF.

export const colors = {
  background: '#FAF6E9',
  card: '#FFFDF7',
  white: '#FFFFFF',
  recessed: '#EFECE1',
  track: '#E4DECB',
  border: '#EFE8D6',
  borderStrong: '#E2D8BE',
  controlOutline: '#949080',
  accent: '#FFD500',
  accentTint: '#FFF6D6',
  /** Chart strokes. Too light for text. */
  accentDeep: '#D9A000',
  text: '#1C1C1E',
  textSecondary: '#484742',
  textMuted: '#6B6960',
  inverseSurface: '#1C1C1E',
  inverseText: '#FFFFFF',
  inverseTextMuted: '#C4BFB0',
  shadow: '#8C7A4B',
  scrim: 'rgba(28, 22, 8, 0.45)',
  transparent: 'transparent',
} as const;

export const gradients = {
  background: ['#FDFBF5', '#F5EFE0'],
  highlight: ['#FFF2B2', '#FFFDF8'],
  glow: ['rgba(255, 213, 0, 0.18)', 'rgba(255, 213, 0, 0.06)', 'rgba(255, 213, 0, 0)'],
} as const;

export const tones = {
  accent: { foreground: '#7A5C00', background: colors.accentTint },
  success: { foreground: '#2A6E2A', background: '#DCEEDC' },
  warning: { foreground: '#85560F', background: '#FBE6C2' },
  error: { foreground: '#A82D1E', background: '#FAD9D2' },
  info: { foreground: '#2A538A', background: '#DCE6F5' },
  neutral: { foreground: colors.textSecondary, background: colors.recessed },
} as const;

export type Tone = keyof typeof tones;

export const conductorColors = {
  positive: '#C8372A',
  negative: '#2B2B2E',
  mains: '#8A5A2B',
  bond: '#3C8D3C',
  data: '#2A538A',
} as const;

/** Fills for vector illustrations. */
export const illustrationColors = {
  navy: '#27364B',
  slate: '#6F87A8',
  blue: '#3E7CBF',
  paleBlue: '#A9C1E3',
  mint: '#9CC5B0',
  orange: '#F2A04D',
  red: conductorColors.positive,
  charcoal: '#33322F',
  steel: '#A9A494',
  paleSteel: '#E7E2D3',
  sand: '#E4D8AE',
  paleSand: '#EFE6C6',
  backdrop: '#F3EFE2',
} as const;

/** Chart series, in order of size. */
export const seriesColors = [
  colors.accent,
  illustrationColors.orange,
  illustrationColors.mint,
  illustrationColors.paleBlue,
  illustrationColors.steel,
] as const;

/** The colours of the schematic and of the PDF. */
export const drawingPalette = {
  paper: colors.card as string,
  surface: colors.white,
  outline: '#B9AC86',
  rule: colors.borderStrong,
  text: colors.text,
  secondaryText: colors.textSecondary,
  mutedText: colors.textMuted,
  accent: colors.accent,
  accentTint: colors.accentTint,
  infoTint: tones.info.background,
  errorTint: tones.error.background,
  wires: {
    positive: conductorColors.positive,
    negative: conductorColors.negative,
    mains: conductorColors.mains,
    // Darker than the bond's line colour elsewhere, for white text at a contrast of 4.5.
    earth: tones.success.foreground,
    data: conductorColors.data,
    fault: tones.error.foreground,
  },
};

export type DrawingPalette = typeof drawingPalette;
