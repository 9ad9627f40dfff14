import { FREE_ENTITLEMENT } from '@tallybag/common';
import { openBrowserAsync } from 'expo-web-browser';
import { AppState } from 'react-native';
import { createProEntitlement, OFFER } from '../../../test/accountFixtures.js';
import { createInAppBrowser } from '../device/browser.js';
import { createTabBrowser } from '../web/browser.js';
import { createBilling } from './billing.js';

jest.mock('expo-web-browser', () => ({
  openBrowserAsync: jest.fn(),
  WebBrowserResultType: { OPENED: 'opened' },
}));

const PRO_ENTITLEMENT = createProEntitlement();
const ACCOUNT_OPTIONS = { accountId: 'account-1' };

function createTestBilling({ offer = OFFER, browser = createInAppBrowser() } = {}) {
  const getEntitlement = jest.fn().mockResolvedValue(FREE_ENTITLEMENT);
  const getPlans = jest.fn().mockResolvedValue(offer);
  const apiClient = { billing: { getPlans, getEntitlement } };
  const billing = createBilling({ apiClient, browser });
  return { billing, getEntitlement, getPlans };
}

async function purchaseAndRunTimers(billing) {
  const [entitlement] = await Promise.all([
    billing.purchase('pro_yearly', ACCOUNT_OPTIONS),
    jest.runAllTimersAsync(),
  ]);
  return entitlement;
}

beforeEach(() => {
  openBrowserAsync.mockReset().mockResolvedValue({ type: 'cancel' });
});

afterEach(() => {
  delete window.open;
});

test('purchase adds the account and the product to the checkout URL', async () => {
  const offer = { ...OFFER, checkoutUrl: 'https://pay.example.com/?shop=7' };
  const { billing } = createTestBilling({ offer });

  await purchaseAndRunTimers(billing);

  expect(openBrowserAsync).toHaveBeenCalledWith(
    'https://pay.example.com/?shop=7&accountId=account-1&productId=pro_yearly',
  );
});

test('purchase does not request plans that are already known', async () => {
  const { billing, getPlans } = createTestBilling();
  await billing.getPlans();

  await purchaseAndRunTimers(billing);

  expect(getPlans).toHaveBeenCalledTimes(1);
});

test('purchase waits for a billing event that arrives after the user returns', async () => {
  const { billing, getEntitlement } = createTestBilling();
  getEntitlement.mockResolvedValueOnce(FREE_ENTITLEMENT).mockResolvedValueOnce(PRO_ENTITLEMENT);

  expect(await purchaseAndRunTimers(billing)).toEqual(PRO_ENTITLEMENT);
});

test('purchase retries a failed read of the entitlement', async () => {
  const { billing, getEntitlement } = createTestBilling();
  getEntitlement.mockRejectedValueOnce(new Error('offline')).mockResolvedValue(PRO_ENTITLEMENT);

  expect(await purchaseAndRunTimers(billing)).toEqual(PRO_ENTITLEMENT);
});

test('leaving the checkout without paying resolves to the free entitlement', async () => {
  const { billing } = createTestBilling();

  expect(await purchaseAndRunTimers(billing)).toEqual(FREE_ENTITLEMENT);
});

test('purchase rejects when the entitlement can never be read', async () => {
  const { billing, getEntitlement } = createTestBilling();
  getEntitlement.mockRejectedValue(new Error('offline'));

  await expect(purchaseAndRunTimers(billing)).rejects.toThrow('offline');
});

test('purchase rejects when the backend has no checkout URL', async () => {
  const { billing } = createTestBilling({ offer: { ...OFFER, checkoutUrl: null } });

  await expect(purchaseAndRunTimers(billing)).rejects.toMatchObject({
    code: 'checkout_unavailable',
  });
});

test('on Android the entitlement is read only when the app is active again', async () => {
  const { billing, getEntitlement } = createTestBilling();
  getEntitlement.mockResolvedValue(PRO_ENTITLEMENT);
  openBrowserAsync.mockResolvedValue({ type: 'opened' });
  const purchasePromise = billing.purchase('pro_yearly', ACCOUNT_OPTIONS);
  await jest.runAllTimersAsync();
  const [, handleAppState] = AppState.addEventListener.mock.lastCall;
  handleAppState('background');
  await jest.runAllTimersAsync();
  expect(getEntitlement).not.toHaveBeenCalled();

  handleAppState('active');

  expect(await purchasePromise).toEqual(PRO_ENTITLEMENT);
});

test('purchase rejects when the browser blocks the new tab', async () => {
  window.open = () => null;
  const { billing } = createTestBilling({ browser: createTabBrowser() });

  await expect(purchaseAndRunTimers(billing)).rejects.toMatchObject({ code: 'checkout_blocked' });
});

test('restore returns the backend’s entitlement', async () => {
  const { billing, getEntitlement } = createTestBilling();
  getEntitlement.mockResolvedValue(PRO_ENTITLEMENT);

  expect(await billing.restore()).toEqual(PRO_ENTITLEMENT);
});
