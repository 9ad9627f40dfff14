import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

/** Applies 'system', 'light' or 'dark' to system sheets and pickers. A browser has no such call. */
function setAppearance(appearance) {
  Appearance.setColorScheme?.(appearance === 'system' ? 'unspecified' : appearance);
}

/** Keeps the splash screen visible from this call until `hideSplashScreen`. */
export function createSystemUi() {
  SplashScreen.preventAutoHideAsync();
  return {
    hideSplashScreen: () => SplashScreen.hide(),
    loadFonts: (fontAssets) => loadAsync(fontAssets),
    setAppearance,
    setBackgroundColor: (color) => setBackgroundColorAsync(color),
  };
}
