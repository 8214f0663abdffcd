import { useColorScheme } from 'react-native';

const lightColors = {
  background: '#F4F5F7',
  surface: '#FFFFFF',
  raisedSurface: '#FFFFFF',
  separator: '#E4E7EC',
  switchTrack: '#D3D8E0',
  otherUsage: '#A7AEBA',
  text: '#10141C',
  secondaryText: '#5B6472',
  onFill: '#FFFFFF',
  accentFill: '#1F5EEA',
  accent: '#1F5EEA',
  accentTint: '#E8EFFE',
  success: '#12784A',
  successTint: '#E2F5EA',
  warning: '#9A5200',
  warningTint: '#FFF1DC',
  danger: '#C62A2A',
  dangerTint: '#FDE9E9',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  background: '#0B0D12',
  surface: '#181B22',
  raisedSurface: '#2A2F3A',
  separator: '#2A2F3A',
  switchTrack: '#3A414F',
  otherUsage: '#5B6472',
  text: '#F3F5F8',
  secondaryText: '#9BA4B3',
  onFill: '#FFFFFF',
  accentFill: '#2F6BF0',
  accent: '#86ADFF',
  accentTint: '#17233F',
  success: '#4CD08C',
  successTint: '#112B1F',
  warning: '#FFB75C',
  warningTint: '#33240F',
  danger: '#FF8585',
  dangerTint: '#381818',
};

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

/** `fill` is an opaque backing for white glyphs on photos, and is the same in both themes. */
export const tones: Record<Tone, { foreground: ColorName; tint: ColorName; fill: string }> = {
  neutral: { foreground: 'secondaryText', tint: 'separator', fill: '#2B313C' },
  accent: { foreground: 'accent', tint: 'accentTint', fill: '#1F5EEA' },
  success: { foreground: 'success', tint: 'successTint', fill: '#12784A' },
  warning: { foreground: 'warning', tint: 'warningTint', fill: '#B05E00' },
  danger: { foreground: 'danger', tint: 'dangerTint', fill: '#C62A2A' },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { card: 20, button: 16, cover: 12, pill: 999 } as const;
export const shadows = {
  illustration: '0 12px 24px rgba(16, 20, 28, 0.2)',
  toast: '0 8px 28px rgba(0, 0, 0, 0.24)',
} as const;

export const MIN_TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.6;
export const MAX_CONTENT_WIDTH = 640;

export const typography = {
  largeTitle: { fontSize: 32, lineHeight: 38, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: -0.4 },
  statistic: { fontSize: 20, lineHeight: 24, fontWeight: '700' },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  label: { fontSize: 17, lineHeight: 22, fontWeight: '400' },
  body: { fontSize: 15, lineHeight: 20, fontWeight: '400' },
  bodyStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  tag: { fontSize: 11, lineHeight: 16, fontWeight: '700' },
} as const;

export type TextVariant = keyof typeof typography;

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}
