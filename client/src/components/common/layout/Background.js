import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../../constants/theme.js';
import { useColors } from '../../../hooks/common/useColors.js';

const GRADIENT_HEIGHT = 320;
// The tint is solid behind a header, where the top `ScrollFade` has to match it.
const SOLID_TINT_HEIGHT = 112;

/** The gradient behind every screen. Its children, side by side, clear the top and side insets. */
export function Background({ children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: Math.max(insets.top, SPACING.md),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.background, { backgroundColor: colors.background }]}>
      <LinearGradient
        colors={[colors.backgroundTint, colors.background]}
        locations={[(insetStyle.paddingTop + SOLID_TINT_HEIGHT) / GRADIENT_HEIGHT, 1]}
        style={styles.gradient}
      />
      <View style={[styles.content, insetStyle]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1 },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: GRADIENT_HEIGHT },
  content: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
});
