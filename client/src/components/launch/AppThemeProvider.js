import { StatusBar } from 'expo-status-bar';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { LIBRARY_THEMES } from '../../constants/libraryThemes.js';
import { MAX_FONT_SCALES, SIZES } from '../../constants/theme.js';
import { IsTextLargeContext } from '../../hooks/common/useIsTextLarge.js';
import { renderIonicon } from '../common/Icon.js';

const PAPER_SETTINGS = { icon: renderIonicon };

function TextSizeProvider({ children }) {
  const { width, fontScale } = useWindowDimensions();
  const isTextLarge = width < SIZES.rowMinWidth * Math.min(fontScale, MAX_FONT_SCALES.body);
  return <IsTextLargeContext value={isTextLarge}>{children}</IsTextLargeContext>;
}

/** `appearance` is 'system', 'light' or 'dark'. */
export function AppThemeProvider({ appearance = 'system', children }) {
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const theme = LIBRARY_THEMES[isDark ? 'dark' : 'light'].paper;

  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <TextSizeProvider>{children}</TextSizeProvider>
    </PaperProvider>
  );
}
