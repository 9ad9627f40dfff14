import { captureState } from '../support/captureState.js';
import { runDevAction, tapControl, test } from '../support/fixtures.js';
import { longPress } from '../support/gestures.js';
import { LONGEST_LIST_NAME } from '../support/longestNames.js';

const DAY_MS = 24 * 60 * 60 * 1000;

test('home', async ({ page }) => {
  await captureState(page, 'home-empty');
  await runDevAction(page, 'loadSampleLists');
  await captureState(page, 'home');
  await tapControl(page, 'Start a list');
  await captureState(page, 'home-start-a-list');
  await page.keyboard.press('Escape');
  await longPress(page.getByRole('button', { name: /^Birthday party/ }));
  await captureState(page, 'home-delete');
  await tapControl(page, 'Delete list');
  await page.getByRole('button', { name: 'Undo' }).waitFor();
  await captureState(page, 'home-undo');
});

test('home over the free limit with the longest name', async ({ page }) => {
  const items = [{ name: 'Marquee', unitPriceMinor: 999_999_999, checked: true }];
  await runDevAction(page, 'seedLists', [
    { name: LONGEST_LIST_NAME, type: 'event', budgetMinor: 500_000_000, items },
    { name: 'Today', type: 'tasks' },
    { name: 'Hardware shop' },
    { name: 'Camping', type: 'travel' },
  ]);
  await captureState(page, 'home-over-limit');
});

test('list editor', async ({ page }) => {
  await tapControl(page, 'Create a list');
  await page.getByLabel('Name').fill('Weekly groceries');
  await page.getByLabel('Budget (optional)').fill('80');
  await captureState(page, 'list-editor');
  await page.getByLabel('Name').fill('');
  await page.getByLabel('Budget (optional)').fill('1.2.3');
  await tapControl(page, 'Save');
  await captureState(page, 'list-editor-invalid');
  await tapControl(page, 'Close');
  await captureState(page, 'list-editor-discard');
});

test('list editor for a trip', async ({ page }) => {
  await tapControl(page, 'Create a list');
  await tapControl(page, 'Travel', 'radio');
  await captureState(page, 'list-editor-add-budget');
});

test('list editor currency', async ({ page }) => {
  await runDevAction(page, 'seedLists', [{ name: 'Tokyo', type: 'travel' }]);
  await tapControl(page, 'Tokyo');
  await tapControl(page, 'Quick actions');
  await tapControl(page, 'Edit list');
  await tapControl(page, 'Currency');
  await captureState(page, 'list-editor-currency-picker');
  await page.getByRole('radio', { name: /^JPY/ }).tap();
  await captureState(page, 'list-editor-currency-change');
});

test('list order', async ({ page }) => {
  await runDevAction(page, 'loadSampleLists');
  await runDevAction(page, 'seedLists', [{ name: LONGEST_LIST_NAME, type: 'event' }]);
  await tapControl(page, 'Reorder lists');
  await captureState(page, 'reorder-lists');
});

test('list editor currency with an old purchase', async ({ page }) => {
  const items = [{ name: 'Milk', unitPriceMinor: 150, checked: true }];
  await runDevAction(page, 'seedLists', [{ name: 'Groceries', items }]);
  await page.clock.setSystemTime(Date.now() + DAY_MS);
  await tapControl(page, 'Groceries');
  await tapControl(page, 'Quick actions');
  await tapControl(page, 'Edit list');
  await tapControl(page, 'Currency');
  await page.getByRole('radio', { name: /^JPY/ }).tap();
  await page.getByText(/will be cleared from Done/).waitFor();
  await captureState(page, 'list-editor-currency-clears');
});
