import { FREE_ENTITLEMENT } from '@tallybag/common/core';
import { readSetting, writeSetting } from '../database/core/settings.js';

/** The part of a session that is kept in SQLite. The token is in the token store. */
export function readStoredSession(database) {
  return database.read(async (reader) => ({
    account: await readSetting(reader, 'account'),
    entitlement: (await readSetting(reader, 'entitlement')) ?? FREE_ENTITLEMENT,
  }));
}

export function writeStoredSession(database, { account, entitlement }) {
  return database.write(async (transaction) => {
    await writeSetting(transaction, 'account', account);
    await writeSetting(transaction, 'entitlement', entitlement);
  });
}

export async function clearStoredSession({ database, tokenStore }) {
  await writeStoredSession(database, { account: null, entitlement: FREE_ENTITLEMENT });
  await tokenStore.clearToken();
}

/** The keychain keeps a token after a reinstall, when the database no longer has its account. */
export async function clearOrphanedToken({ database, tokenStore }) {
  const token = await tokenStore.getToken();
  const { account } = await readStoredSession(database);
  if (token && !account) {
    await clearStoredSession({ database, tokenStore });
  }
}
