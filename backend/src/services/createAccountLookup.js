import { ApiError } from '../ApiError.js';
import { hasAccountRow } from '../repositories/accountRepository.js';
import { readSyncEpoch } from '../repositories/syncAccountRepository.js';
import { createKeyedHash } from './createKeyedHash.js';
import { createRateLimit } from './createRateLimit.js';
import { getNetworkKey } from './getNetworkKey.js';

/** A deletion leaves no row, so a device learns of it by asking for the account's id. */
export function createAccountLookup({ pool, config }) {
  const rateLimit = createRateLimit(pool, {
    name: 'account_lookups',
    description: 'account lookups per IP address',
    limit: config.signInRequestsPerIp,
    windowSeconds: 15 * 60,
  });

  /** `epoch` is optional: the sync epoch under which the caller last saw the account. */
  return async function assertAccountExists({ accountId, epoch, ip }) {
    await rateLimit.consume(createKeyedHash(config.authSecret, getNetworkKey(ip)));
    // A restored or wrong database may lack an account that nobody deleted, or some of its records.
    if (epoch !== undefined && epoch !== (await readSyncEpoch(pool))) {
      throw new ApiError(409, 'epoch_changed', 'epoch is not the sync epoch of the database');
    }
    if (!(await hasAccountRow(pool, accountId))) {
      throw new ApiError(404, 'account_not_found', 'No account has accountId');
    }
  };
}
