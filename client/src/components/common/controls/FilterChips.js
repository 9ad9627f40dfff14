import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme.js';
import { useColors } from '../../../hooks/common/useColors.js';
import { Chip } from './Chip.js';

/** One chip of a row of filters. `count` is optional. */
export function FilterChip({ label, count, isSelected, ...props }) {
  const colors = useColors();
  return (
    <Chip
      aria-checked={isSelected}
      label={count === undefined ? label : `${label} ${count}`}
      color={isSelected ? 'onInverseSurface' : 'text'}
      background={isSelected ? 'inverseSurface' : 'surface'}
      style={[styles.chip, { borderColor: isSelected ? colors.inverseSurface : colors.cardBorder }]}
      {...props}
    />
  );
}

/**
 * A row of chips, one of which is selected. `options` are `{ value, label, count }`, where `count`
 * is optional. `leadingChip` is a separate filter before them. The row scrolls to the edges of a
 * screen with the usual padding.
 */
export function FilterChips({ label, options, value, onChange, leadingChip }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {leadingChip}
      {options.length > 0 && (
        <View role="radiogroup" aria-label={label} style={styles.options}>
          {options.map((option) => (
            <FilterChip
              key={option.value}
              role="radio"
              label={option.label}
              count={option.count}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  // The vertical padding holds the chips' hit slop.
  content: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: 10,
    paddingBottom: SPACING.xs,
  },
  options: { flexDirection: 'row', gap: 6 },
  chip: { minHeight: 40, maxWidth: undefined, borderWidth: 1 },
});
