import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../../constants/theme.js';
import { useColors } from '../../../hooks/common/useColors.js';

const TRANSPARENT_ALPHA = '00';

/**
 * Fades scrolling content into the background at one `edge` of its parent, 'top' or 'bottom', so
 * that no row is cut square. Content under a top fade needs a top padding of `SIZES.topFade`.
 */
export const ScrollFade = memo(function ScrollFade({ edge }) {
  const { background, backgroundTint } = useColors();
  const gradientColors =
    edge === 'top'
      ? [backgroundTint, backgroundTint + TRANSPARENT_ALPHA]
      : [background + TRANSPARENT_ALPHA, background];
  return <LinearGradient colors={gradientColors} style={[styles.fade, styles[edge]]} />;
});

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  top: { top: 0, height: SIZES.topFade },
  bottom: { bottom: 0, height: SPACING.lg },
});
