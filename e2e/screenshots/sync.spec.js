import { createEmail, deferRequests, openTab, stubResponse } from '../support/accountSteps.js';
import { expect, runDevAction, tapControl, test } from '../support/fixtures.js';
import { captureWithText } from '../support/captureWithText.js';

test.beforeEach(async ({ page }) => {
  await runDevAction(page, 'loadSampleLists');
  await runDevAction(page, 'signInPro', { email: createEmail() });
  await openTab(page, 'Settings');
  await expect(page.getByText('Last synced just now')).toBeVisible();
});

test('sync in settings', async ({ page }) => {
  const resumeRequests = await deferRequests(page, '**/sync/pull*');
  await tapControl(page, 'Sync now');
  await captureWithText(page, 'Syncing…', 'settings-sync-syncing');
  resumeRequests();

  await stubResponse(page, '**/sync/pull*', 500, { code: 'internal_error' });
  await tapControl(page, 'Sync now');
  await captureWithText(page, 'Couldn’t sync', 'settings-sync-error');

  await tapControl(page, 'Sync', 'switch');
  await captureWithText(page, 'Changes stay on this device', 'settings-sync-off');
});

test('sync without a connection', async ({ page }) => {
  await page.route('**/sync/**', (route) => route.abort());
  await openTab(page, 'Lists');
  await tapControl(page, 'Weekly groceries');
  await tapControl(page, 'Avocados', 'checkbox');
  await captureWithText(page, /^Offline · /, 'list-sync-offline');

  await tapControl(page, 'Back');
  await openTab(page, 'Settings');
  await captureWithText(page, /^Offline\. /, 'settings-sync-offline');
});

test('sync with a rejected token', async ({ page }) => {
  await stubResponse(page, '**/sync/**', 401, { code: 'unauthorized' });
  await tapControl(page, 'Sync now');
  await captureWithText(page, 'Paused until you sign in', 'settings-sync-needs-sign-in');

  await openTab(page, 'Lists');
  await captureWithText(page, 'Sign in to sync', 'home-sync-needs-sign-in');
  await tapControl(page, 'Sign in to sync');
  await captureWithText(page, 'Your session has ended', 'sign-in-again');
});

test('sync rejected while the stored entitlement is still Pro', async ({ page }) => {
  await page.route('**/billing/entitlement', (route) => route.abort());
  await stubResponse(page, '**/sync/**', 403, { code: 'pro_required' });
  await tapControl(page, 'Sync now');
  await captureWithText(page, 'Paused because Pro has ended', 'settings-sync-paused');
});

test('sync with a rejected change', async ({ page }) => {
  await page.route('**/sync/push', async (route) => {
    const response = await route.fetch({ postData: { records: [] } });
    const rejected = [{ index: 0, code: 'account_full' }];
    await route.fulfill({ response, json: { ...(await response.json()), rejected } });
  });
  await runDevAction(page, 'seedLists', [{ name: 'Hardware shop' }]);
  await captureWithText(page, 'Your account is full', 'settings-sync-rejected');
});
