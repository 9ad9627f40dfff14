import { formatItemName } from '@tallybag/common';
import { StyleSheet } from 'react-native';
import { FONTS } from '../../constants/theme.js';
import { Text } from '../common/Text.js';

const NO_BREAK_SPACE = '\u00A0';

function highlightQuery(text, query, color) {
  const startIndex = text.toLowerCase().indexOf(query.toLowerCase());
  if (startIndex < 0) {
    return text;
  }
  const endIndex = startIndex + query.length;
  return (
    <>
      {text.slice(0, startIndex)}
      <Text color={color} style={styles.match}>
        {text.slice(startIndex, endIndex)}
      </Text>
      {text.slice(endIndex)}
    </>
  );
}

/** An item's name with its `amount`, if any, in bold beside it. A searched `query` is bold too. */
export function ItemName({ name, amount, query, isChecked = false }) {
  const color = isChecked ? 'textSecondary' : 'text';
  const text = formatItemName(name);
  return (
    <Text color={color} style={isChecked && styles.checked}>
      {query ? highlightQuery(text, query, color) : text}
      {amount && (
        <Text color={isChecked ? color : 'primary'} style={styles.amount}>
          {`  ${amount.replace(' ', NO_BREAK_SPACE)}`}
        </Text>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  checked: { textDecorationLine: 'line-through' },
  match: { fontFamily: FONTS.extraBold },
  amount: { fontFamily: FONTS.extraBold, fontSize: 14 },
});
