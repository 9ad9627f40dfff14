import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { RADIUS, SPACING } from '../../../constants/theme.js';
import { useColors } from '../../../hooks/common/useColors.js';

/** One row's part of a `RowGroup`, for a virtualized list, where rows have no common parent. */
export function GroupedRow({ isFirst, isLast, children }) {
  const colors = useColors();
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.cardBorder };
  return (
    <View style={[styles.row, colorStyle, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider bold />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, borderLeftWidth: 1, borderRightWidth: 1 },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.group,
    borderTopRightRadius: RADIUS.group,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.group,
    borderBottomRightRadius: RADIUS.group,
  },
});
