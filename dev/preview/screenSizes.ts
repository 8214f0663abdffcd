export const SCREEN_SIZE_NAMES = ['phone', 'small', 'tablet'] as const;
export type ScreenSizeName = (typeof SCREEN_SIZE_NAMES)[number];

/** In points. */
export const SCREEN_SIZES: Record<ScreenSizeName, { width: number; height: number }> = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  tablet: { width: 1180, height: 820 },
};
