import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../../constants/theme.js';
import { Emoji } from '../Emoji.js';
import { Icon } from '../Icon.js';
import { Text } from '../Text.js';
import { PressableSurface } from './PressableSurface.js';

/**
 * A small pill button. `color` and `background` are colour tokens; a null `background` is none.
 * Not Paper's Chip, which truncates its label to one line at large text sizes.
 */
export function Chip({
  label,
  icon,
  emoji,
  color = 'text',
  background = 'surface',
  style,
  ...props
}) {
  return (
    <PressableSurface
      aria-label={label}
      hitSlop={SPACING.xs}
      color={color}
      background={background}
      style={[styles.chip, background ? styles.filled : styles.bare, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      {emoji && <Emoji emoji={emoji} size={22} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  filled: { maxWidth: '100%', paddingHorizontal: SPACING.lg },
  // The ripple extends past the label, which stays aligned with its neighbours.
  bare: { flexShrink: 1, marginHorizontal: -SPACING.sm, paddingHorizontal: SPACING.sm },
});
