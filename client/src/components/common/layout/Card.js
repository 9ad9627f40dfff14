import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SHADOWS, SPACING } from '../../../constants/theme.js';
import { useColors } from '../../../hooks/common/useColors.js';

/** Not Paper's Surface, which is two views on iOS, where `flexGrow` misses the inner one. */
export function Card({ style, ...props }) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors.cardBorder },
        style,
      ]}
      {...props}
    />
  );
}

/** The emerald card for a screen's primary value. Its text uses the `onHero` tokens. */
export function HeroCard({ style, ...props }) {
  const colors = useColors();
  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.hero, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    ...SHADOWS.card,
    gap: SPACING.md,
    padding: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  hero: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card },
});
