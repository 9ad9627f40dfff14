export const COLORS = {
  light: {
    background: '#EFF7EE',
    backgroundTint: '#D5EDD6',
    surface: '#FFFFFF',
    surfaceVariant: '#F1F6F1',
    cardBorder: '#FFFFFF',
    divider: '#E6ECE6',
    outline: '#7C8A82',
    text: '#1A1D1E',
    textSecondary: '#535F66',
    primary: '#256F2B',
    onPrimary: '#FFFFFF',
    primaryContainer: '#E1F2E1',
    primaryFill: '#36913B',
    warning: '#8A5000',
    warningContainer: '#FFF1D6',
    warningFill: '#C27200',
    error: '#B92323',
    onError: '#FFFFFF',
    errorContainer: '#FDE8E8',
    ai: '#135CB0',
    aiContainer: '#E3F0FD',
    heroStart: '#245A42',
    heroEnd: '#1B4332',
    heroTrack: '#10301F',
    onHero: '#FFFFFF',
    onHeroSecondary: '#CDE9D8',
    heroPrimaryFill: '#95D5B2',
    heroWarningFill: '#FFC25C',
    heroErrorFill: '#FF5A50',
    onAi: '#FFFFFF',
    inverseSurface: '#1A1D1E',
    onInverseSurface: '#FFFFFF',
    onHeroFill: '#10301F',
    heroControl: '#3A6853',
    backdrop: '#000000',
  },
  dark: {
    background: '#0D1117',
    backgroundTint: '#12281E',
    surface: '#161B22',
    surfaceVariant: '#212830',
    cardBorder: '#262D36',
    divider: '#2A313A',
    outline: '#77828D',
    text: '#F2F5F3',
    textSecondary: '#A3ADB8',
    primary: '#7FD68A',
    onPrimary: '#08210D',
    primaryContainer: '#173524',
    primaryFill: '#5FC46B',
    warning: '#FFC25C',
    warningContainer: '#3A2A0C',
    warningFill: '#FFB020',
    error: '#FF9089',
    onError: '#330605',
    errorContainer: '#431B1B',
    ai: '#86BFFF',
    aiContainer: '#14293F',
    heroStart: '#245A42',
    heroEnd: '#1B4332',
    heroTrack: '#10301F',
    onHero: '#FFFFFF',
    onHeroSecondary: '#CDE9D8',
    heroPrimaryFill: '#95D5B2',
    heroWarningFill: '#FFC25C',
    heroErrorFill: '#FF5A50',
    onAi: '#0A1A2B',
    inverseSurface: '#F2F5F3',
    onInverseSurface: '#1A1D1E',
    onHeroFill: '#10301F',
    heroControl: '#3A6853',
    backdrop: '#000000',
  },
};

export const FONTS = {
  medium: 'PlusJakartaSans_500Medium',
  semiBold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  extraBold: 'PlusJakartaSans_800ExtraBold',
};

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.extraBold, fontSize: 32, lineHeight: 40, letterSpacing: -0.8 },
  headline: { fontFamily: FONTS.extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  title: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 21 },
  button: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 21 },
  paragraph: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: FONTS.bold, fontSize: 11, lineHeight: 15 },
};

/** Variants that are large already, or share a fixed row, grow less than the system text size. */
export const MAX_FONT_SCALES = { display: 1.3, headline: 1.4, tab: 1.2 };

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 };

export const RADIUS = { control: 16, group: 20, card: 24, sheet: 28, full: 999 };

export const SIZES = {
  touchTarget: 48,
  button: 52,
  row: 56,
  contentMaxWidth: 640,
  twoPaneMinWidth: 840,
  twoPaneMinHeight: 480,
};

export const SHADOWS = {
  card: { boxShadow: '0px 4px 16px rgba(16, 48, 31, 0.06)' },
  floating: { boxShadow: '0px 8px 24px rgba(16, 48, 31, 0.16)' },
};
