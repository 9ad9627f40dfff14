import { calculateLineTotal, PRICE_BASES, groupCategories } from '@tallybag/common';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useItemForm } from '../../hooks/items/useItemForm.js';
import { useCategories } from '../../hooks/categories/useCategories.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { usePriceLabels } from '../../hooks/items/usePriceLabels.js';
import { useSheet } from '../../hooks/common/sheets/useSheet.js';
import { Button } from '../common/controls/Button.js';
import { Emoji } from '../common/Emoji.js';
import { FormField } from '../common/forms/FormField.js';
import { IconButton } from '../common/controls/IconButton.js';
import { PickerField } from '../common/forms/PickerField.js';
import { SegmentedControl } from '../common/controls/SegmentedControl.js';
import { Text } from '../common/Text.js';
import { CategoryPickerSheet } from '../categories/CategoryPickerSheet.js';

/**
 * The fields of an item, for use inside a sheet. `onSave` receives the changed values. The
 * categories of `listItems` are offered too, since they may be another member's custom ones.
 */
export function ItemForm({ item, listItems = [], currency, onDirtyChange, onSave }) {
  const { t } = useTranslation('items');
  const form = useItemForm({ item, currency, onSave });
  const { control, draft, isDirty, changeField, stepQuantity, submit } = form;
  const { categories: ownCategories, getCategory } = useCategories();
  const { getCurrencySymbol } = useFormatters(currency);
  const priceLabels = usePriceLabels(draft);
  const categorySheet = useSheet();
  const categories = groupCategories([...ownCategories, ...[item, ...listItems].map(getCategory)]);
  const category =
    categories.find(({ ids }) => ids.includes(draft.categoryId)) ?? getCategory(draft);

  useEffect(() => {
    onDirtyChange?.(isDirty);
  }, [isDirty, onDirtyChange]);

  return (
    <>
      <FormField control={control} name="name" label={t('editor.name')} onSubmitEditing={submit} />
      <View style={styles.line}>
        <FormField
          control={control}
          name="quantity"
          label={t('editor.quantity')}
          inputMode="decimal"
          selectTextOnFocus
          isCentered
          leading={
            <IconButton
              icon="remove"
              label={t('editor.decrease')}
              color="primary"
              onPress={() => stepQuantity(-1)}
            />
          }
          trailing={
            <IconButton
              icon="add"
              label={t('editor.increase')}
              color="primary"
              onPress={() => stepQuantity(1)}
            />
          }
          onChangeText={form.handleQuantityText}
          onSubmitEditing={submit}
          style={styles.wideField}
          frameStyle={styles.stepper}
        />
        <FormField
          control={control}
          name="unit"
          label={t('editor.unit')}
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={form.handleUnitText}
          onSubmitEditing={submit}
          style={styles.narrowField}
        />
      </View>
      <View style={styles.line}>
        <FormField
          control={control}
          name="unitPriceMinor"
          label={priceLabels[draft.priceBasis].field}
          prefix={getCurrencySymbol()}
          inputMode="decimal"
          selectTextOnFocus
          onChangeText={form.handlePriceText}
          onSubmitEditing={submit}
          style={styles.priceField}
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
      <PickerField
        label={t('editor.category')}
        value={category.label}
        leading={<Emoji emoji={category.icon} />}
        onPress={() => categorySheet.open()}
      />
      <FormField control={control} name="note" label={t('editor.note')} multiline />
      <Button label={t('common:save')} onPress={submit} />
      <CategoryPickerSheet
        isOpen={categorySheet.isOpen}
        onClose={categorySheet.close}
        categories={categories}
        value={category.id}
        onChange={(categoryId) => changeField('categoryId', categoryId)}
      />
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
  wideField: { flexGrow: 1, flexBasis: 190 },
  priceField: { flexGrow: 2, flexBasis: 140 },
  narrowField: { flexGrow: 1, flexBasis: 80 },
  stepper: { paddingHorizontal: SPACING.xs },
  lineTotal: {
    flexGrow: 1,
    minWidth: 80,
    maxWidth: '100%',
    alignItems: 'flex-end',
    paddingTop: 6,
    paddingRight: SPACING.xs,
  },
});
