import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useIsTextLarge } from '../../hooks/common/useIsTextLarge.js';
import { Emoji } from '../common/Emoji.js';
import { Text } from '../common/Text.js';

/** A line of a receipt: a label, and an `amount` or a `trailing` element. */
export function AmountLine({ emoji, label, amount, trailing, color = 'text' }) {
  const isTextLarge = useIsTextLarge();
  return (
    <View accessible style={styles.line}>
      {emoji && !isTextLarge && <Emoji emoji={emoji} size={22} />}
      <Text variant="paragraph" color={color} style={isTextLarge ? styles.wideLabel : styles.label}>
        {label}
      </Text>
      {trailing ?? (
        <Text variant="button" color={color} isNumeric>
          {amount}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  label: { flexGrow: 1, flexBasis: 120 },
  wideLabel: { flexGrow: 1 },
});
