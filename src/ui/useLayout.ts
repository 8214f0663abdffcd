import { useWindowDimensions } from 'react-native';

const MIN_WIDE_WIDTH = 768;
const MIN_REGULAR_WIDTH = 350;
const MIN_SINGLE_LINE_WIDTH = 310;

interface Layout {
  /** A tablet or a Mac window: sidebar and two columns. */
  isWide: boolean;
  /** A small phone or large text: what sits side by side must stack. */
  isCompact: boolean;
  /** Large text on a phone: even a short label and its button must stack. */
  hasLargeText: boolean;
}

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  return {
    isWide: width >= MIN_WIDE_WIDTH,
    isCompact: width / fontScale < MIN_REGULAR_WIDTH,
    hasLargeText: width / fontScale < MIN_SINGLE_LINE_WIDTH,
  };
}
