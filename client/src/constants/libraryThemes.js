import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { COLORS, TYPOGRAPHY } from './theme.js';

function createThemes(colors, paperBase, navigationBase) {
  return {
    paper: {
      ...paperBase,
      fonts: { ...paperBase.fonts, ...TYPOGRAPHY },
      colors: {
        ...paperBase.colors,
        ...colors,
        onBackground: colors.text,
        onSurface: colors.text,
        onSurfaceVariant: colors.textSecondary,
        outlineVariant: colors.divider,
      },
    },
    navigation: {
      ...navigationBase,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.divider,
        notification: colors.error,
      },
    },
  };
}

/** The colour and type tokens in the shapes that Paper and React Navigation take. */
export const LIBRARY_THEMES = {
  light: createThemes(COLORS.light, MD3LightTheme, DefaultTheme),
  dark: createThemes(COLORS.dark, MD3DarkTheme, DarkTheme),
};
