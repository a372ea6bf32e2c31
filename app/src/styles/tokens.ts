import type { TextStyle } from 'react-native';

export const colors = {
  ink: '#252233',
  accentOnInk: '#A0F5A0',
  secondary: '#626773',
  inactive: '#8D919C',
  white: '#FFFFFF',
  page: '#FDFDFE',
  pill: '#EEF1F2',
  divider: '#E5E5EA',
  fieldBorder: '#C9CCD4',
  selected: '#9DEAFB',
  up: '#087A4B',
  upTint: '#E3FBF0',
  down: '#C62F2F',
  downTint: '#FEECEC',
  caution: '#8A5A00',
  cautionTint: '#FFF4DB',
  lavender: '#D1CCFF',
  lavenderTint: '#EAE7FF',
  violet: '#6A5AE0',
  sky: '#8CE6F3',
  mint: '#7AF0C4',
  lime: '#C7FB33',
  viewfinder: '#232127',
  backdrop: 'rgba(20, 18, 30, 0.5)',
  glass: 'rgba(255, 255, 255, 0.72)',
  darkGlass: 'rgba(70, 68, 80, 0.8)',
} as const;
export type ColorName = keyof typeof colors;

export const gradientColors = [
  colors.lavender,
  colors.sky,
  colors.mint,
  colors.lime,
];

export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  page: 24,
} as const;

export const radius = {
  image: 8,
  button: 12,
  panel: 16,
  pill: 22,
  sheet: 24,
  header: 30,
} as const;

export const sizes = { touchTarget: 44, button: 52, field: 48 } as const;

// Each weight is its own family: Android does not resolve `fontWeight` for
// fonts in the assets directory.
export const fonts = {
  regular: 'Commissioner-Regular',
  semiBold: 'Commissioner-SemiBold',
  bold: 'Commissioner-Bold',
} as const;

/** The limit on the system's text size setting. */
export const MAX_FONT_SCALE = 2;

export const typography = {
  figure: { fontFamily: fonts.bold, fontSize: 36, lineHeight: 44 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  section: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  navigation: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19 },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  badge: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

/** Text and background pairs with a contrast of at least 4.5. */
export const tones = {
  neutral: { text: 'ink', background: 'pill' },
  glass: { text: 'ink', background: 'glass' },
  ink: { text: 'accentOnInk', background: 'ink' },
  info: { text: 'ink', background: 'lavenderTint' },
  up: { text: 'up', background: 'upTint' },
  down: { text: 'down', background: 'downTint' },
  caution: { text: 'caution', background: 'cautionTint' },
} as const satisfies Record<string, Record<'text' | 'background', ColorName>>;
export type Tone = keyof typeof tones;
