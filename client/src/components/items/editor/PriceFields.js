import { calculateLineTotal, PRICE_BASES } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme.js';
import { useFormatters } from '../../../hooks/common/useFormatters.js';
import { useIsTextLarge } from '../../../hooks/common/useIsTextLarge.js';
import { usePriceLabels } from '../../../hooks/items/usePriceLabels.js';
import { SegmentedControl } from '../../common/controls/SegmentedControl.js';
import { FormField } from '../../common/forms/FormField.js';
import { Text } from '../../common/Text.js';

/** The price, its basis and the line total of `form`, which is from `useItemForm`. */
export function PriceFields({ form, currency, autoFocus }) {
  const { t } = useTranslation('items');
  const { control, draft, submit } = form;
  const { getCurrencySymbol } = useFormatters(currency);
  const priceLabels = usePriceLabels(draft);
  const isTextLarge = useIsTextLarge();
  return (
    <>
      <View style={styles.line}>
        <FormField
          control={control}
          name="unitPriceMinor"
          label={priceLabels[draft.priceBasis].field}
          prefix={getCurrencySymbol()}
          inputMode="decimal"
          autoFocus={autoFocus}
          selectTextOnFocus
          onChangeText={form.handlePriceText}
          onSubmitEditing={submit}
          style={isTextLarge ? styles.fullWidthField : styles.priceField}
        />
        <LineTotal draft={draft} currency={currency} />
      </View>
      {draft.quantity !== 1 && (
        <SegmentedControl
          label={t('price.basis')}
          options={PRICE_BASES.map((basis) => ({ value: basis, label: priceLabels[basis].option }))}
          value={draft.priceBasis}
          onChange={form.changeBasis}
        />
      )}
    </>
  );
}

function LineTotal({ draft, currency }) {
  const { t } = useTranslation('items');
  const { formatMoney, formatPricedAmount } = useFormatters(currency);
  const lineTotalMinor = calculateLineTotal(draft);
  const isMultiplied =
    lineTotalMinor !== null && draft.priceBasis === 'unit' && draft.quantity !== 1;
  return (
    <View accessible style={styles.lineTotal}>
      <Text variant="caption" color="textSecondary" isNumeric>
        {isMultiplied ? formatPricedAmount(draft) : t('editor.lineTotal')}
      </Text>
      <Text variant="headline" color={lineTotalMinor === null ? 'textSecondary' : 'text'} isNumeric>
        {lineTotalMinor === null ? '–' : formatMoney(lineTotalMinor)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  fullWidthField: { width: '100%' },
  priceField: { flexGrow: 2, flexBasis: 140 },
  lineTotal: {
    flexGrow: 1,
    minWidth: 80,
    maxWidth: '100%',
    alignItems: 'flex-end',
    paddingTop: 6,
    paddingRight: SPACING.xs,
  },
});
