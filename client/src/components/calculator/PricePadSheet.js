import { calculateLineTotal, calculateListTotals, filterItemsByStore } from '@tallybag/common';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import {
  findNextUnpricedItem,
  useItemsInAisleOrder,
} from '../../hooks/calculator/useItemsInAisleOrder.js';
import { usePricePad } from '../../hooks/calculator/usePricePad.js';
import { useUnsavedPrice } from '../../hooks/calculator/useUnsavedPrice.js';
import { useSheet } from '../../hooks/common/sheets/useSheet.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useServices } from '../../hooks/common/useServices.js';
import { useFollowedRow } from '../../hooks/items/useFollowedRow.js';
import { usePutItemInCart, useUpdateItem } from '../../hooks/items/useItemActions.js';
import { useBudgetStatus } from '../../hooks/lists/useBudgetStatus.js';
import { Button } from '../common/controls/Button.js';
import { FieldError } from '../common/forms/FieldError.js';
import { DiscardSheet } from '../common/layout/ConfirmSheet.js';
import { Sheet } from '../common/layout/Sheet.js';
import { Text } from '../common/Text.js';
import { DIGIT_KEY_ROWS, Keypad } from './Keypad.js';
import { PricePadFields } from './PricePadFields.js';
import { PricePadHeader } from './PricePadHeader.js';
import { PricePadModes } from './PricePadModes.js';

const STATUS_COLORS = { normal: 'textSecondary', warning: 'warning', exceeded: 'error' };

/** Prices the row that holds `itemId`. Apply moves on with `onSelectItem(nextItemId)`. */
export function PricePadSheet({ list, items, itemId, isOpen, onSelectItem, onClose }) {
  const { t } = useTranslation('calculator');
  const item = useFollowedRow(items, itemId);
  const { setUnsavedPrice, offerUnsavedPrice } = useUnsavedPrice(list.currency);
  // Input that gives no price, such as a weight alone, cannot be offered for saving.
  const [hasIncompleteInput, setHasIncompleteInput] = useState(false);
  const discardSheet = useSheet();

  function dismissPad() {
    if (hasIncompleteInput) {
      discardSheet.open();
      return;
    }
    onClose();
    offerUnsavedPrice();
  }

  return (
    <>
      <Sheet
        isOpen={isOpen && Boolean(item)}
        onClose={dismissPad}
        isDraggable={!hasIncompleteInput}
        label={t('pad.title')}
      >
        {item && (
          <PricePad
            key={itemId}
            list={list}
            items={items}
            item={item}
            onInput={setUnsavedPrice}
            onIncompleteChange={setHasIncompleteInput}
            onSelectItem={onSelectItem}
            onClose={onClose}
          />
        )}
      </Sheet>
      <DiscardSheet isOpen={discardSheet.isOpen} onClose={discardSheet.close} onConfirm={onClose} />
    </>
  );
}

function PricePad({ list, items, item, onInput, onIncompleteChange, onSelectItem, onClose }) {
  const { t } = useTranslation('calculator');
  const { haptics } = useServices();
  const { formatMoney } = useFormatters(list.currency);
  const orderedItems = useItemsInAisleOrder(list, filterItemsByStore(items, list.selectedStore));
  const pad = usePricePad(item, list.currency);
  const applyMutation = useUpdateItem();
  const cartMutation = usePutItemInCart(list);
  const isSaving = applyMutation.isPending || cartMutation.isPending;

  const draft = { ...item, ...pad.cartChanges, checked: true };
  const lineTotalMinor = pad.changes ? calculateLineTotal(draft) : null;
  const { spentMinor } = calculateListTotals(
    list,
    items.map((row) => (row === item ? draft : row)),
  );
  const budget = useBudgetStatus({ ...list, spentMinor });

  const typedChanges = pad.hasTypedText && !isSaving ? pad.changes : undefined;
  useEffect(() => {
    onInput(typedChanges ? { item, changes: typedChanges } : null);
  }, [item, onInput, typedChanges]);

  const isIncomplete = pad.hasTypedText && !pad.changes;
  useEffect(() => onIncompleteChange(isIncomplete), [isIncomplete, onIncompleteChange]);

  function handleApplied() {
    AccessibilityInfo.announceForAccessibility(
      t('applied', { name: item.name, amount: formatMoney(lineTotalMinor) }),
    );
    const nextItem = findNextUnpricedItem(orderedItems, item);
    if (nextItem) {
      onSelectItem(nextItem.id);
    } else {
      onClose();
    }
  }

  function handleChecked() {
    haptics.playLightImpact();
    AccessibilityInfo.announceForAccessibility(t('items:row.checked', { name: item.name }));
    onClose();
  }

  function applyPrice() {
    if (pad.changes && !isSaving) {
      applyMutation.mutate({ itemId: item.id, changes: pad.changes }, { onSuccess: handleApplied });
    }
  }

  function putInCart() {
    if (!isSaving) {
      cartMutation.mutate(
        { itemId: item.id, changes: pad.cartChanges },
        { onSuccess: handleChecked },
      );
    }
  }

  return (
    <View style={styles.pad}>
      <PricePadHeader list={list} item={item} pad={pad} lineTotalMinor={lineTotalMinor} />
      <PricePadModes item={item} pad={pad} />
      {pad.mode !== 'price' && <PricePadFields pad={pad} />}
      <FieldError message={pad.error && t(`errors.${pad.error}`)} />
      <View accessible style={styles.totals}>
        <Text variant="label" isNumeric>
          {t('lineTotal', { amount: lineTotalMinor === null ? '–' : formatMoney(lineTotalMinor) })}
        </Text>
        <Text variant="label" color={STATUS_COLORS[budget?.status ?? 'normal']} isNumeric>
          {budget?.label ?? t('lists:budget.spentAmount', { amount: formatMoney(spentMinor) })}
        </Text>
      </View>
      <Keypad keyRows={DIGIT_KEY_ROWS} onPressKey={pad.pressKey} onSubmit={applyPrice} />
      <View style={styles.buttons}>
        <Button
          variant="tonal"
          label={t('apply')}
          isDisabled={!pad.changes}
          onPress={applyPrice}
          style={styles.apply}
        />
        <Button
          icon="checkmark"
          label={t('pad.inCart')}
          isDisabled={!pad.cartChanges}
          onPress={putInCart}
          style={styles.cart}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { gap: SPACING.sm },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.xs },
  apply: { flexGrow: 1 },
  cart: { flexGrow: 12, maxWidth: '100%' },
});
