import { expect } from 'vitest';

import { createRecord, createSyncCaller } from '../../backend/test/syncFixtures.js';

/** The fields that version 1.0.0 stores of each type. It pushes all of them with every change. */
export const RELEASED_FIELDS = {
  list: ['name', 'type', 'budgetMinor', 'currency', 'sortOrder', 'categoryOrder', 'createdAt'],
  item: [
    'name',
    'quantity',
    'unit',
    'unitPriceMinor',
    'priceBasis',
    'priceUnit',
    'priceCurrency',
    'categoryId',
    'categoryLabel',
    'categoryIcon',
    'note',
    'checkedAt',
    'source',
    'createdAt',
  ],
  purchase: [
    'listId',
    'listType',
    'itemId',
    'completedAt',
    'name',
    'quantity',
    'unit',
    'unitPriceMinor',
    'priceBasis',
    'currency',
    'categoryId',
    'isReversed',
  ],
};

function pickReleasedFields(type, object) {
  const entries = Object.entries(object);
  return Object.fromEntries(entries.filter(([field]) => RELEASED_FIELDS[type].includes(field)));
}

/** Returns a client that sends and keeps sync records as version 1.0.0 of the app does. */
export function createReleasedApp(backend, account) {
  const caller = createSyncCaller(backend, account);

  /** Version 1.0.0 has no `isShared`, and takes every purchase for its account's. */
  function convertToReleasedRecord({ type, id, scopeId, deletedAt, values, timestamps }) {
    return {
      type,
      id,
      scopeId: type === 'purchase' ? account.accountId : scopeId,
      deletedAt,
      values: pickReleasedFields(type, values),
      timestamps: pickReleasedFields(type, timestamps),
    };
  }

  async function pullRecords() {
    const { records } = await caller.pull();
    return records.filter(({ type }) => type in RELEASED_FIELDS).map(convertToReleasedRecord);
  }

  async function pushRecords(...records) {
    expect(await caller.push(...records)).toMatchObject({ statusCode: 200, rejected: [] });
  }

  async function editRecord(id, changes) {
    const record = (await pullRecords()).find((candidate) => candidate.id === id);
    const timestamp = Math.max(Date.now(), ...Object.values(record.timestamps)) + 1;
    const { timestamps } = createRecord({ values: changes, timestamp });
    const editedRecord = {
      ...record,
      values: { ...record.values, ...changes },
      timestamps: { ...record.timestamps, ...timestamps },
    };
    await pushRecords(editedRecord);
    return editedRecord;
  }

  /** Checks an item of a shopping list in dollars. */
  async function checkItem(id) {
    const completedAt = Date.now();
    const { scopeId: listId, values } = await editRecord(id, { checkedAt: completedAt });
    const check = { listId, listType: 'shopping', itemId: id, completedAt, isReversed: false };
    const purchaseValues = { ...values, ...check, currency: 'USD' };
    const purchase = createRecord({
      type: 'purchase',
      values: purchaseValues,
      timestamp: completedAt,
    });
    await pushRecords(convertToReleasedRecord(purchase));
  }

  return { pullRecords, pushRecords, editRecord, checkItem };
}
