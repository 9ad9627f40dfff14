import { expect, tapControl, test } from '../support/fixtures.js';
import { getItemRow, openSeededList, readItemNames } from '../support/listSteps.js';
import { createInvitation, joinListAsGuest } from '../support/sharingSteps.js';
import { assignTask, typeTask } from '../support/taskSteps.js';

const HOUSE = { name: 'House', type: 'tasks' };

test('tasks are dated by typing and in the editor, repeat, and show on Home', async ({ page }) => {
  await openSeededList(page, HOUSE);
  await typeTask(page, 'Call May', 'Call May');
  await typeTask(page, 'Dentist tomorrow 3pm', 'Dentist, Tomorrow, 3:00');
  await typeTask(page, 'Water the plants every day', 'Water the plants, every day');
  await expect.poll(() => readItemNames(page)).toEqual(['Water the plants', 'Dentist', 'Call May']);

  await getItemRow(page, 'Water the plants').tap();
  await expect(getItemRow(page, 'Water the plants, Tomorrow')).toBeVisible();

  await getItemRow(page, 'Call May').press('e');
  await tapControl(page, 'Date');
  await page.getByLabel('Choose the date').fill('2020-03-04');
  await tapControl(page, 'Save');
  await expect(getItemRow(page, 'Call May, Overdue')).toBeVisible();

  await tapControl(page, 'Back');
  await expect(page.getByText('1 overdue')).toBeVisible();
});

test('a member finds the task assigned to them under Mine', async ({ page, openDevice }) => {
  const items = [{ name: 'Bins' }, { name: 'Hoover' }];
  const guest = await joinListAsGuest(
    openDevice,
    await createInvitation(page, { ...HOUSE, items }),
  );
  await page.keyboard.press('Escape');

  await assignTask(page, 'Hoover', 1);
  await tapControl(guest, 'Mine 1', 'switch');

  await expect.poll(() => readItemNames(guest)).toEqual(['Hoover']);
});

test('Mine stays on in a section without an assigned item', async ({ page, openDevice }) => {
  const items = [
    { name: 'Cake', section: 'Food' },
    { name: 'Balloons', section: 'Garden' },
  ];
  const party = { name: 'Party', type: 'event', items };
  await joinListAsGuest(openDevice, await createInvitation(page, party));
  await page.keyboard.press('Escape');
  await assignTask(page, 'Cake', 0);
  await tapControl(page, 'Mine 1', 'switch');

  await tapControl(page, 'Garden 1', 'radio');

  await expect(page.getByText('Nothing here is waiting for you.')).toBeVisible();
});
