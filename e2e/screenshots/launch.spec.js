import { captureState } from '../support/captureState.js';
import { runDevAction, test } from '../support/fixtures.js';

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

test('database locked by another tab', async ({ page }) => {
  const secondTab = await page.context().newPage();
  await secondTab.goto('/');
  await secondTab.getByRole('button', { name: 'Reload' }).waitFor();
  await captureState(secondTab, 'launch-database-error');
});
