import { formatItemName } from '@tallybag/common';
import { StyleSheet } from 'react-native';
import { FONTS } from '../../constants/theme.js';
import { Text } from '../common/Text.js';

const NO_BREAK_SPACE = '\u00A0';

/** An item's name with its `amount`, if any, in bold beside it. */
export function ItemName({ name, amount, isChecked = false }) {
  return (
    <Text color={isChecked ? 'textSecondary' : 'text'} style={isChecked && styles.checked}>
      {formatItemName(name)}
      {amount && (
        <Text color={isChecked ? 'textSecondary' : 'primary'} style={styles.amount}>
          {`  ${amount.replace(' ', NO_BREAK_SPACE)}`}
        </Text>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  checked: { textDecorationLine: 'line-through' },
  amount: { fontFamily: FONTS.extraBold, fontSize: 14 },
});
