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

  /** Returns the result of `sendRequest()`, and stores its entitlement unless the token has changed. */
  async function requestEntitlement(sendRequest) {
    const tokenAtRequest = sessionStore.getToken();
    const proResponseCountAtRequest = proResponseCount;
    const response = await sendRequest();
    const { isCancelled, ...entitlement } = response;
    await sessionStore.update(async () => {
      if (sessionStore.getToken() === tokenAtRequest) {
        await storeEntitlement(entitlement, proResponseCountAtRequest);
      }
    });
    return response;
  }

  /**
   * Resolves to whether the backend has responded, and never rejects: without a response, the stored
   * entitlement stays valid.
   */
  async function refreshEntitlement() {
    if (sessionStore.getState().account === null || !networkStatus.isOnline()) {
      return false;
    }
    return requestEntitlement(() => billing.getEntitlement()).then(
      () => true,
      () => false,
    );
  }

  return { requestEntitlement, refreshEntitlement };
}
