import { useWindowDimensions } from 'react-native';

const MIN_WIDE_WIDTH = 768;
const MIN_REGULAR_WIDTH = 350;

interface Layout {
  /** A tablet or a Mac window: sidebar and two columns. */
  isWide: boolean;
  /** A small phone or large text: what sits side by side must stack. */
  isCompact: boolean;
}

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  return { isWide: width >= MIN_WIDE_WIDTH, isCompact: width / fontScale < MIN_REGULAR_WIDTH };
}
