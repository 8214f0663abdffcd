import { useWindowDimensions } from 'react-native';
import { SCREEN_SIZES, type ScreenSizeName } from '../screenSizes';

const PANEL_WIDTH = 380;
/** The bezel and the page's padding, on both sides together. */
const FRAME_MARGIN = 72;
const MIN_SCALE = 0.4;

export type FrameTheme = 'system' | 'light' | 'dark';

interface PhoneFrameProps {
  url: string;
  sizeName: ScreenSizeName;
  theme: FrameTheme;
}

export function PhoneFrame({ url, sizeName, theme }: PhoneFrameProps) {
  const windowSize = useWindowDimensions();
  const { width, height } = SCREEN_SIZES[sizeName];
  const widthScale = (windowSize.width - PANEL_WIDTH - FRAME_MARGIN) / width;
  const heightScale = (windowSize.height - FRAME_MARGIN) / height;
  const scale = Math.max(MIN_SCALE, Math.min(1, widthScale, heightScale));

  return (
    <main className={`frame ${sizeName}`} style={{ width: width * scale, height: height * scale }}>
      <iframe title="Phone" src={url} data-theme={theme} style={{ width, height, scale }} />
    </main>
  );
}
