import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZES, SPACING } from '../../../constants/theme.js';
import { useColors } from '../../../hooks/common/useColors.js';
import { Text } from '../Text.js';
import { PressableSurface } from './PressableSurface.js';

/**
 * A single choice among `options`, each `{ value, label }`. With `isCompact`, each option is only
 * as wide as its label, and with `isStacked` each has its own line.
 * Not Paper's SegmentedButtons, which truncates its labels and has no radio role.
 */
export function SegmentedControl({
  label,
  options,
  value,
  onChange,
  isCompact = false,
  isStacked = false,
}) {
  const colors = useColors();
  const minWidth = isStacked ? '100%' : `${Math.floor(100 / options.length)}%`;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.track,
        isCompact && styles.compactTrack,
        { backgroundColor: colors.surfaceVariant, borderColor: colors.divider },
      ]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onPrimary' : 'textSecondary';
        return (
          <PressableSurface
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            hitSlop={{ top: SPACING.xs, bottom: SPACING.xs }}
            onPress={() => onChange(option.value)}
            color={color}
            background={isSelected ? 'primary' : null}
            style={[styles.segment, isCompact ? styles.compactSegment : { minWidth }]}
          >
            <Text variant="label" color={color} isCentered>
              {option.label}
            </Text>
          </PressableSurface>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: 40,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: 12,
  },
  compactTrack: { maxWidth: '100%', padding: 1, borderRadius: RADIUS.card },
  compactSegment: { minWidth: SIZES.touchTarget, paddingHorizontal: 10, borderRadius: RADIUS.full },
});
