import { createEmail, openTab, stubResponse } from '../support/accountSteps.js';
import { createInvitation, joinListAsGuest, openShareSheet } from '../support/sharingSteps.js';
import { captureState } from '../support/captureState.js';
import { captureWithText } from '../support/captureWithText.js';
import { runDevAction, tapControl, test } from '../support/fixtures.js';

const GROCERIES = {
  name: 'Weekly groceries',
  budgetMinor: 8000,
  items: [
    { name: 'Avocados', quantity: 3, unitPriceMinor: 125 },
    { name: 'Milk', quantity: 2, unitPriceMinor: 120 },
    { name: 'Olive oil', unitPriceMinor: 950, checked: true },
  ],
};

test('share sheet of a free user', async ({ page }) => {
  await runDevAction(page, 'seedLists', [GROCERIES]);
  await tapControl(page, GROCERIES.name);
  await openShareSheet(page);
  await captureState(page, 'share-free');
  await page.context().setOffline(true);
  await captureState(page, 'share-offline');
});

test('joining', async ({ page }) => {
  await runDevAction(page, 'signInFree', { email: createEmail() });
  await tapControl(page, 'Start a list');
  await tapControl(page, 'Join a list');
  await page.getByLabel('Code or link').fill('7KQM');
  await tapControl(page, 'Join list');
  await captureState(page, 'join-invalid');
  await page.getByLabel('Code or link').fill('7KQM-2XWD-9HTB-4RNC');
  await stubResponse(page, '**/invitations/accept', 410, { code: 'invitation_expired' });
  await tapControl(page, 'Join list');
  await page.getByText('This invitation has expired').waitFor();
  await captureState(page, 'join-expired');
  await stubResponse(page, '**/invitations/accept', 409, { code: 'list_full' });
  await tapControl(page, 'Join list');
  await page.getByText('This list is full').waitFor();
  await captureState(page, 'join-full');
  await page.context().setOffline(true);
  await captureState(page, 'join-offline');
});

test('invitation link', async ({ openDevice }) => {
  const page = await openDevice({ path: '/join/7KQM-2XWD-9HTB-4RNC' });
  await captureWithText(page, 'You’re invited', 'join-link');
});

test('members', async ({ page: ownerPage, openDevice }) => {
  const email = `alexandra.montgomery.${createEmail()}`;
  const code = await createInvitation(ownerPage, GROCERIES);
  await captureState(ownerPage, 'share-invitation');
  const guestPage = await joinListAsGuest(openDevice, code, email);
  await ownerPage.getByRole('button', { name: `Remove ${email}` }).waitFor();
  await captureState(ownerPage, 'share-members-owner');
  await openShareSheet(guestPage);
  await guestPage.getByText(/^You\s+alexandra/).waitFor();
  await captureState(guestPage, 'share-members-guest');
  await tapControl(guestPage, 'Leave list');
  await captureState(guestPage, 'share-leave');
  await tapControl(guestPage, 'Leave list');
  await guestPage.getByText('No lists yet').waitFor();
});

test('a full list and a failed member request', async ({ page: ownerPage, openDevice }) => {
  const code = await createInvitation(ownerPage, GROCERIES);
  await stubResponse(ownerPage, '**/members', 500, {});
  await joinListAsGuest(openDevice, code);
  await ownerPage.getByText('Couldn’t load who’s on this list').waitFor();
  await captureState(ownerPage, 'share-members-failed');
  const members = ['sam', 'ana', 'ben', 'chloe', 'dev', 'eli'].map((name, index) => ({
    accountId: name,
    displayName: name,
    email: `${name}@example.com`,
    role: index === 0 ? 'owner' : 'guest',
  }));
  await stubResponse(ownerPage, '**/members', 200, { members, invitationCount: 1 });
  await tapControl(ownerPage, 'Try again');
  await ownerPage.getByText('This list is full').waitFor();
  await captureState(ownerPage, 'share-full');
});

test('a guest whose device does not sync', async ({ page: ownerPage, openDevice }) => {
  const guestPage = await joinListAsGuest(openDevice, await createInvitation(ownerPage, GROCERIES));
  await tapControl(guestPage, 'Back');
  await openTab(guestPage, 'Settings');
  await tapControl(guestPage, 'Sync', 'switch');
  await openTab(guestPage, 'Lists');
  await tapControl(guestPage, GROCERIES.name);
  await guestPage.getByText('Sync is off').waitFor();
  await captureState(guestPage, 'share-sync-off');
  await tapControl(guestPage, 'Back');
  await openTab(guestPage, 'Settings');
  await tapControl(guestPage, 'Account');
  await tapControl(guestPage, 'Sign out');
  await tapControl(guestPage, 'Keep lists and sign out');
  await openTab(guestPage, 'Lists');
  await tapControl(guestPage, GROCERIES.name);
  await guestPage.getByText('You’re signed out').waitFor();
  await captureState(guestPage, 'share-signed-out');
  await openShareSheet(guestPage);
  await captureState(guestPage, 'share-members-signed-out');
});

test('paused sharing', async ({ page: ownerPage, openDevice }) => {
  const guestPage = await joinListAsGuest(openDevice, await createInvitation(ownerPage, GROCERIES));
  await ownerPage.keyboard.press('Escape');
  await runDevAction(ownerPage, 'lapsePro');
  await ownerPage.getByText('Sharing is paused').waitFor();
  await captureState(ownerPage, 'share-paused-owner');
  await guestPage.getByRole('checkbox', { name: /^Milk/ }).tap();
  await guestPage.getByText('Sharing is paused').waitFor();
  await captureState(guestPage, 'share-paused-guest');
});

test('lost access', async ({ page: ownerPage, openDevice }) => {
  const email = createEmail();
  const guestPage = await joinListAsGuest(
    openDevice,
    await createInvitation(ownerPage, GROCERIES),
    email,
  );
  await runDevAction(guestPage, 'seedLists', [{ name: 'Today', type: 'tasks' }]);
  await tapControl(guestPage, 'Back');
  await captureState(guestPage, 'share-badge');
  await tapControl(ownerPage, `Remove ${email}`);
  await tapControl(ownerPage, 'Remove');
  await guestPage.getByText('The owner removed you from it.').waitFor();
  await captureState(guestPage, 'share-access-lost');
});
