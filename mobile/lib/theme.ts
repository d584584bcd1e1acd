import type { TextStyle } from 'react-native';

export const colors = {
  background: '#F7F6F3',
  card: '#FFFFFF',
  inset: '#EFEDE8',
  text: '#1C1917',
  muted: '#57534E',
  subtle: '#6F6862',
  inverse: '#FFFFFF',
  border: '#E7E5E4',
  divider: '#F0EEEB',
  buttonBorder: '#D6D3D1',
  inputBorder: '#8F8984',
  accent: '#0B7A5C',
  accentSoft: '#E3F4EC',
  accentDark: '#0B3D31',
  /** Secondary text and links on `accentDark` or `text`. */
  accentLight: '#B5E3D1',
  accentDarkDivider: '#2A564B',
  danger: '#BE123C',
  dangerSoft: '#FFECEF',
  warning: '#A14A08',
  warningSoft: '#FDF1DC',
  /** For bars only: its contrast is too low for text. */
  warningBar: '#D9922E',
} as const;

export type ColorName = keyof typeof colors;

export const tones = {
  neutral: { foreground: 'muted', background: 'inset' },
  accent: { foreground: 'accent', background: 'accentSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
  dark: { foreground: 'inverse', background: 'text' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const avatarColors = [
  { foreground: '#8A2A32', background: '#F6DFDC' },
  { foreground: '#0B6049', background: '#E3F4EC' },
  { foreground: '#4A3F85', background: '#E7E3F3' },
  { foreground: '#7A4A08', background: '#FBEBC8' },
  { foreground: '#245468', background: '#DCEAF0' },
] as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { sheet: 24, card: 16, input: 14, thumbnail: 10, pill: 999 } as const;
export const sizes = { button: 52, input: 48, row: 56, touchTarget: 44 } as const;

export const fonts = {
  serif: 'Newsreader_500Medium',
  regular: 'HankenGrotesk_400Regular',
  medium: 'HankenGrotesk_500Medium',
  semibold: 'HankenGrotesk_600SemiBold',
} as const;

export const textVariants = {
  headline: { fontFamily: fonts.serif, fontSize: 40, lineHeight: 48 },
  title: { fontFamily: fonts.serif, fontSize: 32, lineHeight: 38 },
  smallTitle: { fontFamily: fonts.serif, fontSize: 26, lineHeight: 31 },
  compactTitle: { fontFamily: fonts.serif, fontSize: 22, lineHeight: 27 },
  section: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 23 },
  button: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 21 },
  input: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  smallButton: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: fonts.medium, fontSize: 13.5, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 13.5, lineHeight: 19 },
  badge: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

export const MAX_FONT_SCALE = 1.6;
