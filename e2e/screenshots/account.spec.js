import {
  createEmail,
  deferRequests,
  openTab,
  readMailedCode,
  requestCode,
  signInByMail,
  stubResponse,
} from '../support/accountSteps.js';
import { captureState } from '../support/captureState.js';
import { expect, runDevAction, tapControl, test } from '../support/fixtures.js';
import { captureWithText } from '../support/captureWithText.js';

test('paywall without plans', async ({ page }) => {
  await runDevAction(page, 'loadSampleLists');
  await page.route('**/billing/plans', (route) => route.abort());
  await tapControl(page, 'New list');
  await captureWithText(page, 'Couldn’t load the plans', 'paywall-plans-failed');

  const resumeRequests = await deferRequests(page, '**/billing/plans');
  await tapControl(page, 'Try again');
  await captureState(page, 'paywall-loading');
  resumeRequests();
  await captureWithText(page, 'Save 44%', 'paywall');

  await tapControl(page, 'Close');
  await stubResponse(page, '**/billing/plans', 200, { plans: [], checkoutUrl: null });
  await tapControl(page, 'New list');
  await captureWithText(page, 'Purchases are unavailable', 'paywall-unavailable');
});

test('paywall purchase', async ({ page }) => {
  await runDevAction(page, 'signInFree', { email: createEmail() });
  await openTab(page, 'Settings');
  await captureWithText(page, 'Free plan', 'settings-free');
  await tapControl(page, 'See Pro');
  await tapControl(page, 'Restore purchases');
  await captureWithText(page, 'Nothing to restore', 'paywall-nothing-to-restore');

  await runDevAction(page, 'makePurchasesCancel');
  await tapControl(page, 'Subscribe for $19.99 a year');
  await captureWithText(page, 'Purchase not completed', 'paywall-cancelled');

  await runDevAction(page, 'makePurchasesFail');
  await tapControl(page, 'Subscribe for $19.99 a year');
  await captureWithText(page, 'Couldn’t confirm a purchase', 'paywall-failed');

  await runDevAction(page, 'makePurchasesSucceed');
  const resumeRequests = await deferRequests(page, '**/dev/billing');
  await tapControl(page, 'Subscribe for $19.99 a year');
  await captureState(page, 'paywall-purchasing');
  resumeRequests();
  await captureWithText(page, 'You’re Pro', 'paywall-success');
});

test('sign-in email', async ({ page }) => {
  await openTab(page, 'Settings');
  await captureState(page, 'settings-signed-out');
  await tapControl(page, 'Sign in');
  await page.getByLabel('Email', { exact: true }).fill('sam@example');
  await tapControl(page, 'Send code');
  await captureWithText(page, 'Enter an email address', 'sign-in-invalid-email');

  await page.route('**/auth/code', (route) => route.abort());
  await page.getByLabel('Email', { exact: true }).fill(createEmail());
  await tapControl(page, 'Send code');
  await captureWithText(page, 'Can’t reach Tallybag', 'sign-in-unreachable');

  const resumeRequests = await deferRequests(page, '**/auth/code');
  await tapControl(page, 'Send code');
  await captureState(page, 'sign-in-sending');
  resumeRequests();
});

test('sign-in code', async ({ page }) => {
  const email = createEmail();
  await openTab(page, 'Settings');
  await tapControl(page, 'Sign in');
  await requestCode(page, email);
  await page.keyboard.type('482');
  await captureWithText(page, 'New code in', 'sign-in-code');

  const wrongCode = (await readMailedCode(email)) === '482019' ? '482018' : '482019';
  await page.getByLabel('6-digit code').fill(wrongCode);
  await captureWithText(page, 'That code is wrong', 'sign-in-wrong-code');

  await stubResponse(page, '**/auth/verify', 401, { code: 'too_many_attempts' });
  await page.getByLabel('6-digit code').fill('555123');
  await captureWithText(page, 'Too many wrong tries', 'sign-in-too-many-attempts');

  await stubResponse(page, '**/auth/code', 200, { expiresInSeconds: 600, isLongCode: true });
  await tapControl(page, 'Send a new code');
  await page.getByLabel('20-digit code').fill('4820193755120864203');
  await captureWithText(page, 'many tries at signing in', 'sign-in-long-code');
});

test('subscription and account', async ({ page }) => {
  await runDevAction(page, 'signInPro', { email: createEmail() });
  await openTab(page, 'Settings');
  await captureWithText(page, 'Last synced just now', 'settings-pro');
  await tapControl(page, 'Account');
  await captureState(page, 'account');
  await tapControl(page, 'Delete account');
  await captureState(page, 'account-deletion');
  await tapControl(page, 'Cancel');
  await tapControl(page, 'Back');

  await runDevAction(page, 'cancelPro');
  await captureWithText(page, 'Cancelled, active until', 'settings-cancelled');
  await runDevAction(page, 'lapsePro');
  await captureWithText(page, 'Pro has ended', 'settings-lapsed');
});

test('signing out and switching accounts', async ({ page }) => {
  await runDevAction(page, 'loadSampleLists');
  await runDevAction(page, 'signInFree', { email: createEmail() });
  await openTab(page, 'Settings');
  await tapControl(page, 'Account');
  await tapControl(page, 'Sign out');
  await captureState(page, 'account-sign-out');
  await tapControl(page, 'Remove them from this device', 'radio');
  await captureWithText(page, 'You’ll lose these', 'account-sign-out-remove');

  await tapControl(page, 'Keep my lists here', 'radio');
  await tapControl(page, 'Keep lists and sign out');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await tapControl(page, 'Sign in');
  await signInByMail(page, `wilhelmina.featherstonehaugh.${createEmail()}`);
  await tapControl(page, 'Copy them to this account', 'radio');
  await captureState(page, 'account-other-data');
});
