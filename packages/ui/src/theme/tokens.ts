export type ColorScheme = 'light' | 'dark';
export type Tone = 'neutral' | 'brand' | 'success' | 'warning' | 'danger';
export type Accent = 'blue' | 'red' | 'violet' | 'green' | 'amber' | 'teal' | 'pink' | 'slate';

interface ToneColors {
  /** Fills, bars and map marks. */
  solid: string;
  /** Text and icons, on any surface or on `tint`. */
  text: string;
  tint: string;
}

export interface Colors extends Record<Tone, ToneColors> {
  background: string;
  surface: string;
  /** Sheets, dialogs and floating controls. */
  surfaceElevated: string;
  /** A panel or field inside a card or sheet. */
  surfaceInset: string;
  /** Selected chips and toasts. */
  surfaceInverse: string;
  control: string;
  divider: string;
  textPrimary: string;
  textSecondary: string;
  textTertiary: string;
  textInverse: string;
  /** Text on `brand.solid` and `destructive`. */
  textOnSolid: string;
  /** The fill of a destructive button: `danger.solid` is too light for white text. */
  destructive: string;
  pressOverlay: string;
  backdrop: string;
  /** Tool icons, zone outlines and chart series. Not for text. */
  accent: Record<Accent, string>;
}

export const COLORS_BY_SCHEME: Record<ColorScheme, Colors> = {
  light: {
    background: '#F2F4F6',
    surface: '#FFFFFF',
    surfaceElevated: '#FFFFFF',
    surfaceInset: '#F2F4F6',
    surfaceInverse: '#161C26',
    control: '#ECEFF3',
    divider: '#E3E7EC',
    textPrimary: '#161C26',
    textSecondary: '#4C5667',
    textTertiary: '#636D7D',
    textInverse: '#FFFFFF',
    textOnSolid: '#FFFFFF',
    destructive: '#CE2B32',
    pressOverlay: 'rgba(22, 28, 38, 0.07)',
    backdrop: 'rgba(11, 13, 17, 0.5)',
    neutral: { solid: '#8691A1', text: '#4C5667', tint: '#ECEFF3' },
    brand: { solid: '#1D4FD8', text: '#1D4FD8', tint: '#E8EEFE' },
    success: { solid: '#12A05C', text: '#08703F', tint: '#E2F6EB' },
    warning: { solid: '#F2A900', text: '#845400', tint: '#FFF3D6' },
    danger: { solid: '#E0393E', text: '#B71F27', tint: '#FDE9E9' },
    accent: {
      blue: '#1C85E0',
      red: '#E5533C',
      violet: '#7655F0',
      green: '#12A05C',
      amber: '#D27F00',
      teal: '#0E98A4',
      pink: '#C2449A',
      slate: '#64748B',
    },
  },
  dark: {
    background: '#0B0D11',
    surface: '#171A20',
    surfaceElevated: '#20242C',
    surfaceInset: '#2A2F39',
    surfaceInverse: '#F2F4F7',
    control: '#272C35',
    divider: '#2C313B',
    textPrimary: '#F2F4F7',
    textSecondary: '#BCC3CE',
    textTertiary: '#969FAD',
    textInverse: '#161C26',
    textOnSolid: '#FFFFFF',
    destructive: '#CE2B32',
    pressOverlay: 'rgba(242, 244, 247, 0.09)',
    backdrop: 'rgba(0, 0, 0, 0.62)',
    neutral: { solid: '#6B7585', text: '#BCC3CE', tint: '#2C313B' },
    brand: { solid: '#3566EE', text: '#8FB0FF', tint: '#1A2547' },
    success: { solid: '#2FC47A', text: '#6FE0A6', tint: '#12301F' },
    warning: { solid: '#F5B72E', text: '#FAD069', tint: '#362A0C' },
    danger: { solid: '#F2565B', text: '#FF9A9D', tint: '#3B181A' },
    accent: {
      blue: '#3D9DF2',
      red: '#F26A54',
      violet: '#9479FA',
      green: '#2FC47A',
      amber: '#F09D1A',
      teal: '#1FB3C0',
      pink: '#DB62B4',
      slate: '#8B99AE',
    },
  },
};

export const spacing = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  /** Between cards. */
  md: 12,
  /** Card padding. */
  lg: 16,
  /** Screen and sheet margin. */
  gutter: 20,
  xl: 24,
  xxl: 32,
} as const;
export type Spacing = keyof typeof spacing;

export const radius = {
  badge: 8,
  tile: 12,
  field: 14,
  button: 16,
  card: 20,
  sheet: 24,
  full: 999,
} as const;

export const MIN_TOUCH_TARGET = 44;
export const FLOATING_SHADOW = '0 4px 16px rgba(11, 13, 17, 0.14)';
export const durationMs = { press: 150, transition: 240 } as const;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;
export type FontWeight = keyof typeof fontFamilies;

interface TypeStyle {
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
  weight: FontWeight;
  /** Upper bound of the system font scale. Large styles grow less, as in Dynamic Type. */
  maxScale: number;
}

export const typography = {
  timer: { fontSize: 72, lineHeight: 84, letterSpacing: -2, weight: 'bold', maxScale: 1 },
  display: { fontSize: 34, lineHeight: 38, letterSpacing: -0.8, weight: 'bold', maxScale: 1.3 },
  title: { fontSize: 28, lineHeight: 36, letterSpacing: -0.6, weight: 'bold', maxScale: 1.4 },
  heading: { fontSize: 20, lineHeight: 28, letterSpacing: -0.3, weight: 'bold', maxScale: 1.6 },
  figure: { fontSize: 18, lineHeight: 24, letterSpacing: -0.2, weight: 'semibold', maxScale: 1.6 },
  rowTitle: { fontSize: 16, lineHeight: 22, letterSpacing: -0.1, weight: 'semibold', maxScale: 2 },
  body: { fontSize: 15, lineHeight: 22, letterSpacing: 0, weight: 'regular', maxScale: 2 },
  callout: { fontSize: 14, lineHeight: 20, letterSpacing: 0, weight: 'medium', maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 18, letterSpacing: 0, weight: 'regular', maxScale: 2 },
  label: { fontSize: 11, lineHeight: 14, letterSpacing: 0, weight: 'medium', maxScale: 2 },
} satisfies Record<string, TypeStyle>;
export type TextVariant = keyof typeof typography;

/** The brand mark. Stroke `path` in one colour, with round caps and joins and no fill. */
export const BRAND_MARK = {
  viewBoxSize: 100,
  strokeWidth: 7,
  path: [
    'M39.5 22.5A17 17 0 1 0 22.5 39.5',
    'M60.5 22.5A17 17 0 1 1 77.5 39.5',
    'M39.5 77.5A17 17 0 1 1 22.5 60.5',
    'M60.5 77.5A17 17 0 1 0 77.5 60.5',
    'M22.5 22.5L77.5 77.5M77.5 22.5L22.5 77.5',
    'M41 41Q50 47 59 41Q53 50 59 59Q50 53 41 59Q47 50 41 41Z',
  ].join(''),
} as const;
