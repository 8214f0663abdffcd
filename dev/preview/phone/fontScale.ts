import { Dimensions } from 'react-native';

/**
 * react-native-web has no font scale, so this imitates one. It cannot see `maxFontSizeMultiplier`:
 * text that the app caps is larger here than on a phone.
 */
export function applyFontScale(fontScale: number): void {
  function updateDimensions(): void {
    Object.assign(Dimensions.get('window'), { fontScale });
  }
  updateDimensions();
  Dimensions.addEventListener('change', updateDimensions);
  document.documentElement.style.setProperty('--font-scale', String(fontScale));
}
