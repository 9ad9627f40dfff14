import { blockStorage } from '../support/browserSteps.js';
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

test('launch: an invitation while another tab is open', async ({ page }) => {
  const secondTab = await page.context().newPage();
  await secondTab.goto('/join/7KQM-2XWD-9HTR-4BNC');
  await secondTab.getByRole('button', { name: 'Use it here' }).waitFor();
  await captureState(secondTab, 'launch-other-tab');
});

test('launch: a private window', async ({ page }) => {
  await blockStorage(page);
  await page.getByRole('button', { name: 'Reload' }).waitFor();
  await captureState(page, 'launch-storage-blocked');
});
