import { readSetting, writeSetting } from '../core/settings.js';

/**
 * Stores the latest `invitation` of `listId`, `{ code, expiresAt }`, or null to forget it. The
 * backend keeps only a hash, so only the device that created a code can show it again.
 */
export function saveInvitation(database, listId, invitation) {
  return database.write(async (transaction) => {
    const invitations = {
      ...(await readSetting(transaction, 'invitations')),
      [listId]: invitation,
    };
    const entries = Object.entries(invitations).filter(
      ([, value]) => value !== null && value.expiresAt > transaction.now,
    );
    await writeSetting(transaction, 'invitations', Object.fromEntries(entries));
  });
}
