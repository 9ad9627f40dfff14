import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useColors } from '../../hooks/common/useColors.js';

const TOOTH_COUNT = 24;
const EDGE_HEIGHT = 8;
const EDGE_PATH = `M0 0${' l1 1 l1 -1'.repeat(TOOTH_COUNT)}z`;

/** A card with a zigzag bottom edge. */
export function ReceiptCard({ children }) {
  const colors = useColors();
  return (
    <View>
      <View style={[styles.card, { backgroundColor: colors.surface }]}>{children}</View>
      <Svg
        width="100%"
        height={EDGE_HEIGHT}
        viewBox={`0 0 ${2 * TOOTH_COUNT} 1`}
        preserveAspectRatio="none"
      >
        <Path d={EDGE_PATH} fill={colors.surface} />
      </Svg>
    </View>
  );
}

/** React Native cannot dash a single border on iOS. */
export function DashedDivider() {
  const colors = useColors();
  return (
    <Svg width="100%" height={2}>
      <Line x2="100%" y1={1} y2={1} stroke={colors.divider} strokeWidth={2} strokeDasharray="6 4" />
    </Svg>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    padding: SPACING.xl,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
});
