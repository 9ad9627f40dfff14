import { findItemRow } from '@tallybag/common';
import { useState } from 'react';

/**
 * Returns the row among `items` that holds the record `itemId`, or null. When another device checks
 * a row, it deletes all its records but the newest, so the row is also found by its other records.
 */
export function useFollowedRow(items, itemId) {
  const [lastMatch, setLastMatch] = useState({ itemId: null, recordIds: [] });
  const isSameItem = lastMatch.itemId === itemId;
  const recordIds = isSameItem ? [itemId, ...lastMatch.recordIds] : [itemId];
  const row = recordIds.map((id) => findItemRow(items, id)).find(Boolean) ?? null;
  if (row && (!isSameItem || row.recordIds.some((id) => !recordIds.includes(id)))) {
    setLastMatch({ itemId, recordIds: row.recordIds });
  }
  return row;
}
