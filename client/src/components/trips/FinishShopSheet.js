import {
  formatItemName,
  getDistinctStores,
  getListTraits,
  getPurchaseStore,
  planListTrip,
} from '@tallybag/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useSheetAutoFocus } from '../../hooks/common/sheets/useSheetAutoFocus.js';
import { useFinishTrip, useStoreChoices } from '../../hooks/trips/useFinishTrip.js';
import { useTripForm } from '../../hooks/trips/useTripForm.js';
import { useUnfinishedPurchases } from '../../hooks/trips/useUnfinishedPurchases.js';
import { Button } from '../common/controls/Button.js';
import { SwitchRow } from '../common/controls/SwitchRow.js';
import { FormSheet } from '../common/forms/FormSheet.js';
import { Notice } from '../common/Notice.js';
import { Text } from '../common/Text.js';
import { ScanReceiptCard } from '../receipts/ScanReceiptCard.js';
import { StoreChoice } from './StoreChoice.js';
import { TotalField } from './TotalField.js';

/**
 * `items` are all the list's rows, and `selectedStore` is the name of its selected store or null.
 * With `checkedBefore`, a time, the shop covers only the earlier checks.
 */
export function FinishShopSheet({ isOpen, onClose, ...props }) {
  const { t } = useTranslation('trips');
  return (
    <FormSheet isOpen={isOpen} onClose={onClose} title={t('finishShop')}>
      <FinishShopForm {...props} onFinished={onClose} />
    </FormSheet>
  );
}

function findOnlyStore(purchases) {
  const stores = getDistinctStores(purchases.map(getPurchaseStore));
  return stores.length === 1 ? stores[0] : null;
}

function describeOutcome({ list, items, plan, t }) {
  if (!plan.clearsCheckedItems) {
    const isAlwaysKept = getListTraits(list.type).checkedRowsAtFinish === 'keep';
    return t(isAlwaysKept ? 'outcome.kept' : 'outcome.otherStore');
  }
  const remainingItems = items.filter((item) => !plan.isCleared(item));
  if (remainingItems.length === 0) {
    return t('outcome.empty');
  }
  const name = formatItemName(remainingItems[0].name);
  return t('outcome.cleared', { count: remainingItems.length, name });
}

function FinishShopForm({ list, items, selectedStore, checkedBefore, onFinished }) {
  const { t } = useTranslation('trips');
  const purchases = useUnfinishedPurchases(list, items);
  const storeNames = useStoreChoices(list, items);
  const [includesOtherStores, setIncludesOtherStores] = useState(false);
  const scope = { includesOtherStores, checkedBefore: checkedBefore ?? undefined };
  const finishMutation = useFinishTrip(list.id, { onFinished });
  const form = useTripForm({
    currency: list.currency,
    initialValues: {
      totalMinor: null,
      storeName: selectedStore ?? findOnlyStore(purchases),
    },
    onSubmit: (details) => finishMutation.mutate({ ...details, ...scope }),
  });
  useSheetAutoFocus(form.setFocus, 'totalMinor');
  const plan = planListTrip({ list, items, purchases, storeName: form.storeName, ...scope });
  const isShared = plan.lines.some(({ sharedListId }) => sharedListId !== null);
  const notes = [describeOutcome({ list, items, plan, t }), isShared && t('outcome.shared')];
  const shop = {
    ...scope,
    listId: list.id,
    currency: list.currency,
    storeName: form.storeName,
    typedTotalMinor: form.totalMinor,
  };

  const isFinishedHere = finishMutation.isPending || finishMutation.isSuccess;
  if (purchases.length === 0 && !isFinishedHere) {
    return <Notice emoji="🧾" title={t('nothingLeft.title')} message={t('nothingLeft.message')} />;
  }

  return (
    <>
      <ScanReceiptCard shop={shop} onOpen={onFinished} />
      <TotalField form={form} lines={plan.lines} currency={list.currency} />
      <StoreChoice form={form} storeNames={storeNames} />
      {plan.otherStoreCount > 0 && (
        <SwitchRow
          title={t('store.includeOthers', { count: plan.otherStoreCount })}
          value={includesOtherStores}
          onValueChange={setIncludesOtherStores}
        />
      )}
      <Text variant="caption" color="textSecondary" style={styles.notes}>
        {notes.filter(Boolean).join(' ')}
      </Text>
      <Button label={t('finish')} isLoading={finishMutation.isPending} onPress={form.submit} />
    </>
  );
}

const styles = StyleSheet.create({
  notes: { paddingHorizontal: SPACING.xs },
});
