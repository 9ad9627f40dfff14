import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { COLORS, TYPOGRAPHY } from './theme.js';

const PAPER_ELEVATION_LEVELS = ['level0', 'level1', 'level2', 'level3', 'level4', 'level5'];

// Paper's own themes are not extended: its Babel plugin cannot import them without all of Paper.
function createPaperTheme(colors, isDark) {
  return {
    dark: isDark,
    fonts: { ...TYPOGRAPHY, default: TYPOGRAPHY.body, labelLarge: TYPOGRAPHY.label },
    colors: {
      ...colors,
      onSurface: colors.text,
      onSurfaceDisabled: colors.textSecondary,
      outlineVariant: colors.divider,
      inversePrimary: colors.onInverseSurface,
      // Each Paper control is given its background, so elevation adds no tint.
      elevation: Object.fromEntries(PAPER_ELEVATION_LEVELS.map((level) => [level, 'transparent'])),
    },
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
