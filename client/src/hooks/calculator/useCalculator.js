import { appendCalculatorKey, evaluatePrice } from '@tallybag/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useFormatters } from '../common/useFormatters.js';
import { useFollowedRow } from '../items/useFollowedRow.js';
import { useUpdateItem } from '../items/useItemActions.js';
import { findNextUnpricedItem, isUnpriced } from './useItemsInAisleOrder.js';

const NUMBER_KEY_PATTERN = /^[\d.]/;

function shouldShowError(error, { lastKey, hasItem }) {
  switch (error) {
    case 'division_by_zero':
      return true;
    // An expression is incomplete while it is being typed.
    case 'invalid':
      return lastKey === '=';
    // These results are invalid only as a price.
    case 'negative':
    case 'too_large':
      return hasItem;
    default:
      return false;
  }
}

/** The calculator's state. It starts on the first unpriced item of `items`. */
export function useCalculator({ list, items }) {
  const { t } = useTranslation('calculator');
  const { formatMoney } = useFormatters(list.currency);
  const [selectedItemId, setSelectedItemId] = useState(items.find(isUnpriced)?.id);
  const [expression, setExpression] = useState('');
  const [lastKey, setLastKey] = useState(null);
  const [selectedBasis, setSelectedBasis] = useState(null);
  const updateMutation = useUpdateItem();

  const selectedItem = useFollowedRow(items, selectedItemId);
  const priceBasis = selectedBasis ?? selectedItem?.priceBasis;
  const { priceMinor = null, error } = evaluatePrice(expression, list.currency);
  const canApply = Boolean(selectedItem) && priceMinor !== null && !updateMutation.isPending;
  const isErrorVisible = shouldShowError(error, { lastKey, hasItem: Boolean(selectedItem) });

  function selectItem(itemId) {
    setSelectedItemId(itemId);
    setSelectedBasis(null);
  }

  function pressKey(key) {
    // As on any calculator, a number typed after "=" replaces the result.
    const isNewExpression = lastKey === '=' && NUMBER_KEY_PATTERN.test(key);
    setExpression((current) => appendCalculatorKey(isNewExpression ? '' : current, key));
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
      updateMutation.mutate(
        { itemId: selectedItem.id, changes: { unitPriceMinor: priceMinor, priceBasis } },
        { onSuccess: handleApplied },
      );
    }
  }

  return {
    expression,
    isResult: lastKey === '=' && !isErrorVisible,
    errorMessage: isErrorVisible ? t(`errors.${error}`) : null,
    /** The selected item as it would be after Apply. */
    draft: selectedItem && { ...selectedItem, priceBasis, unitPriceMinor: priceMinor },
    canApply,
    selectItem,
    pressKey,
    switchBasis: () => setSelectedBasis(priceBasis === 'unit' ? 'total' : 'unit'),
    applyPrice,
  };
}
