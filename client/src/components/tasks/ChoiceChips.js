import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme.js';
import { Chip } from '../common/controls/Chip.js';
import { Text } from '../common/Text.js';

/** A labelled field of wrapping chips, one of which is selected. `options` are `{ value, label }`. */
export function ChoiceChips({ label, options, value, onChange }) {
  return (
    <View style={styles.field}>
      <Text variant="caption" color="textSecondary" aria-hidden style={styles.label}>
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Chip
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              label={option.label}
              color={isSelected ? 'onPrimary' : 'text'}
              background={isSelected ? 'primary' : 'surfaceVariant'}
              onPress={() => onChange(option.value)}
              style={styles.chip}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  label: { paddingHorizontal: SPACING.xs },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    minWidth: SIZES.touchTarget,
    minHeight: 40,
    justifyContent: 'center',
    paddingHorizontal: 10,
  },
});
