import { readSetting } from '../core/settings.js';

export async function isListShared(reader, listId) {
  return Boolean(await reader.getFirst('SELECT 1 FROM shared_lists WHERE listId = ?', [listId]));
}

/** Returns the scope and the buyer for a new record of shared history on the list `listId`. */
export async function getSharingFields(reader, listId) {
  if (!(await isListShared(reader, listId))) {
    return { sharedListId: null, buyerId: null, buyerName: null };
  }
  return {
    sharedListId: listId,
    buyerId: await readSetting(reader, 'dataAccountId'),
    buyerName: await readSetting(reader, 'displayName'),
  };
}
