import { captureState } from '../support/captureState.js';
import { runDevAction, tapControl, test } from '../support/fixtures.js';
import { longPress } from '../support/gestures.js';

const LONGEST_NAME = 'Grandma Wilhelmina’s ninetieth birthday weekend at the lake!';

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
    { name: LONGEST_NAME, type: 'event', budgetMinor: 500_000_000, items },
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

test('unexpected error', async ({ page }) => {
  // Home reads the hour for its greeting whenever it renders.
  await page.evaluate(() => {
    // eslint-disable-next-line no-extend-native -- the failure lasts only for this page
    Date.prototype.getHours = () => {
      throw new Error('forced rendering failure');
    };
  });
  await runDevAction(page, 'seedLists', [{ name: 'Groceries' }]);
  await page.getByRole('button', { name: 'Restart' }).waitFor();
  await captureState(page, 'launch-unexpected-error');
});

test('database held by another tab', async ({ page }) => {
  const secondTab = await page.context().newPage();
  await secondTab.goto('/');
  await secondTab.getByRole('button', { name: 'Reload' }).waitFor();
  await captureState(secondTab, 'launch-database-error');
});
