/** The same in light and dark: the critical card, the veil behind a sheet, paper, and the welcome's sunrise. */
const FIXED = {
  critical: '#B3261E',
  white: '#FFFFFF',
  black: '#151816',
  scrim: '#060A0899',
  shadow: '#060A0824',
  sky: '#0B3B33',
  horizon: '#0E6152',
  hill: '#0B4A3F',
  valley: '#082E28',
  sun: '#F3C58B',
  mist: '#D5E6E0',
};

const light = {
  ...FIXED,
  page: '#F6F3EC',
  card: '#FFFFFF',
  line: '#E9E5DB',
  ink: '#151816',
  secondary: '#555A54',
  caption: '#686C65',
  action: '#151816',
  'on-action': '#FFFFFF',
  accent: '#0E7566',
  'accent-tint': '#E3F0EB',
  danger: '#B3261E',
  'danger-tint': '#FBEAE7',
  caution: '#8A5A00',
  'caution-tint': '#FBF0D9',
  rose: '#A8432A',
  'rose-tint': '#FCE8DF',
  violet: '#5A45BF',
  'violet-tint': '#EAE6FB',
  blue: '#1C5C90',
  'blue-tint': '#E0EDFA',
};

export type Color = keyof typeof light;
export type Palette = Record<Color, string>;

const dark: Palette = {
  ...FIXED,
  page: '#0F1513',
  card: '#1A211E',
  line: '#2B332F',
  ink: '#F4F6F4',
  secondary: '#B6BDB8',
  caption: '#939B95',
  action: '#F1F4F2',
  'on-action': '#0F1513',
  accent: '#7AD7C2',
  'accent-tint': '#1F3731',
  danger: '#F2948B',
  'danger-tint': '#3A2220',
  caution: '#EAC56E',
  'caution-tint': '#37301C',
  rose: '#F2A283',
  'rose-tint': '#3A2A22',
  violet: '#B7A9F8',
  'violet-tint': '#2B2942',
  blue: '#92C4F0',
  'blue-tint': '#1E2F3D',
};

export const PALETTES = { light, dark };

/** A colour that has a tint to sit on. */
export type Tone = 'accent' | 'danger' | 'caution' | 'rose' | 'violet' | 'blue';

// Spelled out, because Tailwind finds classes by reading the source.
export const TINT_CLASSES: Record<Tone, string> = {
  accent: 'bg-accent-tint',
  danger: 'bg-danger-tint',
  caution: 'bg-caution-tint',
  rose: 'bg-rose-tint',
  violet: 'bg-violet-tint',
  blue: 'bg-blue-tint',
};

export const FONTS = {
  regular: 'Manrope_400Regular',
  semibold: 'Manrope_600SemiBold',
  bold: 'Manrope_700Bold',
  heavy: 'Manrope_800ExtraBold',
};

export const MOTION_MS = 300;
