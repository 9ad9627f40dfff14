import { withTransaction } from '../database/pool.js';
import {
  deleteAccountRow,
  findDisplayName,
  updateChosenName,
} from '../repositories/accountRepository.js';
import { lockAccountScopes } from '../repositories/scopeRepository.js';
import { deleteSignInCodes } from '../repositories/signInCodeRepository.js';
import { deleteRateLimits } from './createRateLimit.js';
import { hashAddress } from './hashAddress.js';
import { publishChange } from './sharingService.js';
import { deleteSyncData } from './sync/deleteSyncData.js';

/** Deletes every row that is stored under the account's id or the hash of its address. */
export async function deleteAccount(pool, { account, authSecret }) {
  const { emailHash, longCodeEmailHash } = hashAddress(authSecret, account.email);
  await withTransaction(pool, async (client) => {
    // A sign-in locks the code before the account. The same order here avoids a deadlock.
    await deleteSignInCodes(client, [emailHash, longCodeEmailHash]);
    await deleteSyncData(client, account.id);
    await deleteAccountRow(client, account.id);
    await deleteRateLimits(client, [account.id, emailHash]);
  });
}

export async function getProfile(pool, accountId) {
  return { displayName: await findDisplayName(pool, accountId) };
}

/** Sets the display name, and makes the devices of everyone who shares a list pull it. */
export function updateProfile(pool, { accountId, displayName }) {
  return withTransaction(pool, async (client) => {
    const { accounts } = await lockAccountScopes(client, accountId);
    await updateChosenName(client, { accountId, chosenName: displayName });
    await publishChange(client, [...accounts.keys()]);
    return { displayName };
  });
}
