import { useIsFocused } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';

// In a browser, native-stack hides a covered screen with `display: none`. FlashList then measures
// rows of height 0 and mounts them all. A screen under a transparent one keeps its layout instead,
// and `visibility` takes it out of the tab order.
const IS_BROWSER = Platform.OS === 'web';

export const SCREEN_PRESENTATION = IS_BROWSER ? 'transparentModal' : 'card';

function BrowserScreen({ children }) {
  const isFocused = useIsFocused();
  // An open sheet makes all screens inert, and the browser need not restyle one that already is.
  return (
    <View inert={!isFocused} style={[styles.screen, !isFocused && styles.covered]}>
      {children}
    </View>
  );
}

/** The `screenLayout` of every navigator. */
export function renderScreenLayout({ children }) {
  return IS_BROWSER ? <BrowserScreen>{children}</BrowserScreen> : children;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  covered: { visibility: 'hidden' },
});
