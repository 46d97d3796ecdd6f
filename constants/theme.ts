import type { TextStyle } from 'react-native';

const DARK_COLORS = {
  screenBackground: '#0F172A',
  cardBackground: '#1E293B',
  borderDefault: '#334155',
  borderStrong: '#475569',
  actionPrimary: '#E2E8F0',
  textPrimary: '#E2E8F0',
  textSecondary: '#94A3B8',
  textInverse: '#0F172A',
  statusSuccess: '#34D399',
  statusWarning: '#FBBF24',
  statusError: '#F87171',
  statusInfo: '#60A5FA',
  modalBackdrop: '#00000099',
};

export type ThemeColors = typeof DARK_COLORS;
export type ColorToken = keyof ThemeColors;
export type ColorScheme = 'dark' | 'light';

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
  dark: DARK_COLORS,
  light: {
    screenBackground: '#F7F8FB',
    cardBackground: '#FFFFFF',
    borderDefault: '#E5E7EB',
    borderStrong: '#D1D5DB',
    actionPrimary: '#0F172A',
    textPrimary: '#0F172A',
    textSecondary: '#475467',
    textInverse: '#FFFFFF',
    statusSuccess: '#15734C',
    statusWarning: '#8F5C00',
    statusError: '#B0303A',
    statusInfo: '#1D4ED8',
    modalBackdrop: '#00000066',
  },
};

export const TONE_COLORS = {
  neutral: 'textPrimary',
  success: 'statusSuccess',
  warning: 'statusWarning',
  error: 'statusError',
  info: 'statusInfo',
} as const satisfies Record<string, ColorToken>;
export type Tone = keyof typeof TONE_COLORS;

/** Returns a `#RRGGBB` colour at 9% opacity: the fill behind text or an icon of that colour. */
export function getTintColor(hexColor: string): string {
  return `${hexColor}17`;
}

export const SPACING = { none: 0, xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export type SpacingToken = keyof typeof SPACING;

export const RADII = { tag: 8, control: 12, card: 16, pill: 999 } as const;
export const ICON_SIZES = { sm: 16, md: 20, tab: 22, lg: 24 } as const;
export const MIN_TOUCH_SIZE = 44;
export const OPACITIES = { pressed: 0.6, disabled: 0.45 } as const;

export const BREAKPOINTS = { tablet: 700, wide: 1024 } as const;
export const MAX_WIDTHS = { dialog: 440, form: 640, content: 920 } as const;

export const TYPOGRAPHY = {
  detailName: { fontSize: 26, lineHeight: 36, fontWeight: '700', letterSpacing: -0.4 },
  title: { fontSize: 22, lineHeight: 30, fontWeight: '600', letterSpacing: -0.3 },
  heading: { fontSize: 18, lineHeight: 26, fontWeight: '600', letterSpacing: -0.2 },
  button: { fontSize: 16, lineHeight: 24, fontWeight: '500' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  rowTitle: { fontSize: 15, lineHeight: 22, fontWeight: '600' },
  subtitle: { fontSize: 13, lineHeight: 20, fontWeight: '400' },
  chip: { fontSize: 13, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 18, fontWeight: '500' },
  badge: { fontSize: 12, lineHeight: 18, fontWeight: '600' },
  groupLabel: {
    fontSize: 12,
    lineHeight: 18,
    fontWeight: '600',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  tag: {
    fontSize: 10,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TYPOGRAPHY;
