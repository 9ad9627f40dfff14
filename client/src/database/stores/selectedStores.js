import { isSameDay } from 'date-fns/isSameDay';

import { readSetting, writeSetting } from '../core/settings.js';

/**
 * Returns the store whose chip is selected on the list `listId`, or null. `selections` is the
 * setting `selectedStores`. A selection ends with its day, so that it never hides a later plan.
 */
export function findSelectedStore(selections, listId, now) {
  const selection = selections?.[listId];
  return selection && isSameDay(selection.selectedAt, now) ? selection.storeName : null;
}

export async function readSelectedStore(reader, listId, now) {
  return findSelectedStore(await readSetting(reader, 'selectedStores'), listId, now);
}

/** Selects the chip of `storeName` on this device. Null selects All. */
export function setSelectedStore(database, listId, storeName) {
  return database.write(async (transaction) => {
    const { now } = transaction;
    const selections = (await readSetting(transaction, 'selectedStores')) ?? {};
    const currentEntries = Object.entries(selections).filter(([id]) =>
      findSelectedStore(selections, id, now),
    );
    await writeSetting(transaction, 'selectedStores', {
      ...Object.fromEntries(currentEntries),
      [listId]: { storeName, selectedAt: now },
    });
  });
}
