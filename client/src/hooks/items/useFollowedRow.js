import { findItemRow, findReplacementRow } from '@tallybag/common';
import { useState } from 'react';

function findFollowedRow(items, previous) {
  const matchedRow = previous.row.recordIds.map((id) => findItemRow(items, id)).find(Boolean);
  return matchedRow ?? findReplacementRow(items, previous.row, previous.items);
}

/**
 * Returns the row among `items` that holds the record `itemId`, or null. When another device checks
 * a row, it deletes all its records but the newest, so the row is followed from one value of `items`
 * to the next. `items` must keep its identity until it changes.
 */
export function useFollowedRow(items, itemId) {
  const [previous, setPrevious] = useState({ items, itemId, row: null });
  const isFollowing = previous.itemId === itemId && previous.row !== null;
  const row = findItemRow(items, itemId) ?? (isFollowing ? findFollowedRow(items, previous) : null);
  if (row !== previous.row || items !== previous.items || itemId !== previous.itemId) {
    setPrevious({ items, itemId, row });
  }
  return row;
}
