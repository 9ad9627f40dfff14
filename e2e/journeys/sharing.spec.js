import { expect, tapControl, test } from '../support/fixtures.js';
import { createEmail, signInByMail } from '../support/accountSteps.js';
import { getItemRow, readItemNames } from '../support/listSteps.js';
import { createInvitation, joinListAsGuest } from '../support/sharingSteps.js';

const GROCERIES = {
  name: 'Groceries',
  budgetMinor: 5000,
  items: [
    { name: 'Milk', quantity: 2, unitPriceMinor: 120 },
    { name: 'Bread', unitPriceMinor: 350 },
    { name: 'Apples', unitPriceMinor: 400 },
  ],
};

async function addItem(page, name) {
  await page.getByLabel('Add an item').fill(name);
  await page.keyboard.press('Enter');
  await expect(getItemRow(page, name)).toBeVisible();
}

test('an owner and a guest who was offline end with the same items and total', async ({
  page: ownerPage,
  openDevice,
}) => {
  const code = await createInvitation(ownerPage, GROCERIES);
  await ownerPage.keyboard.press('Escape');
  const guestPage = await openDevice({ path: `/join/${code}` });
  await tapControl(guestPage, 'Sign in and join');
  await signInByMail(guestPage, createEmail());
  await expect(getItemRow(guestPage, 'Milk')).toBeVisible();

  await guestPage.context().setOffline(true);
  await getItemRow(guestPage, 'Milk').tap();
  await addItem(guestPage, 'Lemons');
  await getItemRow(ownerPage, 'Bread').tap();
  await addItem(ownerPage, 'Coffee');
  await expect(getItemRow(ownerPage, 'Lemons')).toHaveCount(0);
  await guestPage.context().setOffline(false);

  for (const page of [ownerPage, guestPage]) {
    await expect(page.getByRole('button', { name: 'Done, 2 items' })).toBeVisible();
    await expect.poll(() => readItemNames(page)).toEqual(['Apples', 'Lemons', 'Coffee']);
    await expect(page.getByText('$44.10 left').last()).toBeVisible();
  }
});

test('a removed guest is shown the reason and keeps a private copy', async ({
  page: ownerPage,
  openDevice,
}) => {
  const email = createEmail();
  const code = await createInvitation(ownerPage, GROCERIES);
  const guestPage = await joinListAsGuest(openDevice, code, email);

  await tapControl(ownerPage, `Remove ${email}`);
  await tapControl(ownerPage, 'Remove');

  const reason = guestPage.getByText('The owner removed you from it.').filter({ visible: true });
  await expect(reason).toBeVisible();
  await tapControl(guestPage, 'Back to your lists');
  await tapControl(guestPage, 'Keep a private copy');
  await expect.poll(() => readItemNames(guestPage)).toEqual(['Apples', 'Bread', 'Milk']);
});
