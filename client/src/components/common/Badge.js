import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useColors } from '../../hooks/common/useColors.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/**
 * A static pill. `color` and `background` are colour tokens.
 * Not Paper's Badge, which is one line of a fixed height, without an icon.
 */
export function Badge({ label, icon, color = 'text', background = 'surfaceVariant', style }) {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="label" color={color} isNumeric>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.control,
  },
});
