import { formatDueDate } from '@tallybag/common';
import { captureState } from '../support/captureState.js';
import { captureWithText } from '../support/captureWithText.js';
import { expect, tapControl, test } from '../support/fixtures.js';
import { getItemRow, openSeededList } from '../support/listSteps.js';
import { createInvitation, joinListAsGuest } from '../support/sharingSteps.js';
import { assignTask, typeTask } from '../support/taskSteps.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const getDueDate = (dayOffset) => formatDueDate(Date.now() + dayOffset * DAY_MS);

const UNDATED_TASKS = ['Fix the gate', 'Sort the loft', 'Call May'].map((name) => ({ name }));
const HOUSE = {
  name: 'Around the house',
  type: 'tasks',
  items: [
    { name: 'Pay the water bill', dueDate: getDueDate(-1) },
    {
      name: 'Put the bins out',
      dueDate: getDueDate(0),
      dueTime: '23:30',
      repeat: { unit: 'week', interval: 1 },
    },
    { name: 'Book the boiler service', dueDate: getDueDate(3) },
    ...UNDATED_TASKS,
  ],
};

test('tasks: overdue, repeating and assigned', async ({ page, openDevice }) => {
  await joinListAsGuest(openDevice, await createInvitation(page, HOUSE));
  await page.keyboard.press('Escape');
  await assignTask(page, 'Put the bins out', 1);
  await assignTask(page, 'Book the boiler service', 0);
  await captureState(page, 'tasks-list');

  await getItemRow(page, 'Put the bins out').press('e');
  await captureWithText(page, 'Assigned to', 'tasks-editor');
});

test('tasks: typing a date, and Home', async ({ page }) => {
  await openSeededList(page, HOUSE);
  await page.getByLabel('Add an item').fill('Dentist tomorrow 3pm');
  await captureWithText(page, /^Tomorrow, 3:00/, 'tasks-typing');

  await tapControl(page, 'Back');
  await captureWithText(page, '1 today · 1 overdue', 'tasks-home');
});

test('tasks: no dates', async ({ page }) => {
  await openSeededList(page, { ...HOUSE, items: UNDATED_TASKS });
  await captureWithText(page, 'No date', 'tasks-no-dates');

  await getItemRow(page, 'Fix the gate').press('e');
  await captureWithText(page, 'In a week', 'tasks-editor-no-date');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await tapControl(page, 'Reorder');
  await captureWithText(page, 'Reorder tasks', 'tasks-reorder');
});

test('tasks: notifications denied', async ({ page }) => {
  await page.addInitScript(() => {
    globalThis.tallybagDevOptions.refusesNotifications = true;
  });
  await page.reload();
  await page.getByRole('main').waitFor();
  await openSeededList(page, { ...HOUSE, items: UNDATED_TASKS });

  await typeTask(page, 'Dentist tomorrow 3pm', 'Dentist');

  await captureWithText(page, 'Reminders are off', 'tasks-notifications-denied');
});
