import { calculateLineTotal, formatItemName } from '@tallybag/common';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../store/useToastStore.js';
import { useFormatters } from '../common/useFormatters.js';
import { useStableCallback } from '../common/useStableCallback.js';
import { useUpdateItem } from '../items/useItemActions.js';

/**
 * `setUnsavedPrice` takes the price pad's `{ item, changes }`, or null. `offerUnsavedPrice` shows a
 * toast that saves them, which unlike a confirmation costs no tap when the user meant to cancel.
 */
export function useUnsavedPrice(currency) {
  const { t } = useTranslation('calculator');
  const { formatMoney } = useFormatters(currency);
  const updateMutation = useUpdateItem();
  const unsavedPriceRef = useRef(null);
  const setUnsavedPrice = useStableCallback((unsavedPrice) => {
    unsavedPriceRef.current = unsavedPrice;
  });

  function offerUnsavedPrice() {
    if (!unsavedPriceRef.current) {
      return;
    }
    const { item, changes } = unsavedPriceRef.current;
    showToast({
      icon: 'alert-circle',
      message: t('pad.unsaved', {
        name: formatItemName(item.name),
        amount: formatMoney(calculateLineTotal({ ...item, ...changes })),
      }),
      action: {
        label: t('common:save'),
        onPress: () => updateMutation.mutate({ itemId: item.id, changes }),
      },
    });
  }

  return { setUnsavedPrice, offerUnsavedPrice };
}
