import {
  hasUploadedOwnList,
  listUnsentListDeletions,
  markListUnshared,
  replaceOwnSharedLists,
} from '../database/sharing/ownSharedLists.js';
import { ignoreMissingList } from '../services/api/ApiError.js';

/** Sends the deletions of shared lists, which an owner without Pro cannot push. */
export async function sendListDeletions({ database, api }, { token, signal }) {
  for (const listId of await listUnsentListDeletions(database)) {
    await api.sharing.deleteList(listId, { token, signal }).catch(ignoreMissingList);
    await markListUnshared(database, listId);
  }
}

/** Stores which of the account's lists are shared, which a refused pull does not report. */
export async function refreshOwnSharedLists({ database, api }, { token, signal }) {
  if (await hasUploadedOwnList(database)) {
    const { lists } = await api.sharing.listOwnSharedLists({ token, signal });
    await replaceOwnSharedLists(database, { lists, signal });
  }
}
