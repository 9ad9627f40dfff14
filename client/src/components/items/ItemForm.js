import { getListTraits, listSectionNames } from '@tallybag/common';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useItemForm, useItemFormStore } from '../../hooks/items/useItemForm.js';
import { Button } from '../common/controls/Button.js';
import { Chip } from '../common/controls/Chip.js';
import { FormField } from '../common/forms/FormField.js';
import { SectionField } from '../sections/SectionField.js';
import { StoreField } from '../stores/StoreField.js';
import { AssigneeField } from '../tasks/AssigneeField.js';
import { DueFields } from '../tasks/DueFields.js';
import { AmountFields } from './editor/AmountFields.js';
import { CategoryField } from './editor/CategoryField.js';
import { PriceFields } from './editor/PriceFields.js';

/**
 * The fields that an item of `listType` has, for use inside a sheet. `listItems` are the rows of its
 * list, and `hasPrices` tells that the list shows money. `onSave` receives the changed values.
 */
export function ItemForm(props) {
  const formStore = useItemFormStore(props);
  return <ItemFields formStore={formStore} {...props} />;
}

/** Memoized, because react-hook-form renders the owner of a form again as soon as it has mounted. */
const ItemFields = memo(function ItemFields({
  formStore,
  item,
  listType,
  listItems = [],
  members = [],
  sectionOrder,
  hasPrices = false,
  currency,
  onSave,
}) {
  const { t } = useTranslation('items');
  const traits = getListTraits(listType);
  const form = useItemForm({ formStore, currency, onSave });
  const { control, submit } = form;
  const [isPriceRequested, setIsPriceRequested] = useState(false);
  // An item that came from another type of list keeps its amount, which must stay editable.
  const hasAmount = traits.hasAmounts || item.quantity !== 1 || item.unit !== null;
  // An entry that is not stored yet has no `store`, and is given the remembered one when added.
  const hasStore = traits.hasStores && item.store !== undefined;
  const hasPrice =
    traits.tracksSpending || hasPrices || item.unitPriceMinor !== null || isPriceRequested;

  return (
    <>
      <FormField control={control} name="name" label={t('editor.name')} onSubmitEditing={submit} />
      {hasAmount && <AmountFields form={form} />}
      {hasPrice && <PriceFields form={form} currency={currency} autoFocus={isPriceRequested} />}
      {traits.hasSections && (
        <SectionField form={form} names={listSectionNames(listItems, sectionOrder)} />
      )}
      {traits.hasAisles && <CategoryField form={form} items={[item, ...listItems]} />}
      {hasStore && <StoreField form={form} listItems={listItems} />}
      {traits.hasDueDates && <DueFields form={form} />}
      {traits.hasAssignees && members.length > 1 && <AssigneeField form={form} members={members} />}
      <FormField control={control} name="note" label={t('editor.note')} multiline />
      {!hasPrice && (
        <Chip
          icon="pricetag-outline"
          label={t('editor.addPrice')}
          color="primary"
          background={null}
          onPress={() => setIsPriceRequested(true)}
          style={styles.addPrice}
        />
      )}
      <Button label={t('common:save')} onPress={submit} />
    </>
  );
});

const styles = StyleSheet.create({
  addPrice: { alignSelf: 'flex-start' },
});
