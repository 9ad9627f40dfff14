import { expect, runDevAction, tapControl, test } from '../support/fixtures.js';
import { createEmail, openTab, signInByMail } from '../support/accountSteps.js';

test('acceptance 11: Pro bought on one device is restored on another', async ({ openDevice }) => {
  const email = createEmail();
  const firstPage = await openDevice({ path: '/settings' });
  await tapControl(firstPage, 'See Pro');
  await tapControl(firstPage, 'Subscribe for $19.99 a year');
  await signInByMail(firstPage, email);
  await expect(firstPage.getByText(/^Active, renews on/)).toBeVisible();
  const secondPage = await openDevice();
  await runDevAction(secondPage, 'seedLists', [{ name: 'Groceries' }]);
  await expect(secondPage.getByText('1 of 3 free lists used')).toBeVisible();

  await openTab(secondPage, 'Settings');
  await tapControl(secondPage, 'Restore purchases');
  await signInByMail(secondPage, email);

  await expect(secondPage.getByText('Your Pro subscription is restored.')).toBeVisible();
  await expect(secondPage.getByText(/^Active, renews on/)).toBeVisible();
  await openTab(secondPage, 'Lists');
  await expect(secondPage.getByRole('button', { name: /^Groceries/ })).toBeVisible();
  await expect(secondPage.getByText('free lists used')).toHaveCount(0);
});

test('paying in the checkout tab continues to the fourth list', async ({ page }) => {
  await runDevAction(page, 'loadSampleLists');
  await runDevAction(page, 'signInFree', { email: createEmail() });
  await runDevAction(page, 'makePurchasesOpenCheckout');
  await tapControl(page, 'New list');
  const checkoutPromise = page.context().waitForEvent('page');
  await tapControl(page, 'Subscribe for $19.99 a year');
  const checkoutPage = await checkoutPromise;

  await checkoutPage.getByRole('button', { name: 'Pay' }).click();
  await checkoutPage.getByText('You’re Pro').waitFor();
  await checkoutPage.close();
  // Playwright keeps every page focused, so returning to the tab fires no event by itself.
  await page.evaluate(() => window.dispatchEvent(new Event('focus')));

  await expect(page.getByLabel('Budget (optional)')).toBeVisible();
});

test('deleting the account ends its session and keeps the lists on the device', async ({
  page,
}) => {
  const email = createEmail();
  await runDevAction(page, 'seedLists', [{ name: 'Groceries' }]);
  const { token } = await runDevAction(page, 'signInPro', { email });
  await openTab(page, 'Settings');
  await tapControl(page, 'Account');
  await tapControl(page, 'Delete account');

  await tapControl(page, 'Delete my account');

  await expect(page.getByText('Free plan')).toBeVisible();
  await openTab(page, 'Lists');
  await expect(page.getByRole('button', { name: /^Groceries/ })).toBeVisible();
  const headers = { authorization: `Bearer ${token}` };
  expect((await fetch(`${process.env.E2E_API_URL}/sync/pull`, { headers })).status).toBe(401);
});
