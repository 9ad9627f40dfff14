import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZES, SPACING } from '../../../constants/theme.js';
import { useIsTextLarge } from '../../../hooks/common/useIsTextLarge.js';
import { Icon } from '../Icon.js';
import { Text } from '../Text.js';
import { PressableSurface } from '../controls/PressableSurface.js';

/** Looks like a `TextField` and opens a picker. `background` is a colour token. */
export function PickerField({
  label,
  value,
  leading,
  background = 'surfaceVariant',
  onPress,
  style,
}) {
  const isTextLarge = useIsTextLarge();
  return (
    <PressableSurface
      aria-label={`${label}, ${value}`}
      onPress={onPress}
      background={background}
      style={[styles.field, style]}
    >
      {!isTextLarge && leading}
      <View style={styles.text}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text>{value}</Text>
      </View>
      <Icon name="chevron-forward" size={18} />
    </PressableSurface>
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
