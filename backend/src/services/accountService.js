import { withTransaction } from '../database/pool.js';
import { deleteAccountRow } from '../repositories/accountRepository.js';
import { deleteSyncData } from './sync/deleteSyncData.js';

export async function deleteAccount(pool, accountId) {
  await withTransaction(pool, async (client) => {
    await deleteSyncData(client, accountId);
    await deleteAccountRow(client, accountId);
  });
}
