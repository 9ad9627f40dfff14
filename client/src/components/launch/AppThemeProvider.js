import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { LIBRARY_THEMES } from '../../constants/libraryThemes.js';
import { renderIonicon } from '../common/Icon.js';

const PAPER_SETTINGS = { icon: renderIonicon };

/** `appearance` is 'system', 'light' or 'dark'. */
export function AppThemeProvider({ appearance = 'system', children }) {
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const theme = LIBRARY_THEMES[isDark ? 'dark' : 'light'].paper;

  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
