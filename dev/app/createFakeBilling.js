import { ApiError } from '@tallybag/client/src/services/api/ApiError.js';
import { createBilling } from '@tallybag/client/src/services/billing/billing.js';

/**
 * A `Billing` with no checkout. A purchase makes the dev server send the signed billing event, so
 * the backend's own verification runs. `setMode` takes 'succeed', 'cancel' or 'fail', or
 * 'checkout' for the production purchase through the dev server's checkout page.
 */
export function createFakeBilling({ apiClient, browser }) {
  const productionBilling = createBilling({ apiClient, browser });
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

    async purchase(productId, { accountId }) {
      throwInFailMode();
      if (mode === 'checkout') {
        return productionBilling.purchase(productId, { accountId });
      }
      if (mode === 'succeed') {
        const data = { accountId, productId, action: 'grant' };
        await apiClient.sendRequest({ method: 'POST', url: '/dev/billing', data });
      }
      return { ...(await getEntitlement()), isCancelled: mode === 'cancel' };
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
