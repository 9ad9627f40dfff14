import { markDataUnsynced } from '../database/account/accountData.js';
import { readServerState } from '../database/sync/serverState.js';

/**
 * Asks the backend about the account that the device's data belongs to, and resolves to whether it
 * was deleted. When the backend cannot say, as with a restored or wrong database, it may lack any
 * synced record, so all of the device's data then counts as stored only here.
 */
export async function checkAccountDeletion({ apiClient, database }, accountId) {
  const { epoch } = await database.read(readServerState);
  const status = await apiClient.auth.getAccountStatus(accountId, epoch);
  if (status === 'unknown') {
    await markDataUnsynced(database);
  }
  return status === 'deleted';
}
