import { expect } from 'vitest';
import { undoAction } from '../../client/src/database/core/undo.js';
import { addItem } from '../../client/src/database/items/addItems.js';
import {
  checkItem,
  clearDoneItems,
  uncheckAllItems,
  uncheckItem,
} from '../../client/src/database/items/checkItems.js';
import {
  deleteItem,
  moveItem,
  setItemStore,
  updateItem,
} from '../../client/src/database/items/items.js';
import { getProductId, PRICES_MINOR, PRODUCTS, sumLineTotals, sumQuantities } from './products.js';
import { describeView, findTripOfRow, getOpenQuantity, readView } from './readView.js';

const CORRECTION_WINDOW_MS = 12 * 60 * 60 * 1000;
const STORES = [null, 'Market', 'market', 'Discounter'];

// An action receives the `model`, a `device`, the `view` that its user sees, and `pick`, which
// chooses an element. It asserts its own effect on that device, and notes it in the model.

const isOpen = (row) => !row.checked;
const isChecked = (row) => row.checked;

function createRowAction(isEligible, callback) {
  return async (context) => {
    const row = context.pick(context.view.rows.filter(isEligible));
    if (row) {
      await callback({ ...context, row, database: context.device.database });
    }
  };
}

function pickEntry(pick) {
  const { names, unit, quantities } = pick(PRODUCTS);
  const unitPriceMinor = pick([null, null, ...PRICES_MINOR]);
  return {
    name: pick(names),
    quantity: pick(quantities),
    unit,
    unitPriceMinor,
    priceBasis: 'unit',
    store: pick(STORES),
  };
}

function getOtherList(view, row) {
  return view.lists.find(({ id }) => id !== row.listId);
}

async function addProduct({ model, device, view, pick }) {
  const { id: listId } = pick(view.lists);
  const entry = pickEntry(pick);

  const { item } = await addItem(device.database, listId, { ...entry, hasAmount: true });

  const nextView = await readView(device);
  expect(getOpenQuantity(nextView, listId, entry)).toBe(
    getOpenQuantity(view, listId, entry) + entry.quantity,
  );
  expect(nextView.spendingMinor).toBe(view.spendingMinor);
  if (entry.store) {
    expect(item.store).toBe(entry.store);
  }
  model.requestedQuantities.set(item.id, entry.quantity);
}

async function putBackProduct({ model, device, view, pick }) {
  const purchase = pick(view.purchases);
  const isOnList = (row) => isOpen(row) && getProductId(row) === getProductId(purchase);
  if (!purchase || view.rows.some(isOnList)) {
    return;
  }

  const { item } = await addItem(device.database, purchase.listId, { name: purchase.name });

  const nextView = await readView(device);
  const boughtQuantities = [...view.purchases, ...view.rows]
    .filter((line) => getProductId(line) === getProductId(purchase))
    .map(({ quantity }) => quantity);
  expect(boughtQuantities).toContain(getOpenQuantity(nextView, purchase.listId, purchase));
  expect(nextView.spendingMinor).toBe(view.spendingMinor);
  model.reopenedIds.add(item.id);
}

const checkRow = createRowAction(isOpen, async ({ model, device, database, view, row, pick }) => {
  await checkItem(database, row.id, { selectedStore: pick(STORES) });

  const nextView = await readView(device);
  expect(nextView.purchases).toHaveLength(view.purchases.length + 1);
  expect(nextView.spendingMinor).toBe(view.spendingMinor + sumLineTotals([row]));
  expect(getOpenQuantity(nextView, row.listId, row)).toBe(
    getOpenQuantity(view, row.listId, row) - row.quantity,
  );
  model.settleRow(row);
  model.noteCheck(row, view);
});

/** A trip falls by the line, but not below zero, and counts nothing without its last line. */
function calculateRefund(view, row) {
  const trip = findTripOfRow(view, row);
  const lineMinor = sumLineTotals([row]);
  if (!trip) {
    return lineMinor;
  }
  return trip.purchases.length === 1 ? trip.totalMinor : Math.min(lineMinor, trip.totalMinor);
}

const uncheckRow = createRowAction(isChecked, async ({ model, device, database, view, row }) => {
  const isCorrection = Date.now() - row.checkedAt <= CORRECTION_WINDOW_MS;

  await uncheckItem(database, row.id);

  const nextView = await readView(device);
  const refundMinor = isCorrection ? calculateRefund(view, row) : 0;
  expect(nextView.spendingMinor).toBe(view.spendingMinor - refundMinor);
  expect(getOpenQuantity(nextView, row.listId, row)).toBeGreaterThanOrEqual(row.quantity);
  if (isCorrection) {
    model.retractedItemIds.add(row.id);
  }
});

const priceRow = createRowAction(Boolean, async ({ device, database, view, row, pick }) => {
  const changes = { unitPriceMinor: pick(PRICES_MINOR), priceBasis: 'unit' };

  await updateItem(database, row.id, changes);

  const nextView = await readView(device);
  const differenceMinor = sumLineTotals([{ ...row, ...changes }]) - sumLineTotals([row]);
  const isSpent = row.checked && !findTripOfRow(view, row)?.hasTotal;
  expect(nextView.spendingMinor).toBe(view.spendingMinor + (isSpent ? differenceMinor : 0));
  expect(sumQuantities(nextView.rows)).toBe(sumQuantities(view.rows));
});

const renameRow = createRowAction(Boolean, async ({ device, database, view, row, pick }) => {
  const { names } = pick(PRODUCTS.filter(({ unit }) => unit === row.unit));

  await updateItem(database, row.id, { name: pick(names) });

  const nextView = await readView(device);
  expect(sumQuantities(nextView.rows)).toBe(sumQuantities(view.rows));
  expect(nextView.spendingMinor).toBe(view.spendingMinor);
});

const assignStore = createRowAction(Boolean, async ({ device, database, view, row, pick }) => {
  const store = pick(STORES);

  const { item } = await setItemStore(database, row.id, store);

  const nextView = await readView(device);
  expect(item.store).toBe(store);
  expect(sumQuantities(nextView.rows)).toBe(sumQuantities(view.rows));
  expect(nextView.spendingMinor).toBe(view.spendingMinor);
});

const moveRow = createRowAction(isOpen, async ({ model, device, database, view, row }) => {
  const { id: listId } = getOtherList(view, row);

  const { item } = await moveItem(database, row.id, listId);

  const nextView = await readView(device);
  expect(getOpenQuantity(nextView, listId, row)).toBe(
    getOpenQuantity(view, listId, row) + row.quantity,
  );
  expect(sumQuantities(nextView.rows)).toBe(sumQuantities(view.rows));
  model.settleRow(row);
  model.reopenedIds.add(item.id);
});

const deleteRow = createRowAction(Boolean, async ({ model, device, database, view, row }) => {
  await deleteItem(database, row.id);

  const nextView = await readView(device);
  expect(sumQuantities(nextView.rows)).toBe(sumQuantities(view.rows) - row.quantity);
  expect(nextView.spendingMinor).toBe(view.spendingMinor);
  model.settleRow(row);
});

function createDoneRowsAction(performAction) {
  return createRowAction(isChecked, async ({ device, database, view, row }) => {
    await performAction(database, row.listId);

    const nextView = await readView(device);
    expect(nextView.rows.filter(isChecked).map(({ listId }) => listId)).not.toContain(row.listId);
    expect(nextView.spendingMinor).toBe(view.spendingMinor);
  });
}

const UNDOABLE_ACTIONS = [
  ({ database, row, pick }) => addItem(database, row.listId, pickEntry(pick)),
  ({ database, row }) => deleteItem(database, row.id),
  ({ database, row, pick }) => setItemStore(database, row.id, pick(STORES)),
  ({ database, row }) => clearDoneItems(database, row.listId),
  ({ database, row }) => uncheckAllItems(database, row.listId),
  ({ database, view, row }) =>
    row.checked
      ? deleteItem(database, row.id)
      : moveItem(database, row.id, getOtherList(view, row).id),
];

const undoEdit = createRowAction(Boolean, async (context) => {
  const { undoToken } = await context.pick(UNDOABLE_ACTIONS)(context);

  await undoAction(context.database, undoToken);

  expect(describeView(await readView(context.device))).toEqual(describeView(context.view));
});

export const USER_ACTIONS = {
  addProduct,
  putBackProduct,
  checkRow,
  uncheckRow,
  priceRow,
  renameRow,
  assignStore,
  moveRow,
  deleteRow,
  clearDone: createDoneRowsAction(clearDoneItems),
  uncheckAll: createDoneRowsAction(uncheckAllItems),
  undoEdit,
};
