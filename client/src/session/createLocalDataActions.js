import { copyLocalData, keepLocalData, removeLocalData } from '../database/account/accountData.js';

/** Applies the user's choice for the device's data when the signed-in account changes. */
export function createLocalDataActions({ database, syncEngine }) {
  /** True while the device holds the data of an account other than the signed-in one. */
  function isConsentPending() {
    return syncEngine.getState().status === 'needsConsent';
  }

  function resolveConsent(writeChoice) {
    const accountId = syncEngine.getAccountId();
    return syncEngine.runWhileStopped(async () => {
      // A second tap finds the consent already resolved.
      if (isConsentPending()) {
        await writeChoice(accountId);
      }
    });
  }

  /** Stops sync, which discards the responses in flight, then keeps or removes the data. */
  async function detachFromAccount({ shouldRemoveData, isAccountDeleted }) {
    await syncEngine.setSession(null);
    if (shouldRemoveData) {
      await removeLocalData(database);
    } else {
      await keepLocalData(database, { isAccountDeleted });
    }
  }

  return {
    isConsentPending,
    copyDataToAccount: () => resolveConsent((accountId) => copyLocalData(database, accountId)),
    removeOtherAccountData: () =>
      resolveConsent((nextAccountId) => removeLocalData(database, { nextAccountId })),
    detachFromAccount,
  };
}
