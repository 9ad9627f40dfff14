import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../../constants/theme.js';
import { useColors } from '../../../hooks/common/useColors.js';
import { Emoji } from '../Emoji.js';
import { Icon } from '../Icon.js';
import { Text } from '../Text.js';
import { Touchable } from './Touchable.js';

/** A small pill button. `color` and `background` are colour tokens; a null `background` is none. */
export function Chip({
  label,
  icon,
  emoji,
  color = 'text',
  background = 'surface',
  style,
  ...props
}) {
  const colors = useColors();
  const backgroundStyle = background && [styles.filled, { backgroundColor: colors[background] }];
  return (
    <Touchable
      aria-label={label}
      hitSlop={SPACING.xs}
      style={[styles.chip, backgroundStyle, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      {emoji && <Emoji emoji={emoji} size={22} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 44,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.full,
  },
  filled: { paddingHorizontal: SPACING.lg },
});
