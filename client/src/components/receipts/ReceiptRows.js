import { calculateLineTotal } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useIsTextLarge } from '../../hooks/common/useIsTextLarge.js';
import { findTarget, getLineAmount } from '../../hooks/receipts/receiptDraft.js';
import { CheckMark } from '../common/controls/CheckMark.js';
import { Touchable } from '../common/controls/Touchable.js';
import { Emoji } from '../common/Emoji.js';
import { Icon } from '../common/Icon.js';
import { Text } from '../common/Text.js';
import { ItemName } from '../items/ItemName.js';

const joinLabel = (parts) => parts.filter(Boolean).join(', ');

/** A line of `draft`: a checkbox, a button that chooses its item, and one that edits its price. */
export function ReceiptLineRow({ draft, line, emoji, onToggle, onAssign, onEdit }) {
  const { t } = useTranslation('receipts');
  const { formatMoney, formatShortAmount } = useFormatters(draft.currency);
  const isTextLarge = useIsTextLarge();
  const name = line.name ?? t('line.unnamed');
  const amount = formatShortAmount(getLineAmount(draft, line));
  const price = formatMoney(line.amountMinor);
  const willBeChecked = line.isSelected && findTarget(draft, line)?.checked === false;
  const caption = [line.text, willBeChecked && t('line.willBeChecked')].filter(Boolean).join(' · ');

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={joinLabel([name, price])}
        aria-checked={line.isSelected}
        onPress={onToggle}
        style={styles.checkbox}
      >
        <CheckMark isChecked={line.isSelected} />
      </Touchable>
      <View style={styles.buttons}>
        <Touchable
          aria-label={joinLabel([name, amount, caption, t('line.assign')])}
          onPress={onAssign}
          style={[styles.content, styles.lineContent]}
        >
          {!isTextLarge && <Emoji emoji={emoji} size={26} />}
          <View style={styles.text}>
            <View style={styles.name}>
              <View style={styles.nameText}>
                <ItemName name={name} amount={amount} isChecked={!line.isSelected && !line.isFee} />
              </View>
              {line.isDoubtful && <Icon name="chevron-down" size={16} color="warning" />}
            </View>
            {caption !== '' && (
              <Text variant="caption" color="textSecondary">
                {caption}
              </Text>
            )}
          </View>
        </Touchable>
        <Touchable
          aria-label={t('line.edit', { price, name })}
          onPress={onEdit}
          style={styles.price}
        >
          <Text variant="button" color={line.isSelected ? 'text' : 'textSecondary'} isNumeric>
            {price}
          </Text>
        </Touchable>
      </View>
    </View>
  );
}

/** A checked item for which the receipt has no line. A press gives it a price. */
export function MissingItemRow({ target, emoji, currency, onPress }) {
  const { t } = useTranslation('receipts');
  const { formatMoney, formatShortAmount } = useFormatters(currency);
  const isTextLarge = useIsTextLarge();
  const totalMinor = calculateLineTotal(target);
  const amount = formatShortAmount(target);
  const caption =
    totalMinor === null
      ? t('missing.unpriced')
      : t('missing.priced', { price: formatMoney(totalMinor) });

  return (
    <Touchable
      aria-label={joinLabel([target.name, amount, caption, t('missing.setPrice')])}
      onPress={onPress}
      style={[styles.content, styles.missing, isTextLarge && styles.wrapping]}
    >
      {!isTextLarge && <Emoji emoji={emoji} size={26} />}
      <View style={isTextLarge ? styles.wideText : styles.text}>
        <ItemName name={target.name} amount={amount} />
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </View>
      <Text variant="label" color="primary">
        {t('missing.setPrice')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  checkbox: { justifyContent: 'center', paddingLeft: SPACING.lg, paddingRight: 10 },
  // At large text the price moves below the name.
  buttons: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  content: {
    minHeight: SIZES.itemRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 6,
  },
  lineContent: { flexGrow: 1, flexBasis: '66%' },
  wrapping: { flexWrap: 'wrap', rowGap: 0 },
  text: { flex: 1 },
  wideText: { width: '100%' },
  name: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  nameText: { flexShrink: 1 },
  price: {
    minHeight: SIZES.itemRow,
    justifyContent: 'center',
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.lg,
  },
  missing: { paddingHorizontal: SPACING.lg },
});
