import { readSetting, writeSetting } from '../core/settings.js';

/** Keeps the names from a pull, so that they are known offline. */
export async function storeMemberNames(transaction, { displayName = null, listMembers = {} }) {
  await writeSetting(transaction, 'displayName', displayName);
  await writeSetting(transaction, 'listMembers', listMembers);
}

/** Returns `{ accountId, displayName, isSelf }` for each member, owner first, by shared list id. */
export async function selectMembersByList(reader) {
  const ownId = await readSetting(reader, 'dataAccountId');
  const membersByList = (await readSetting(reader, 'listMembers')) ?? {};
  const rows = await reader.getAll('SELECT listId FROM shared_lists');
  const markSelf = (member) => ({ ...member, isSelf: member.accountId === ownId });
  return Object.fromEntries(
    rows.map(({ listId }) => [listId, (membersByList[listId] ?? []).map(markSelf)]),
  );
}

/** Returns the members of one list, and none if it is not shared. */
export async function selectListMembers(reader, listId) {
  return (await selectMembersByList(reader))[listId] ?? [];
}

/** Returns the account id of the buyer of each checked item of a shared list, by item id. */
export async function getBuyerIds(database, listId) {
  const rows = await database.read((reader) =>
    reader.getAll(
      `SELECT items.id, buyerId FROM items CROSS JOIN purchases INDEXED BY purchases_by_item
       WHERE items.listId = ? AND checkedAt IS NOT NULL AND itemId = items.id
         AND completedAt = checkedAt AND NOT isReversed AND buyerId IS NOT NULL`,
      [listId],
    ),
  );
  return Object.fromEntries(rows.map(({ id, buyerId }) => [id, buyerId]));
}
