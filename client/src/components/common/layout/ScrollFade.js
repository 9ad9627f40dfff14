import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../../constants/theme.js';
import { useColors } from '../../../hooks/common/useColors.js';

const TRANSPARENT_ALPHA = '00';

/** Fades a list into the background at the bottom of its parent, so that no row is cut square. */
export const ScrollFade = memo(function ScrollFade() {
  const { background } = useColors();
  return (
    <LinearGradient colors={[background + TRANSPARENT_ALPHA, background]} style={styles.fade} />
  );
});

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: SPACING.lg,
    pointerEvents: 'none',
  },
});
