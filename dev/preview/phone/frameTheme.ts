import { Appearance } from 'react-native';

/** Follows the theme that the panel sets on the iframe around this page, if there is one. */
export function followFrameTheme(): void {
  const frame = window.frameElement;
  if (frame === null) return;
  const applyTheme = () => {
    const theme = frame.getAttribute('data-theme');
    Appearance.setColorScheme(theme === 'light' || theme === 'dark' ? theme : 'auto');
  };
  applyTheme();
  new MutationObserver(applyTheme).observe(frame, { attributeFilter: ['data-theme'] });
}
