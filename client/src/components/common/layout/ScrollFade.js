import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../../constants/theme.js';
import { useColors } from '../../../hooks/common/useColors.js';

const TRANSPARENT_ALPHA = '00';
const BACKGROUND_COLORS = { top: 'backgroundTint', bottom: 'background' };

/**
 * Fades scrolling content into the background at one `edge` of its parent, 'top' or 'bottom', so
 * that no row is cut square. Content under a top fade needs a top padding of `SIZES.topFade`.
 * `color` is the colour token behind the content, by default that of the screen at `edge`.
 */
export const ScrollFade = memo(function ScrollFade({
  edge,
  color = BACKGROUND_COLORS[edge],
  style,
}) {
  const opaqueColor = useColors()[color];
  const transparentColor = opaqueColor + TRANSPARENT_ALPHA;
  const gradientColors =
    edge === 'top' ? [opaqueColor, transparentColor] : [transparentColor, opaqueColor];
  return <LinearGradient colors={gradientColors} style={[styles.fade, styles[edge], style]} />;
});

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  top: { top: 0, height: SIZES.topFade },
  bottom: { bottom: 0, height: SPACING.lg },
});
