import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZES } from '../../../constants/theme.js';
import { useColors } from '../../../hooks/common/useColors.js';
import { Emoji } from '../Emoji.js';
import { PressableSurface } from './PressableSurface.js';

/** A grid of `options`, each `{ value, emoji, label }`, one of which is selected. */
export function EmojiPicker({ label, options, value, onChange }) {
  const colors = useColors();
  const selectedStyle = { backgroundColor: colors.primaryContainer, borderColor: colors.primary };
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => (
        <PressableSurface
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[
            styles.option,
            option.value === value ? selectedStyle : { borderColor: colors.surface },
          ]}
        >
          <Emoji emoji={option.emoji} size={32} />
        </PressableSurface>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  // Six columns, or five where six would be narrower than a touch target.
  option: {
    flexGrow: 1,
    flexBasis: '16%',
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
});
