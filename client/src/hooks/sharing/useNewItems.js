import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { countNewItems, markItemsSeen } from '../../database/sharing/newItems.js';
import { useDatabaseAction } from '../common/useDatabaseMutation.js';
import { useDatabaseQuery } from '../common/useDatabaseQuery.js';

/** Returns how many items other members have added since the list was last open on this device. */
export function useNewItemCount(listId) {
  const { data = 0 } = useDatabaseQuery({
    queryKey: ['newItemCounts'],
    tables: ['items', 'seen_items', 'shared_lists'],
    read: countNewItems,
    select: (countsByList) => countsByList[listId],
  });
  return data;
}

/** Marks an open list's new items as seen, and returns their ids for as long as it stays open. */
export function useNewItemIds(listId) {
  const newItemCount = useNewItemCount(listId);
  const [newItemIds, setNewItemIds] = useState(new Set());
  const markSeen = useDatabaseAction((database) => markItemsSeen(database, listId), {
    onSuccess: (itemIds) => setNewItemIds((earlierIds) => new Set([...earlierIds, ...itemIds])),
  });

  useFocusEffect(
    useCallback(() => {
      if (newItemCount > 0) {
        markSeen();
      }
    }, [markSeen, newItemCount]),
  );

  return newItemIds;
}
