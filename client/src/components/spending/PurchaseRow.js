import { calculateLineTotal, formatItemName } from '@tallybag/common';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useIsTextLarge } from '../../hooks/common/useIsTextLarge.js';
import { RowIconButton } from '../common/controls/RowIconButton.js';
import { Touchable } from '../common/controls/Touchable.js';
import { Text } from '../common/Text.js';

/** `origin` names the purchase's list and buyer, and may be empty. */
export const PurchaseRow = memo(function PurchaseRow({ purchase, origin, onEdit, onDelete }) {
  const { t } = useTranslation('spending');
  const { formatMoney, formatPricedAmount } = useFormatters(purchase.currency);
  const isTextLarge = useIsTextLarge();
  const totalMinor = calculateLineTotal(purchase);
  const hasAmount = purchase.quantity !== 1 || purchase.unit !== null;
  const details = [hasAmount && formatPricedAmount(purchase), origin].filter(Boolean).join(' · ');
  const total = totalMinor === null ? t('noPrice') : formatMoney(totalMinor);
  const label = [t('editLabel', { name: purchase.name }), details, total]
    .filter(Boolean)
    .join(', ');

  return (
    <View style={styles.row}>
      <Touchable aria-label={label} onPress={() => onEdit(purchase)} style={styles.body}>
        <View style={isTextLarge ? styles.fullWidthText : styles.text}>
          <Text>{formatItemName(purchase.name)}</Text>
          {details !== '' && (
            <Text variant="caption" color="textSecondary">
              {details}
            </Text>
          )}
        </View>
        {totalMinor === null ? (
          <Text variant="caption" color="textSecondary">
            {total}
          </Text>
        ) : (
          <Text isNumeric>{total}</Text>
        )}
      </Touchable>
      <RowIconButton
        icon="trash-outline"
        label={t('deleteLabel', { name: purchase.name })}
        color="textSecondary"
        iconSize={18}
        onPress={() => onDelete(purchase)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.lg,
  },
  body: {
    flex: 1,
    minHeight: SIZES.row,
    alignContent: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  text: { flexGrow: 1, flexBasis: 140 },
  fullWidthText: { width: '100%' },
});
