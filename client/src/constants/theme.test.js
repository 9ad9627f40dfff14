import { COLORS } from './theme.js';

const SURFACES = ['background', 'backgroundTint', 'surface', 'surfaceVariant'];
const CONTAINERS = ['primaryContainer', 'warningContainer', 'errorContainer', 'aiContainer'];
const HERO = ['heroStart', 'heroEnd'];

/** Each text or icon colour, and the backgrounds that it is drawn on. */
const CONTENT_BACKGROUNDS = {
  text: [...SURFACES, ...CONTAINERS],
  textSecondary: [...SURFACES, ...CONTAINERS, 'divider'],
  primary: [...SURFACES, 'primaryContainer'],
  warning: [...SURFACES, 'warningContainer', 'aiContainer'],
  error: [...SURFACES, 'errorContainer'],
  ai: [...SURFACES, 'aiContainer'],
  violet: ['violetContainer'],
  onPrimary: ['primary'],
  onError: ['error'],
  onAi: ['ai'],
  onInverseSurface: ['inverseSurface'],
  onHero: [...HERO, 'heroControl'],
  onHeroSecondary: HERO,
  heroWarningFill: HERO,
  onHeroFill: ['heroPrimaryFill'],
};

/** Bars and outlines, whose meaning is also given in words. */
const GRAPHIC_BACKGROUNDS = {
  outline: ['surface', 'surfaceVariant'],
  primaryFill: ['divider', 'surface'],
  warningFill: ['divider', 'surface'],
  error: ['divider'],
  heroPrimaryFill: ['heroTrack'],
  heroWarningFill: ['heroTrack'],
  heroPlannedFill: ['heroTrack'],
  heroPlannedOverFill: ['heroTrack'],
  heroErrorFill: ['heroTrack'],
};

// The formulas are those of WCAG 2.2.
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findPairsBelow(minimumRatio, backgroundsByColor, colors) {
  return Object.entries(backgroundsByColor).flatMap(([color, backgrounds]) =>
    backgrounds
      .filter(
        (background) => !(getContrastRatio(colors[color], colors[background]) >= minimumRatio),
      )
      .map((background) => `${color} on ${background}`),
  );
}

test('black on white has a contrast ratio of 21', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBe(21);
});

describe.each(['light', 'dark'])('%s theme', (scheme) => {
  test('every text and icon colour pair reaches 4.5:1', () => {
    expect(findPairsBelow(4.5, CONTENT_BACKGROUNDS, COLORS[scheme])).toEqual([]);
  });

  test('every bar and outline reaches 3:1', () => {
    expect(findPairsBelow(3, GRAPHIC_BACKGROUNDS, COLORS[scheme])).toEqual([]);
  });
});
