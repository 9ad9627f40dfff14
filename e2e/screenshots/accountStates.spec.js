import { createEmail, deferRequests, openTab, signInByMail } from '../support/accountSteps.js';
import { captureState } from '../support/captureState.js';
import { captureWithText } from '../support/captureWithText.js';
import { expect, runDevAction, tapControl, test } from '../support/fixtures.js';
import { createInvitation, joinListAsGuest, openShareSheet } from '../support/sharingSteps.js';

/** Gives `page` the sample lists, synced to a new Pro account, and leaves it on Settings. */
async function syncSampleLists(page) {
  await runDevAction(page, 'loadSampleLists');
  const login = await runDevAction(page, 'signInPro', { email: createEmail() });
  await openTab(page, 'Settings');
  await expect(page.getByText('Last synced just now')).toBeVisible();
  return login;
}

test('account state: lists fetched without Pro', async ({ page, openDevice }) => {
  const { email } = await syncSampleLists(page);
  await runDevAction(page, 'lapsePro');
  await openTab(page, 'Lists');
  await captureWithText(page, 'Sync is paused', 'account-sync-paused');

  const newPage = await openDevice({ path: '/settings' });
  await newPage.route('**/account/export', (route) => route.abort());
  await tapControl(newPage, 'Sign in');
  await signInByMail(newPage, email);
  await openTab(newPage, 'Lists');
  await captureWithText(newPage, 'haven’t arrived yet', 'account-lists-not-fetched');

  const resumeRequests = await deferRequests(newPage, '**/account/export');
  await tapControl(newPage, 'Try again');
  await captureWithText(newPage, 'Fetching your lists', 'account-lists-fetching');
  resumeRequests();
  await captureWithText(newPage, 'We fetched 3 lists', 'account-lists-fetched');
});

test('account state: deleted on another device', async ({ page }) => {
  const { token } = await syncSampleLists(page);
  await openTab(page, 'Lists');

  const headers = { authorization: `Bearer ${token}` };
  await fetch(`${process.env.E2E_API_URL}/account`, { method: 'DELETE', headers });

  await expect(page.getByText('holds the last copy').first()).toBeVisible();
  await captureState(page, 'account-deleted-elsewhere');
});

test('account state: payment pending', async ({ page }) => {
  await runDevAction(page, 'signInFree', { email: createEmail() });
  await runDevAction(page, 'makePurchasesOpenCheckout');
  await openTab(page, 'Settings');
  await tapControl(page, 'See Pro');
  const checkoutPromise = page.context().waitForEvent('page');
  await tapControl(page, 'Subscribe for $19.99 a year');
  await (await checkoutPromise).close();
  // Playwright keeps every page focused, so returning to the tab fires no event by itself.
  await page.evaluate(() => window.dispatchEvent(new Event('focus')));

  await page.getByText('I didn’t pay').waitFor();
  await captureState(page, 'paywall-payment-pending');
  await tapControl(page, 'Close');
  await captureState(page, 'settings-payment-pending');
});

test('account state: other devices signed out', async ({ page }) => {
  await syncSampleLists(page);
  await tapControl(page, 'Account');
  await tapControl(page, 'Sign out other devices');
  await captureState(page, 'account-other-devices');
  await tapControl(page, 'Sign them out');
  await captureWithText(page, 'Only this device can', 'account-other-devices-signed-out');
});

test('account state: a member leaves', async ({ page, openDevice }) => {
  const code = await createInvitation(page, { name: 'Weekly groceries' });
  const guestPage = await joinListAsGuest(openDevice, code);
  await page.reload();
  await openShareSheet(page);
  await captureWithText(page, 'Show my last invitation', 'share-earlier-invitation');
  await tapControl(page, 'Show my last invitation');
  await expect(page.getByText(code)).toBeVisible();
  await page.goto(new URL('/', page.url()).href);

  await openShareSheet(guestPage);
  await tapControl(guestPage, 'Leave list');
  await guestPage
    .getByRole('dialog', { name: /^Leave/ })
    .getByText('Leave list')
    .tap();

  await captureWithText(page, 'no longer sees this list', 'share-member-left');
});
