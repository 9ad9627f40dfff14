import { calculateLineTotal } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { RowIconButton } from '../common/controls/RowIconButton.js';
import { Text } from '../common/Text.js';

export function PurchaseRow({ purchase, listName, onDelete }) {
  const { t } = useTranslation('spending');
  const { formatMoney, formatPricedAmount } = useFormatters(purchase.currency);
  const totalMinor = calculateLineTotal(purchase);
  const hasAmount = purchase.quantity !== 1 || purchase.unit !== null;
  const details = [hasAmount && formatPricedAmount(purchase), listName].filter(Boolean).join(' · ');

  return (
    <View style={styles.row}>
      <View accessible style={styles.body}>
        <View style={styles.text}>
          <Text>{purchase.name}</Text>
          {details !== '' && (
            <Text variant="caption" color="textSecondary">
              {details}
            </Text>
          )}
        </View>
        {totalMinor === null ? (
          <Text variant="caption" color="textSecondary">
            {t('noPrice')}
          </Text>
        ) : (
          <Text isNumeric>{formatMoney(totalMinor)}</Text>
        )}
      </View>
      <RowIconButton
        icon="trash-outline"
        label={t('deleteLabel', { name: purchase.name })}
        color="textSecondary"
        iconSize={18}
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.lg,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  text: { flexGrow: 1, flexBasis: 140 },
});
