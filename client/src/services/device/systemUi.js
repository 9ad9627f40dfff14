import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';

/** Keeps the splash screen visible from this call until `hideSplashScreen`. */
export function createSystemUi() {
  SplashScreen.preventAutoHideAsync();
  return {
    hideSplashScreen: () => SplashScreen.hide(),
    loadFonts: (fontAssets) => loadAsync(fontAssets),
    setBackgroundColor: (color) => setBackgroundColorAsync(color),
  };
}
