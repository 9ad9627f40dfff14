import { ApiError } from '@tallybag/client/src/services/api/ApiError.js';
import { createBilling } from '@tallybag/client/src/services/billing/billing.js';
import { readStoredSession } from '@tallybag/client/src/session/storedSession.js';

/**
 * A `Billing` with no checkout. A purchase makes the dev server send the signed billing event, so
 * the backend's own verification runs. `setMode` takes 'succeed', 'cancel' or 'fail', or
 * 'checkout' for the production purchase through the dev server's checkout page.
 */
export function createFakeBilling({ apiClient, openDatabase }) {
  const productionBilling = createBilling({ apiClient, openDatabase });
  const { getPlans, getEntitlement } = productionBilling;
  let mode = 'succeed';

  function throwInFailMode() {
    if (mode === 'fail') {
      const message = "the fake Billing's mode is 'fail'";
      throw new ApiError({ status: 500, code: 'internal_error', message });
    }
  }

  return {
    getPlans,
    getEntitlement,

    async purchase(productId) {
      throwInFailMode();
      if (mode === 'checkout') {
        return productionBilling.purchase(productId);
      }
      if (mode === 'succeed') {
        const { account } = await readStoredSession(await openDatabase());
        const data = { accountId: account.id, productId, action: 'grant' };
        await apiClient.sendRequest({ method: 'POST', url: '/dev/billing', data });
      }
      return getEntitlement();
    },

    async restore() {
      throwInFailMode();
      return getEntitlement();
    },

    setMode(nextMode) {
      mode = nextMode;
    },
  };
}
