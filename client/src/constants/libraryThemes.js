import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { COLORS, TYPOGRAPHY } from './theme.js';

// Paper's own themes are not extended: importing them bundles all of Paper and its icon font.
function createPaperTheme(colors, isDark) {
  return {
    dark: isDark,
    version: 3,
    isV3: true,
    animation: { scale: 1 },
    fonts: { ...TYPOGRAPHY, default: TYPOGRAPHY.body },
    colors: { ...colors, onSurface: colors.text, outlineVariant: colors.divider },
  };
}

function createNavigationTheme(colors, baseTheme) {
  return {
    ...baseTheme,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.error,
    },
  };
}

/** The colour and type tokens in the shapes that Paper and React Navigation take. */
export const LIBRARY_THEMES = {
  light: {
    paper: createPaperTheme(COLORS.light, false),
    navigation: createNavigationTheme(COLORS.light, DefaultTheme),
  },
  dark: {
    paper: createPaperTheme(COLORS.dark, true),
    navigation: createNavigationTheme(COLORS.dark, DarkTheme),
  },
};
