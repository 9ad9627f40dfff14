import { expect, tapControl, test } from '../support/fixtures.js';
import { openSeededList } from '../support/listSteps.js';

/** Counts the page's taps from now on, and returns a function that reads the count. */
async function startTapCount(page) {
  await page.evaluate(() => {
    globalThis.tapCount = 0;
    document.addEventListener('touchstart', () => (globalThis.tapCount += 1), { capture: true });
  });
  return () => page.evaluate(() => globalThis.tapCount);
}

async function finishShop(page, total) {
  await tapControl(page, 'Finish shop');
  await expect(page.getByLabel('Total on the receipt')).toBeFocused();
  await page.keyboard.type(total);
  await tapControl(page, 'Finish');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
}

test('finishing a shop with a typed total takes 2 taps plus its digits', async ({ page }) => {
  const items = [{ name: 'Milk', checked: true }, { name: 'Basil' }];
  await openSeededList(page, { name: 'Weekly shop', budgetMinor: 15_000, items });
  const readTapCount = await startTapCount(page);

  await finishShop(page, '139.68');

  await expect(page.getByText('$10.32 under budget')).toBeVisible();
  expect(await readTapCount()).toBe(2);
});
