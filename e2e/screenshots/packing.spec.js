import { captureState } from '../support/captureState.js';
import { tapControl, test } from '../support/fixtures.js';
import { longPress } from '../support/gestures.js';
import { getItemRow, openSeededList } from '../support/listSteps.js';
import { createInvitation, joinListAsGuest } from '../support/sharingSteps.js';
import { assignTask } from '../support/taskSteps.js';

const BEACH_WEEK = {
  name: 'Beach week',
  type: 'travel',
  nightCount: 7,
  items: [
    { name: 'T-shirts', quantity: 7, section: 'Mia' },
    { name: 'Swimsuit', quantity: 2, section: 'Mia' },
    { name: 'Teddy bear', section: 'Mia' },
    { name: 'Toothbrush', section: 'Mia' },
    { name: 'Sun hat', section: 'Mia' },
    { name: 'T-shirts', quantity: 7, section: 'Sam' },
    { name: 'Phone charger', section: 'Sam' },
    { name: 'Sunglasses', section: 'Sam' },
    { name: 'Flip-flops', section: 'Sam', checked: true },
    { name: 'Book', section: 'Alex', checked: true },
    { name: 'Passport', section: 'Alex', checked: true },
    { name: 'Sunscreen', section: 'Shared' },
  ],
};

const PARTY = {
  name: 'Mia turns 7',
  type: 'event',
  budgetMinor: 20000,
  items: [
    { name: 'Birthday cake', unitPriceMinor: 3200, section: 'Food', checked: true },
    { name: 'Pizza', quantity: 3, unitPriceMinor: 800, section: 'Food' },
    { name: 'Juice boxes', quantity: 12, section: 'Food' },
    { name: 'Balloons', unitPriceMinor: 600, section: 'Decorations for the front room' },
    { name: 'Send invitations' },
  ],
};

test('packing by person', async ({ page }) => {
  await openSeededList(page, BEACH_WEEK);
  await captureState(page, 'packing-sections');
  await tapControl(page, 'Alex 0', 'radio');
  await tapControl(page, 'Done');
  await captureState(page, 'packing-section-done');
  await tapControl(page, 'All', 'radio');
  await longPress(getItemRow(page, 'Swimsuit'));
  await captureState(page, 'packing-editor');
});

test('packing again with a budget', async ({ page }) => {
  const boughtItem = { name: 'Snorkel', unitPriceMinor: 2400, section: 'Mia', checked: true };
  await openSeededList(page, {
    ...BEACH_WEEK,
    budgetMinor: 10000,
    items: [...BEACH_WEEK.items, boughtItem],
  });
  await captureState(page, 'packing-budget');
  await tapControl(page, 'Quick actions');
  await tapControl(page, 'Pack again');
  await captureState(page, 'packing-way-home');
  await tapControl(page, 'The next trip', 'radio');
  await captureState(page, 'packing-next-trip');
});

test('packing questions of a template', async ({ page }) => {
  await tapControl(page, 'Start a list');
  await tapControl(page, 'Template');
  await tapControl(page, 'Beach trip');
  await page.getByLabel('Who is going?').fill('Sam, Alex and Mia');
  await captureState(page, 'templates-questions');
});

test('sections of an event', async ({ page }) => {
  await openSeededList(page, PARTY);
  await captureState(page, 'event-sections');
  await tapControl(page, 'Quick actions');
  await tapControl(page, 'Sections');
  await captureState(page, 'sections');
  await tapControl(page, 'Edit Food');
  await captureState(page, 'sections-edit');
});

test('an event with stores, sections and Mine', async ({ page, openDevice }) => {
  const items = PARTY.items.map((item) => ({
    ...item,
    store: item.section === 'Food' ? 'Aldi' : 'Party shop',
  }));
  await joinListAsGuest(openDevice, await createInvitation(page, { ...PARTY, items }));
  await page.keyboard.press('Escape');
  await assignTask(page, 'Pizza', 0);
  await assignTask(page, 'Juice boxes', 1);
  await captureState(page, 'event-filters');
  await tapControl(page, 'Mine 1', 'switch');
  await captureState(page, 'event-mine');
});

test('no sections', async ({ page }) => {
  await openSeededList(page, { name: 'Lisbon weekend', type: 'travel' });
  await tapControl(page, 'Quick actions');
  await tapControl(page, 'Sections');
  await captureState(page, 'sections-empty');
});
