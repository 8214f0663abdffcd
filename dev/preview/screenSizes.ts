export const SCREEN_SIZE_NAMES = ['phone', 'small', 'tablet', 'large-text'] as const;
export type ScreenSizeName = (typeof SCREEN_SIZE_NAMES)[number];

/** In points. */
export const SCREEN_SIZES: Record<ScreenSizeName, { width: number; height: number; fontScale: number }> = {
  phone: { width: 390, height: 844, fontScale: 1 },
  small: { width: 320, height: 568, fontScale: 1 },
  tablet: { width: 1180, height: 820, fontScale: 1 },
  'large-text': { width: 390, height: 844, fontScale: 2 },
};
