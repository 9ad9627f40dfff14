import { getListTraits, isCountable } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useItemEmoji } from '../../hooks/items/useItemEmoji.js';
import { CheckMark } from '../common/controls/CheckMark.js';
import { Chip } from '../common/controls/Chip.js';
import { ItemName } from '../items/ItemName.js';
import { ChoiceRow } from './ChoiceRow.js';

/** Returns the amount that "more" adds to `item`: the typed one, else one, else the same again. */
function getExtraAmount(item, typedEntry) {
  const { quantity, unit } = typedEntry.hasAmount ? typedEntry : item;
  return { quantity: !typedEntry.hasAmount && isCountable(item) ? 1 : quantity, unit };
}

/** An item of the list that matches the typed text. It can be checked, or be given more. */
export function MatchRow({ list, item, typedEntry, onToggle, onAdd }) {
  const { t } = useTranslation('items');
  const { formatAmount, formatShortAmount } = useFormatters(list.currency);
  const getEmoji = useItemEmoji(list.type);
  const status = t(item.checked ? 'quickAdd.matchDone' : 'quickAdd.matchOpen');
  const detail = item.section ? `${item.section} · ${status}` : status;
  const extraAmount = getExtraAmount(item, typedEntry);
  const amount = extraAmount.unit ? formatShortAmount(extraAmount) : formatAmount(extraAmount);
  const { name, section } = item;

  return (
    <ChoiceRow
      role="checkbox"
      aria-label={`${name}, ${detail}`}
      aria-checked={item.checked}
      marker={<CheckMark isChecked={item.checked} />}
      emoji={getEmoji(item)}
      title={
        <ItemName
          name={name}
          amount={formatShortAmount(item)}
          query={typedEntry.name}
          isChecked={item.checked}
        />
      }
      detail={detail}
      onPress={onToggle}
    >
      {!item.checked && getListTraits(list.type).mergesItems && (
        <Chip
          label={`+${amount}`}
          hitSlop={SPACING.sm}
          style={styles.more}
          aria-label={t('quickAdd.addMore', { name, amount })}
          background="surfaceVariant"
          onPress={() => onAdd({ ...typedEntry, ...extraAmount, name, section, hasAmount: true })}
        />
      )}
    </ChoiceRow>
  );
}

const styles = StyleSheet.create({
  more: { minHeight: 34, marginRight: SPACING.xs },
});
