import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../../constants/theme.js';
import { useColors } from '../../../hooks/common/useColors.js';
import { Text } from '../Text.js';
import { Touchable } from './Touchable.js';

/** A single choice among `options`, each `{ value, label }`. */
export function SegmentedControl({ label, options, value, onChange }) {
  const colors = useColors();
  const minWidth = `${Math.floor(100 / options.length)}%`;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            hitSlop={{ top: SPACING.xs, bottom: SPACING.xs }}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              { minWidth },
              isSelected && { backgroundColor: colors.primary },
            ]}
          >
            <Text variant="label" color={isSelected ? 'onPrimary' : 'textSecondary'} isCentered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: SPACING.xs,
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
});
