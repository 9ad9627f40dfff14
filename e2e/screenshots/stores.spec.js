import { createEmail, openTab } from '../support/accountSteps.js';
import { captureState } from '../support/captureState.js';
import { runDevAction, tapControl, test } from '../support/fixtures.js';
import { longPress, swipeLeft } from '../support/gestures.js';
import { getItemRow, openSeededList } from '../support/listSteps.js';
import { LONGEST_STORE_NAME } from '../support/longestNames.js';
import { createInvitation, joinListAsGuest } from '../support/sharingSteps.js';

const WEEKLY_SHOP = {
  name: 'Weekly shop',
  emoji: '🥦',
  budgetMinor: 6000,
  items: [
    { name: 'Avocados', quantity: 3, unitPriceMinor: 125, store: 'Corner Market' },
    { name: 'Tomatoes', unitPriceMinor: 220, store: 'Corner Market' },
    { name: 'Bananas', quantity: 6, unitPriceMinor: 30 },
    { name: 'Milk', quantity: 2, unitPriceMinor: 120, store: 'Discounter' },
    { name: 'Eggs', unitPriceMinor: 360, store: 'Discounter' },
    { name: 'Butter', unitPriceMinor: 340, store: 'Corner Market' },
    { name: 'Salmon', unitPriceMinor: 1850, store: 'Corner Market', checked: true },
  ],
};

const OTHER_LISTS = [
  {
    name: 'Mia turns 7',
    type: 'event',
    emoji: '🎂',
    budgetMinor: 20_000,
    items: [
      { name: 'Cake', unitPriceMinor: 4800, checked: true },
      { name: 'Magician', unitPriceMinor: 18_200 },
    ],
  },
  {
    name: 'Beach week',
    type: 'travel',
    emoji: '🏖️',
    items: [{ name: 'Swimsuit', checked: true }, { name: 'Sun hat' }],
  },
  {
    name: 'Hardware',
    budgetMinor: 2000,
    items: [{ name: 'Drill', unitPriceMinor: 4500, checked: true }],
  },
];

test('two stores', async ({ page }) => {
  await openSeededList(page, { ...WEEKLY_SHOP, budgetMinor: 3000 });
  await captureState(page, 'list-two-stores');
  await page.getByRole('radio', { name: 'Discounter' }).tap();
  await swipeLeft(getItemRow(page, 'Milk'));
  await captureState(page, 'list-one-store-moving');
});

test('the longest store name', async ({ page }) => {
  const items = [
    { name: 'Milk', unitPriceMinor: 120, store: LONGEST_STORE_NAME },
    { name: 'Eggs', unitPriceMinor: 360, store: 'Discounter' },
    { name: 'Salmon', unitPriceMinor: 1850, store: LONGEST_STORE_NAME, checked: true },
  ];
  await openSeededList(page, { ...WEEKLY_SHOP, items });
  await swipeLeft(getItemRow(page, 'Eggs'));
  await captureState(page, 'list-longest-store');
  await tapControl(page, 'Finish shop');
  await captureState(page, 'finish-longest-store');
  await tapControl(page, 'Finish');
  await page.getByRole('button', { name: 'Done', exact: true }).waitFor();
  await captureState(page, 'finish-summary-longest-store');
  await tapControl(page, 'Done');
  await tapControl(page, 'Back');
  await tapControl(page, 'Spending');
  await page.getByRole('group', { name: 'Shops' }).waitFor();
  await captureState(page, 'spending-longest-store');
});

test('the store of an item', async ({ page }) => {
  await openSeededList(page, WEEKLY_SHOP);
  await longPress(getItemRow(page, 'Eggs'));
  await captureState(page, 'item-editor-store');
});

test("a store's aisle order", async ({ page }) => {
  await openSeededList(page, WEEKLY_SHOP);
  await page.getByRole('radio', { name: 'Discounter' }).tap();
  await tapControl(page, 'Quick actions');
  await tapControl(page, 'Aisle order');
  await captureState(page, 'aisle-order-store');
});

test('a household', async ({ page, openDevice }) => {
  const code = await createInvitation(page, WEEKLY_SHOP);
  await page.keyboard.press('Escape');
  await tapControl(page, 'Back');
  await runDevAction(page, 'seedLists', OTHER_LISTS);
  const guestPage = await joinListAsGuest(openDevice, code, `alex.${createEmail()}`);
  await guestPage.getByLabel('Add an item').fill('basil, cheddar');
  await guestPage.getByLabel('Add an item').press('Enter');
  await tapControl(guestPage, 'Back');
  await openTab(guestPage, 'Settings');
  await tapControl(guestPage, 'Account');
  await tapControl(guestPage, 'Your name');
  await guestPage.getByLabel('Name', { exact: true }).fill('Alex');
  await captureState(guestPage, 'account-name');
  await tapControl(guestPage, 'Save');

  await page.getByRole('button', { name: /2 new, .*You and Alex/ }).waitFor();
  await captureState(page, 'home-cards');
  await tapControl(page, WEEKLY_SHOP.name);
  await tapControl(guestPage, 'Back');
  await openTab(guestPage, 'Lists');
  await tapControl(guestPage, WEEKLY_SHOP.name);
  await guestPage.getByLabel('Add an item').fill('lemons');
  await guestPage.getByLabel('Add an item').press('Enter');
  await getItemRow(page, 'lemons, New').waitFor();
  await captureState(page, 'list-members');
  await page.context().setOffline(true);
  await getItemRow(page, 'Avocados').tap();
  await page
    .getByText(/^Offline/)
    .last()
    .waitFor();
  await captureState(page, 'list-members-offline');
});

test("a list's icon", async ({ page }) => {
  await tapControl(page, 'New list');
  await tapControl(page, 'Icon');
  await captureState(page, 'list-editor-icon');
});
