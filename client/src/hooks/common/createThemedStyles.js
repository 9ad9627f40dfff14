import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { COLORS } from '../../constants/theme.js';

/**
 * Returns a hook that gives the style sheet `getStyles(colors)` of the active theme. It is for
 * components with many instances: in a browser, an inline style is converted at every render.
 */
export function createThemedStyles(getStyles) {
  const lightStyles = StyleSheet.create(getStyles(COLORS.light));
  const darkStyles = StyleSheet.create(getStyles(COLORS.dark));
  return function useThemedStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}
