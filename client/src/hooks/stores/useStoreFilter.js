import {
  filterItemsByStore,
  getDistinctStores,
  getListTraits,
  isSameStore,
} from '@tallybag/common';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useSaveSelectedStore, useSelectedStore } from './useSelectedStore.js';
import { useStoreAisleOrder } from './useStoreAisleOrder.js';

/**
 * The state of a list's store chips, which keeps its identity until it changes. `items` are those
 * that the selection shows. `list` is the list as seen under it: with its `selectedStore`, which is
 * null for All, and with that store's aisle order.
 */
export function useStoreFilter(storedList, items) {
  const savedName = useSelectedStore(storedList.id);
  const saveSelectedStore = useSaveSelectedStore(storedList.id);
  // A chip responds before the write finishes, and stays past midnight while its list is open.
  const [selectedName, setSelectedName] = useState(savedName);
  const selectStore = useCallback(
    (storeName) => {
      setSelectedName(storeName);
      saveSelectedStore(storeName);
    },
    [saveSelectedStore],
  );
  const { hasStores } = getListTraits(storedList.type);
  const storeNames = useMemo(
    () => (hasStores ? getDistinctStores(items.map(({ store }) => store)) : []),
    [hasStores, items],
  );
  const selectedStore = storeNames.find((name) => isSameStore(name, selectedName)) ?? null;
  // The chip went with its last item, and must not come back selected.
  if (selectedName !== null && selectedStore === null) {
    setSelectedName(null);
  }
  const isSavedStoreMissing =
    savedName !== null && !storeNames.some((name) => isSameStore(name, savedName));
  useEffect(() => {
    if (isSavedStoreMissing) {
      saveSelectedStore(null);
    }
  }, [isSavedStoreMissing, saveSelectedStore]);
  const categoryOrder = useStoreAisleOrder(selectedStore) ?? storedList.categoryOrder;
  const list = useMemo(
    () => ({ ...storedList, selectedStore, categoryOrder }),
    [categoryOrder, selectedStore, storedList],
  );

  return useMemo(
    () => ({ list, storeNames, items: filterItemsByStore(items, selectedStore), selectStore }),
    [items, list, selectStore, selectedStore, storeNames],
  );
}
