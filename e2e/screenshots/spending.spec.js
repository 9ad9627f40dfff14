import { captureState } from '../support/captureState.js';
import { runDevAction, tapControl, test } from '../support/fixtures.js';
import { LONGEST_ITEM_NAME, LONGEST_LIST_NAME } from '../support/longestNames.js';

test('spending', async ({ page }) => {
  await tapControl(page, 'Spending');
  await captureState(page, 'spending-no-history');
  await runDevAction(page, 'loadSampleHistory');
  await page.getByRole('radio').first().waitFor();
  await captureState(page, 'spending');
  await page.getByRole('radio').nth(4).tap();
  await captureState(page, 'spending-previous-month');
  await page.getByRole('radio').last().tap();
  await page
    .getByRole('heading', { name: 'By list' })
    .evaluate((heading) => heading.scrollIntoView());
  await captureState(page, 'spending-purchases');
  await tapControl(page, 'Edit Pizza');
  await captureState(page, 'spending-edit');
  await tapControl(page, 'Save');
  await tapControl(page, 'Delete Pizza');
  await captureState(page, 'spending-delete');
});

test('spending in two currencies', async ({ page }) => {
  await runDevAction(page, 'seedLists', [
    {
      name: LONGEST_LIST_NAME,
      items: [
        { name: LONGEST_ITEM_NAME, unitPriceMinor: 999_999_999, checked: true },
        { name: 'Basil', checked: true },
      ],
    },
    { name: 'Tokyo', type: 'travel', currency: 'JPY' },
  ]);
  const purchases = [{ name: 'Rail pass', unitPriceMinor: 50_000, ageDays: 70 }];
  await runDevAction(page, 'seedPurchases', { listName: 'Tokyo', purchases });
  await tapControl(page, 'Spending');
  await page.getByRole('radio', { name: 'USD' }).waitFor();
  await captureState(page, 'spending-currencies');
  await tapControl(page, 'JPY', 'radio');
  await captureState(page, 'spending-empty-month');
});
