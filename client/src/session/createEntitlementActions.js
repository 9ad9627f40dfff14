import { readStoredSession, writeStoredSession } from './storedSession.js';

/** The requests to `billing`. Each stores the entitlement that it receives in `sessionStore`. */
export function createEntitlementActions({ billing, database, networkStatus }, sessionStore) {
  let proResponseCount = 0;

  async function storeEntitlement(entitlement, proResponseCountAtRequest) {
    // A refresh that started before a purchase can finish after it, and must not undo it.
    if (!entitlement.isPro && proResponseCount !== proResponseCountAtRequest) {
      return;
    }
    if (entitlement.isPro) {
      proResponseCount += 1;
    }
    const { account } = await readStoredSession(database);
    await writeStoredSession(database, { account, entitlement });
  }

  /** Returns the entitlement from `sendRequest()`, and stores it unless the token has changed. */
  async function requestEntitlement(sendRequest) {
    const tokenAtRequest = sessionStore.getToken();
    const proResponseCountAtRequest = proResponseCount;
    const entitlement = await sendRequest();
    await sessionStore.update(async () => {
      if (sessionStore.getToken() === tokenAtRequest) {
        await storeEntitlement(entitlement, proResponseCountAtRequest);
      }
    });
    return entitlement;
  }

  /** Never rejects: without a response from the backend, the stored entitlement stays valid. */
  async function refreshEntitlement() {
    if (sessionStore.getState().account !== null && networkStatus.isOnline()) {
      await requestEntitlement(() => billing.getEntitlement()).catch(() => {});
    }
  }

  /** Resolves to `{ isCancelled }`, which is true if the backend has recorded no payment. */
  async function purchasePlan(productId) {
    const accountId = sessionStore.getState().account.id;
    const entitlement = await requestEntitlement(() => billing.purchase(productId, { accountId }));
    return { isCancelled: !entitlement.isPro };
  }

  async function restorePurchases() {
    await requestEntitlement(() => billing.restore());
  }

  return { refreshEntitlement, purchasePlan, restorePurchases };
}
