import { createEmail } from '../support/accountSteps.js';
import { captureWithText } from '../support/captureWithText.js';
import { expect, runDevAction, tapControl, test } from '../support/fixtures.js';
import { longPress } from '../support/gestures.js';
import { getItemRow } from '../support/listSteps.js';

// The undo window of 5 seconds, and the sync that follows it.
const DELETION_TIMEOUT_MS = 20_000;

const GROCERIES = {
  name: 'Groceries',
  budgetMinor: 4000,
  items: ['Yogurt', 'Bread', 'Apples', 'Coffee'].map((name) => ({ name })),
};

/** Opens Groceries on two devices of one account, and takes the second offline. */
async function openDevices(openDevice) {
  const email = createEmail();
  const [phone, tablet] = [await openDevice(), await openDevice()];
  await runDevAction(phone, 'seedLists', [GROCERIES]);
  for (const page of [phone, tablet]) {
    await runDevAction(page, 'signInPro', { email });
    await tapControl(page, 'Groceries');
    await expect(getItemRow(page, 'Yogurt')).toBeVisible();
  }
  await tablet.context().setOffline(true);
  return { phone, tablet };
}

async function addNote(page, name) {
  await getItemRow(page, name).press('e');
  await page.getByLabel('Note').fill('The large one');
  await tapControl(page, 'Save');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

function waitForDeletionPush(page) {
  return page.waitForResponse(
    (response) => /"deletedAt":\d/.test(response.request().postData() ?? ''),
    { timeout: DELETION_TIMEOUT_MS },
  );
}

async function deleteAndSync(page, name) {
  await getItemRow(page, name).press('Delete');
  await waitForDeletionPush(page);
}

test('an edited item that another device removed', async ({ openDevice }) => {
  const { phone, tablet } = await openDevices(openDevice);
  await addNote(tablet, 'Yogurt');
  await deleteAndSync(phone, 'Yogurt');
  await tablet.context().setOffline(false);
  await captureWithText(tablet, /^Yogurt was removed on another device/, 'list-removed-item');

  await tapControl(tablet, 'Restore');

  await expect(getItemRow(phone, 'Yogurt')).toBeVisible();
});

test('an open editor whose item another device removed', async ({ openDevice }) => {
  const { phone, tablet } = await openDevices(openDevice);
  await tablet.context().setOffline(false);
  await getItemRow(tablet, 'Yogurt').press('e');
  await tablet.getByLabel('Note').fill('The large one');
  await deleteAndSync(phone, 'Yogurt');
  await expect(tablet.getByText('Yogurt', { exact: true })).toHaveCount(0);
  await tapControl(tablet, 'Save');

  await captureWithText(tablet, /^Yogurt was removed on another device/, 'item-editor-restore');
});

test('an edited list that another device deleted', async ({ openDevice }) => {
  const { phone, tablet } = await openDevices(openDevice);
  await addNote(tablet, 'Yogurt');
  await tapControl(tablet, 'Back');
  await tapControl(phone, 'Back');
  await longPress(phone.getByRole('button', { name: /^Groceries,/ }));
  await tapControl(phone, 'Delete list');
  await waitForDeletionPush(phone);
  await tablet.context().setOffline(false);

  await captureWithText(tablet, '“Groceries” was deleted on another device', 'home-deleted-list');
});
