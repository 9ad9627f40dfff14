import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme.js';
import { useColors } from '../../../hooks/common/useColors.js';
import { Chip } from './Chip.js';

/**
 * A row of chips, one of which is selected. `options` are `{ value, label, count }`, where `count`
 * is optional. The row scrolls to the edges of a screen with the usual padding.
 */
export function FilterChips({ label, options, value, onChange, children }) {
  const colors = useColors();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Chip
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              label={option.count === undefined ? option.label : `${option.label} ${option.count}`}
              color={isSelected ? 'onInverseSurface' : 'text'}
              background={isSelected ? 'inverseSurface' : 'surface'}
              onPress={() => onChange(option.value)}
              style={[
                styles.chip,
                { borderColor: isSelected ? colors.inverseSurface : colors.cardBorder },
              ]}
            />
          );
        })}
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  // The vertical padding holds the chips' hit slop.
  content: { gap: 6, paddingHorizontal: SPACING.lg, paddingTop: 10, paddingBottom: SPACING.xs },
  options: { flexDirection: 'row', gap: 6 },
  chip: { minHeight: 40, maxWidth: undefined, borderWidth: 1 },
});
