import { expect, tapControl, test } from '../support/fixtures.js';
import { getItemRow, openSeededList } from '../support/listSteps.js';

const ITEM_NAMES = Array.from({ length: 300 }, (_, index) => `Part ${index + 1}`);
const LONG_LIST = {
  name: 'Parts',
  type: 'tasks',
  items: ITEM_NAMES.map((name) => ({ name, categoryId: 'other' })),
};

test('the Tab key follows recycled rows', async ({ page }) => {
  await openSeededList(page, LONG_LIST);
  await getItemRow(page, 'Part 1').first().focus();
  const focusedNames = new Set();

  for (let pressCount = 0; pressCount < 150; pressCount += 1) {
    const label = await page.evaluate(() => document.activeElement.ariaLabel);
    focusedNames.add(label?.match(/Part \d+/)?.[0]);
    await page.keyboard.press('Tab');
  }

  expect([...focusedNames].slice(0, 45)).toEqual(ITEM_NAMES.slice(0, 45));
});

test('a covered list is hidden and mounts no more rows', async ({ page }) => {
  await openSeededList(page, LONG_LIST);
  await getItemRow(page, 'Part 1').first().waitFor();

  await tapControl(page, 'Quick actions');
  await tapControl(page, 'Edit list');
  await page.getByRole('heading', { name: 'Edit list' }).waitFor();

  const rows = page.getByRole('checkbox', { name: /^Part/, includeHidden: true });
  await expect(rows.first()).toBeHidden();
  expect(await rows.count()).toBeLessThan(60);
});
