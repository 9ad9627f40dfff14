import { Dimensions } from 'react-native';

/**
 * Returns `setFontScale(fontScale)` for browser tests, because react-native-web always reports 1.
 * Call it before the app mounts, so that its listener precedes the app's.
 */
export function createFontScaleSetter() {
  let simulatedFontScale = null;
  Dimensions.addEventListener('change', (dimensions) => {
    if (simulatedFontScale !== null) {
      dimensions.window.fontScale = simulatedFontScale;
    }
  });

  return function setFontScale(fontScale) {
    simulatedFontScale = fontScale;
    globalThis.visualViewport.dispatchEvent(new Event('resize'));
  };
}
