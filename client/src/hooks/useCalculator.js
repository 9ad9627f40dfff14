import {
  appendCalculatorKey,
  convertToMinorUnits,
  evaluateExpression,
  LIMITS,
} from '@tallybag/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useFormatters } from './useFormatters.js';
import { useUpdateItem } from './useItemActions.js';

const isUnpriced = (item) => item.unitPriceMinor === null;

function findNextUnpricedItem(items, currentItem) {
  const index = items.indexOf(currentItem);
  return items.slice(index + 1).find(isUnpriced) ?? items.slice(0, index).find(isUnpriced);
}

/** Returns `{ priceMinor }`, or `{ error }` with the reason why `expression` is not a price. */
function evaluatePrice(expression, currency) {
  const { value, error } = evaluateExpression(expression);
  if (error) {
    return { error };
  }
  if (Number(value) < 0) {
    return { error: 'negative' };
  }
  const priceMinor = convertToMinorUnits(value, currency);
  return priceMinor > LIMITS.amountMinor ? { error: 'too_large' } : { priceMinor };
}

/** The calculator's state. It starts on `initialItemId`, else on the first unpriced item. */
export function useCalculator({ list, items, initialItemId }) {
  const { t } = useTranslation('calculator');
  const { formatMoney } = useFormatters(list.currency);
  const [selectedItemId, setSelectedItemId] = useState(initialItemId ?? items.find(isUnpriced)?.id);
  const [expression, setExpression] = useState('');
  const [lastKey, setLastKey] = useState(null);
  const [chosenBasis, setChosenBasis] = useState(null);
  const update = useUpdateItem();

  const selectedItem = items.find((item) => item.id === selectedItemId);
  const priceBasis = chosenBasis ?? selectedItem?.priceBasis;
  const { priceMinor = null, error } = evaluatePrice(expression, list.currency);
  const canApply = Boolean(selectedItem) && priceMinor !== null && !update.isPending;
  // A sum is incomplete while it is being typed, and a negative one is wrong only as a price.
  const isErrorVisible =
    { empty: false, invalid: lastKey === '=', division_by_zero: true }[error] ??
    Boolean(error && selectedItem);

  function selectItem(itemId) {
    setSelectedItemId(itemId);
    setChosenBasis(null);
  }

  function pressKey(key) {
    setExpression((current) => appendCalculatorKey(current, key));
    setLastKey(key);
  }

  function handleApplied() {
    AccessibilityInfo.announceForAccessibility(
      t('applied', { name: selectedItem.name, amount: formatMoney(priceMinor) }),
    );
    setExpression('');
    selectItem((findNextUnpricedItem(items, selectedItem) ?? selectedItem).id);
  }

  function applyPrice() {
    if (canApply) {
      update.mutate(
        { itemId: selectedItem.id, changes: { unitPriceMinor: priceMinor, priceBasis } },
        { onSuccess: handleApplied },
      );
    }
  }

  return {
    expression,
    errorMessage: isErrorVisible ? t(`errors.${error}`) : null,
    /** The selected item as it would be after Apply. */
    draft: selectedItem && { ...selectedItem, priceBasis, unitPriceMinor: priceMinor },
    canApply,
    selectItem,
    pressKey,
    switchBasis: () => setChosenBasis(priceBasis === 'unit' ? 'total' : 'unit'),
    applyPrice,
  };
}
