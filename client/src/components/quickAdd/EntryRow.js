import { calculateLineTotal, getListTraits, matchCategory } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme.js';
import { useCategories } from '../../hooks/categories/useCategories.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useItemEmoji } from '../../hooks/items/useItemEmoji.js';
import { usePriceDescription } from '../../hooks/items/usePriceDescription.js';
import { useDueLabels } from '../../hooks/tasks/useDueLabels.js';
import { RowIconButton } from '../common/controls/RowIconButton.js';
import { Touchable } from '../common/controls/Touchable.js';
import { Icon } from '../common/Icon.js';
import { Text } from '../common/Text.js';
import { ItemName } from '../items/ItemName.js';
import { ChoiceRow } from './ChoiceRow.js';

const ADDED_ICON = { name: 'add-circle', color: 'primary' };
const SKIPPED_ICON = { name: 'add-circle-outline', color: 'textSecondary' };

/**
 * What adding a suggestion or the typed text would add. `preview` is from `useEntryPreviews`.
 * `onAddToCart` is optional. The typed text has `onSwitchBasis`, and shows its line total.
 */
export function EntryRow({ list, preview, query, onAdd, onAddToCart, onSwitchBasis }) {
  const { t } = useTranslation('items');
  const { getCategory } = useCategories();
  const { formatMoney, formatShortAmount } = useFormatters(list.currency);
  const describePrice = usePriceDescription(list.currency);
  const { describeDue } = useDueLabels();
  const getEmoji = useItemEmoji(list.type);

  const { name, foreignPrice } = preview;
  const item = { ...preview, categoryId: preview.categoryId ?? matchCategory(name) };
  const amount = formatShortAmount(item);
  const totalMinor = calculateLineTotal(item);
  const isTotalShown = onSwitchBasis && totalMinor !== null && !item.isPriceRecalled;
  const recalledPriceKey = item.isPricePaid ? 'quickAdd.lastPaid' : 'quickAdd.listedPrice';
  const recalledPrice =
    item.isPriceRecalled && t(recalledPriceKey, { amount: describePrice(item) });
  const aisle = getListTraits(list.type).hasAisles ? getCategory(item).label : null;
  const detail =
    [item.section, describeDue(item), recalledPrice, item.note].filter(Boolean).join(' · ') ||
    aisle;
  const priceWarning =
    foreignPrice && t('quickAdd.foreignPrice', { price: foreignPrice, currency: list.currency });
  const warning = preview.isSkipped ? t(`quickAdd.skipped.${preview.skipReason}`) : priceWarning;
  const total = isTotalShown && formatMoney(totalMinor);
  const canSwitchBasis = total && item.quantity !== 1;

  return (
    <ChoiceRow
      aria-label={t('quickAdd.suggestion', {
        label: [name, amount, detail, total, warning].filter(Boolean).join(', '),
      })}
      marker={<Icon size={26} {...(preview.isSkipped ? SKIPPED_ICON : ADDED_ICON)} />}
      emoji={getEmoji(item)}
      title={<ItemName name={name} amount={amount} query={query} />}
      detail={detail}
      warning={warning}
      onPress={onAdd}
    >
      {canSwitchBasis && (
        <BasisSwitch
          total={total}
          basis={item.priceBasis === 'total' ? t('quickAdd.forAll') : describePrice(item)}
          onPress={onSwitchBasis}
        />
      )}
      {total && !canSwitchBasis && (
        <Text isNumeric style={styles.total}>
          {total}
        </Text>
      )}
      {onAddToCart && (
        <RowIconButton
          icon="cart-outline"
          label={t('quickAdd.addToCart', { name })}
          onPress={onAddToCart}
        />
      )}
    </ChoiceRow>
  );
}

function BasisSwitch({ total, basis, onPress }) {
  const { t } = useTranslation('items');
  return (
    <Touchable
      aria-label={t('quickAdd.switchBasis', { total, basis })}
      onPress={onPress}
      style={[styles.total, styles.basisSwitch]}
    >
      <Text isNumeric>{total}</Text>
      <View style={styles.basis}>
        <Icon name="swap-horizontal" size={14} color="primary" />
        <Text variant="label" color="primary">
          {basis}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  total: { paddingHorizontal: SPACING.xs },
  basisSwitch: {
    flexShrink: 1,
    minHeight: SIZES.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  basis: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
