import { createTimer, startSystemTimer } from '../sync/timers.js';
import { createSingleFlight } from './createSingleFlight.js';

const PAYMENT_TIMEOUT_MS = 5 * 60_000;
// A browser opens a tab only just after a tap, so the tap after a blocked checkout sends no request.
const BLOCKED_CHECKOUT_RETRY_MS = 15_000;

/** Purchasing and restoring. `isPaymentPending` is set while a checkout's outcome is unknown. */
export function createPurchaseActions({ billing }, { sessionStore, requestEntitlement }) {
  const paymentTimer = createTimer(startSystemTimer, endPaymentWait);
  let blockedAt = -Infinity;

  function startPaymentWait() {
    paymentTimer.schedule(PAYMENT_TIMEOUT_MS);
    sessionStore.setActivity({ payingAccountId: sessionStore.getState().account?.id });
  }

  function endPaymentWait() {
    paymentTimer.cancel();
    sessionStore.setActivity({ payingAccountId: null });
  }

  /** Rejects unless the backend answers, because the account may have paid on any device. */
  async function isAlreadyPro() {
    if (Date.now() - blockedAt < BLOCKED_CHECKOUT_RETRY_MS) {
      blockedAt = -Infinity;
      return sessionStore.getState().isPro;
    }
    const entitlement = await requestEntitlement(() => billing.getEntitlement());
    return entitlement.isPro;
  }

  async function runCheckout(productId) {
    const accountId = sessionStore.getState().account.id;
    try {
      return await requestEntitlement(() => billing.purchase(productId, { accountId }));
    } catch (error) {
      if (error.code === 'payment_unconfirmed') {
        return { isPro: false };
      }
      if (error.code === 'checkout_blocked') {
        blockedAt = Date.now();
      }
      throw error;
    }
  }

  async function purchasePlan(productId) {
    if (await isAlreadyPro()) {
      return;
    }
    const { isPro, isCancelled } = await runCheckout(productId);
    if (!isPro && !isCancelled) {
      startPaymentWait();
    }
  }

  async function restorePurchases() {
    await requestEntitlement(() => billing.restore());
  }

  return { purchasePlan: createSingleFlight(purchasePlan), restorePurchases, endPaymentWait };
}
