import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { LIBRARY_THEMES } from '../../constants/libraryThemes.js';

/** `appearance` is 'system', 'light' or 'dark'. */
export function AppThemeProvider({ appearance = 'system', children }) {
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const theme = LIBRARY_THEMES[isDark ? 'dark' : 'light'].paper;

  return (
    <ThemeProvider theme={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
