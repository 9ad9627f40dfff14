import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../../constants/theme.js';
import { useColors } from '../../../hooks/common/useColors.js';

/** One row's part of a `RowGroup`, for a virtualized list, where rows have no common parent. */
export function GroupedRow({ isFirst, isLast, children }) {
  const colors = useColors();
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.cardBorder };
  return (
    <View style={[styles.row, colorStyle, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <View style={[styles.divider, { backgroundColor: colors.divider }]} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, borderLeftWidth: 1, borderRightWidth: 1 },
  // The divider and the borders add no height: FlashList leaves a gap where rows differ by 1 px.
  divider: { position: 'absolute', top: 0, left: SPACING.lg, right: SPACING.lg, height: 1 },
  first: {
    marginTop: -1,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.group,
    borderTopRightRadius: RADIUS.group,
  },
  last: {
    marginBottom: -1,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.group,
    borderBottomRightRadius: RADIUS.group,
  },
});
