import { createNetworkError } from '../test/createTestDevice.js';
import { setUpSessionTests } from '../test/setUpSessionTests.js';
import { addList, POLL_OPTIONS } from '../test/setUpSyncTests.js';

const MINUTE_MS = 60_000;

const context = setUpSessionTests();

/** Timers that are set from now on can be advanced, and otherwise run as usual. */
function controlTimers() {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
}

function waitForState(app, expectedState) {
  return expect.poll(app.session.getState, POLL_OPTIONS).toMatchObject(expectedState);
}

describe('checkout', () => {
  async function createFreeApp() {
    const account = await context.backend.signIn();
    return { account, app: await context.createApp(account) };
  }

  test('does not open for an account that has paid on another device', async () => {
    const { account, app } = await createFreeApp();
    await context.backend.grantPro(account.accountId);

    await app.session.purchasePlan('pro_yearly');

    expect(app.browser.showPage).not.toHaveBeenCalled();
  });

  test('does not open when the entitlement request fails', async () => {
    const { app } = await createFreeApp();
    vi.spyOn(app.billing, 'getEntitlement').mockRejectedValue(createNetworkError());

    await expect(app.session.purchasePlan('pro_yearly')).rejects.toThrow();

    expect(app.browser.showPage).not.toHaveBeenCalled();
  });

  test('opens once for a double tap', async () => {
    const { account, app } = await createFreeApp();
    app.browser.showPage.mockImplementation(async () => {
      await context.backend.grantPro(account.accountId);
      return { isBlocked: false };
    });

    await Promise.all([
      app.session.purchasePlan('pro_yearly'),
      app.session.purchasePlan('pro_yearly'),
    ]);

    expect(app.browser.showPage).toHaveBeenCalledTimes(1);
  });

  test('opens without a request on the tap after a blocked tab', async () => {
    const { app } = await createFreeApp();
    app.browser.showPage.mockResolvedValue({ isBlocked: true });
    await app.session.purchasePlan('pro_yearly').catch(() => {});
    const getEntitlement = vi.spyOn(app.billing, 'getEntitlement');

    await app.session.purchasePlan('pro_yearly').catch(() => {});

    expect(app.browser.showPage).toHaveBeenCalledTimes(2);
    expect(getEntitlement).not.toHaveBeenCalled();
  });

  describe('that ends before the payment event', () => {
    async function returnFromCheckout() {
      const { account, app } = await createFreeApp();
      vi.spyOn(app.billing, 'purchase').mockImplementation(app.billing.getEntitlement);
      controlTimers();
      await app.session.purchasePlan('pro_yearly');
      return { account, app };
    }

    test('turns Pro on when the event arrives', async () => {
      const { account, app } = await returnFromCheckout();
      expect(app.session.getState().isPaymentPending).toBe(true);

      await context.backend.grantPro(account.accountId);

      await waitForState(app, { isPro: true, isPaymentPending: false });
    });

    test('stops waiting after 5 minutes', async () => {
      const { app } = await returnFromCheckout();
      app.networkStatus.setIsOnline(false);

      vi.advanceTimersByTime(5 * MINUTE_MS);

      expect(app.session.getState().isPaymentPending).toBe(false);
    });
  });
});

describe('an open app', () => {
  /** Returning to the foreground sets the refresh timer again, now under the test's control. */
  async function advanceOneMinuteAfter(app, changeEntitlement) {
    app.session.setForeground(false);
    controlTimers();
    app.session.setForeground(true);
    await app.session.refreshAccount();
    await changeEntitlement();
    vi.advanceTimersByTime(MINUTE_MS - 10_000);
  }

  test('resumes sync within a minute of a renewal elsewhere', async () => {
    const account = await context.backend.signIn();
    const app = await context.createApp(account);
    await addList(app, 'Camping');

    await advanceOneMinuteAfter(app, () => context.backend.grantPro(account.accountId));

    await expect.poll(() => app.session.syncEngine.getState().status, POLL_OPTIONS).toBe('idle');
  });

  test('notices a lapse within a minute, also with sync turned off', async () => {
    const { account, app } = await context.createSyncedApp();
    await app.session.syncEngine.setEnabled(false);

    await advanceOneMinuteAfter(app, () => context.backend.lapsePro(account.accountId));

    await waitForState(app, { subscriptionStatus: 'lapsed' });
  });
});
