import { addItem } from '../../client/src/database/items/addItems.js';
import { checkItem, uncheckItem } from '../../client/src/database/items/checkItems.js';
import {
  deleteItem,
  listItems,
  moveItem,
  updateItem,
} from '../../client/src/database/items/items.js';
import {
  deleteList,
  listListSummaries,
  updateList,
} from '../../client/src/database/lists/lists.js';
import { reactivateItems } from '../../client/src/database/restock/reactivateItems.js';
import { undoAction } from '../../client/src/database/core/undo.js';
import { ApiError } from '../../client/src/services/api/ApiError.js';
import { addList, endUndoWindow, YEAR_MS } from './setUpSyncTests.js';

// A command receives the history's `simulation`, one of its devices, and a random `choice`.

function pickElement(elements, choice) {
  const sortedElements = [...elements].sort((first, second) =>
    first.name.localeCompare(second.name),
  );
  return sortedElements[choice % sortedElements.length];
}

async function pickList(device, choice) {
  return pickElement(await listListSummaries(device.database), choice);
}

function createListCommand(callback) {
  return async (simulation, device, choice) => {
    const list = await pickList(device, choice);
    if (list) {
      await callback({ simulation, device, list, choice });
    }
  };
}

/** An action on a row of several records may combine or delete its older ones. */
async function logRemovedRecords({ simulation, device, item }) {
  const rows = await listItems(device.database, item.listId);
  const remainingIds = rows.flatMap(({ recordIds }) => recordIds);
  const removedIds = item.recordIds.filter((id) => id !== item.id && !remainingIds.includes(id));
  simulation.deletions.push(...removedIds.map((id) => ({ id, device })));
}

function createItemCommand(callback) {
  return createListCommand(async ({ simulation, device, list, choice }) => {
    const item = pickElement(await listItems(device.database, list.id), Math.floor(choice / 7));
    if (item) {
      await callback({ simulation, device, item, choice });
      await logRemovedRecords({ simulation, device, item });
    }
  });
}

/** A sharing request may fail with a 4xx, after a lapse or another device's action. */
function ignoreClientError(error) {
  if (!(error instanceof ApiError) || error.status >= 500) {
    throw error;
  }
}

const editNote = createItemCommand(async ({ simulation, device, item }) => {
  const note = simulation.createName();
  await updateItem(device.database, item.id, { note });
  simulation.noteEdits.push({ itemId: item.id, device, note, replacedNote: item.note });
});

/** Ends the undo window of an action that replaced `item` with `newItem`, and logs both. */
async function logReplacement({ simulation, device, item }, newItem) {
  await endUndoWindow(device);
  simulation.deletions.push({ id: item.id, device });
  simulation.addedItems.push({ ...newItem, device });
}

function createFaultCommand(fault) {
  return async (simulation, device, choice) => {
    device.faults.push({ requestName: choice % 3 === 0 ? 'pull' : 'push', ...fault });
    await device.sync();
    device.faults.length = 0;
  };
}

const EDIT_COMMANDS = {
  async createList(simulation, device) {
    if (device !== simulation.guest) {
      await addList(device, simulation.createName());
    }
  },
  addItem: createListCommand(async ({ simulation, device, list }) => {
    const { item } = await addItem(device.database, list.id, { name: simulation.createName() });
    simulation.addedItems.push({ ...item, device });
  }),
  editNote,
  editPrice: createItemCommand(({ device, item, choice }) =>
    updateItem(device.database, item.id, { unitPriceMinor: choice }),
  ),
  editAmount: createItemCommand(({ device, item, choice }) =>
    updateItem(device.database, item.id, { quantity: choice + 1, unit: choice % 2 ? 'kg' : null }),
  ),
  editBudget: createListCommand(({ device, list, choice }) =>
    updateList(device.database, list.id, { budgetMinor: choice }),
  ),
  editCurrency: createListCommand(({ device, list, choice }) =>
    updateList(device.database, list.id, { currency: ['USD', 'EUR', 'GBP'][choice % 3] }),
  ),
  moveItem: createItemCommand(async ({ simulation, device, item, choice }) => {
    if (!item.checked) {
      const targetList = await pickList(device, choice + 1);
      const { item: newItem } = await moveItem(device.database, item.id, targetList.id);
      await logReplacement({ simulation, device, item }, newItem);
    }
  }),
  reopenItem: createItemCommand(async ({ simulation, device, item }) => {
    await checkItem(device.database, item.id);
    const currentItems = await listItems(device.database, item.listId);
    // Among several items of one name, Reactivate may replace another one.
    if (currentItems.filter(({ name }) => name === item.name).length === 1) {
      const { items } = await reactivateItems(device.database, item.listId, [item]);
      await logReplacement({ simulation, device, item }, items[0]);
    }
  }),
  toggleItem: createItemCommand(({ device, item }) =>
    (item.checked ? uncheckItem : checkItem)(device.database, item.id),
  ),
  deleteItem: createItemCommand(async ({ simulation, device, item }) => {
    await deleteItem(device.database, item.id);
    await endUndoWindow(device);
    simulation.deletions.push({ id: item.id, device });
  }),
  deleteItemAndUndo: createItemCommand(async ({ device, item }) => {
    const { undoToken } = await deleteItem(device.database, item.id);
    await device.sync();
    await undoAction(device.database, undoToken);
  }),
  deleteList: createListCommand(async ({ simulation, device, list }) => {
    if (list.role === 'owner') {
      await deleteList(device.database, list.id);
      await endUndoWindow(device);
      simulation.deletions.push({ id: list.id, device });
    }
  }),
};

const SYNC_COMMANDS = {
  sync: (simulation, device) => device.sync(),
  syncAllAtOnce: (simulation) => Promise.all(simulation.devices.map((device) => device.sync())),
  syncLosingRequest: createFaultCommand({ isRequestLost: true }),
  syncLosingResponse: createFaultCommand({ isResponseLost: true }),
  async syncDuringEdit(simulation, device, choice) {
    // The first edit puts the item in the request, and the second changes it before the response.
    await editNote(simulation, device, choice);
    const fault = { beforeResponse: () => editNote(simulation, device, choice) };
    await createFaultCommand(fault)(simulation, device, choice);
  },
  async toggleNetwork(simulation, device) {
    device.setOnline(!device.isOnline);
    await device.sync();
  },
  restart: (simulation, device) => device.restart(),
  async signOutAndIn(simulation, device) {
    const { account, isPro } = device;
    await device.signOut();
    await device.signIn(account, { isPro });
  },
  async crashBeforeResponse(simulation, device) {
    const responsePromise = new Promise((resolve) => {
      const beforeResponse = () => new Promise(() => resolve());
      device.faults.push({ requestName: 'push', beforeResponse });
    });
    await Promise.race([responsePromise, device.sync()]);
    device.faults.length = 0;
    await device.restart();
  },
  setClock(simulation, device, choice) {
    device.clockErrorMs = [YEAR_MS, -YEAR_MS, 0][choice % 3];
  },
  rotateEpoch: ({ backend }) =>
    backend.pool.query('UPDATE sync_epoch SET epoch = gen_random_uuid()'),
};

const SHARING_COMMANDS = {
  async joinList({ phone, guest }, device, choice) {
    const list = await pickList(phone, choice);
    if (list) {
      await phone.engine
        .createInvitation(list.id)
        .then(({ code }) => guest.engine.joinList(code))
        .catch(ignoreClientError);
    }
  },
  async leaveList({ guest, leftListIds }, device, choice) {
    const list = await pickList(guest, choice);
    if (list) {
      leftListIds.add(list.id);
      await guest.engine.leaveList(list.id);
    }
  },
  async removeGuest({ phone, guest, leftListIds }, device, choice) {
    const list = await pickList(guest, choice);
    if (list) {
      leftListIds.add(list.id);
      await phone.engine.removeMember(list.id, guest.account.accountId).catch(ignoreClientError);
    }
  },
  lapseOwner: ({ backend, phone }) => backend.lapsePro(phone.account.accountId),
  renewOwner: ({ backend, phone }) => backend.grantPro(phone.account.accountId),
};

export const COMMANDS = { ...EDIT_COMMANDS, ...SYNC_COMMANDS, ...SHARING_COMMANDS };

/** The relative frequency of each command that is more frequent than the others. */
export const COMMAND_WEIGHTS = {
  addItem: 4,
  editNote: 6,
  editPrice: 2,
  toggleItem: 2,
  sync: 6,
  syncDuringEdit: 2,
  setClock: 2,
  joinList: 2,
  renewOwner: 3,
};
