import { BillingError } from './BillingError.js';

// The payment system's event can reach the backend a moment after the user has returned.
const CONFIRMATION_DELAYS_MS = [1000, 1500, 2500];

function waitForDelay(delayMs) {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/**
 * The production `Billing`: payment happens in the operator's checkout, and the backend's record
 * is the only proof of it. `getPlans` resolves to `{ plans, checkoutUrl, portalUrl }` and the
 * others to an entitlement, which is not Pro after an unpaid purchase or an empty restore. A
 * `Billing` that knows a purchase to be cancelled adds `isCancelled: true`. This one cannot know.
 */
export function createBilling({ apiClient, browser }) {
  const { getEntitlement } = apiClient.billing;
  let checkoutUrl = null;

  async function getPlans() {
    const offer = await apiClient.billing.getPlans();
    checkoutUrl = offer.checkoutUrl;
    return offer;
  }

  async function confirmPurchase() {
    for (const delayMs of CONFIRMATION_DELAYS_MS) {
      // Only the last attempt's failure is reported: the network may still be reconnecting.
      const entitlement = await getEntitlement().catch(() => null);
      if (entitlement?.isPro) {
        return entitlement;
      }
      await waitForDelay(delayMs);
    }
    return getEntitlement().catch((error) => {
      throw new BillingError('payment_unconfirmed', error.message);
    });
  }

  async function purchase(productId, { accountId }) {
    // A browser opens a tab only just after a click, so no request is sent if the plans are known.
    if (checkoutUrl === null) {
      await getPlans();
    }
    if (checkoutUrl === null) {
      throw new BillingError('checkout_unavailable', 'the backend has no BILLING_CHECKOUT_URL');
    }
    const url = new URL(checkoutUrl);
    url.searchParams.set('accountId', accountId);
    url.searchParams.set('productId', productId);
    const { isBlocked } = await browser.showPage(url.toString());
    if (isBlocked) {
      throw new BillingError('checkout_blocked', 'the browser blocked the tab for checkoutUrl');
    }
    return confirmPurchase();
  }

  return { getPlans, purchase, restore: getEntitlement, getEntitlement };
}
