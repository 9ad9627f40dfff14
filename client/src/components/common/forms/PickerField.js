import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZES, SPACING } from '../../../constants/theme.js';
import { useColors } from '../../../hooks/common/useColors.js';
import { Icon } from '../Icon.js';
import { Text } from '../Text.js';
import { Touchable } from '../controls/Touchable.js';

/** Looks like a `TextField` and opens a picker. `background` is a colour token. */
export function PickerField({
  label,
  value,
  leading,
  background = 'surfaceVariant',
  onPress,
  style,
}) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={`${label}, ${value}`}
      onPress={onPress}
      style={[styles.field, { backgroundColor: colors[background] }, style]}
    >
      {leading}
      <View style={styles.text}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text>{value}</Text>
      </View>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: SIZES.row + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  text: { flex: 1 },
});
