import { openTab } from '../support/accountSteps.js';
import { downloadFile, openBackupScreen, restoreFile } from '../support/backupSteps.js';
import { expect, runDevAction, tapControl, test } from '../support/fixtures.js';

const GROCERIES = {
  name: 'Groceries',
  budgetMinor: 5000,
  items: [
    { name: 'Apples' },
    { name: 'Bread' },
    { name: 'Milk', quantity: 2, unitPriceMinor: 120, checked: true },
  ],
};

test('a backup restores the same lists and history in a fresh profile', async ({
  page,
  openDevice,
}) => {
  await runDevAction(page, 'seedLists', [GROCERIES]);
  await openBackupScreen(page);
  const download = await downloadFile(page, 'Back up to a file');
  const freshPage = await openDevice();
  await openBackupScreen(freshPage);

  await restoreFile(freshPage, await download.path());

  await expect(
    freshPage.getByText('Added or updated: 1 list · 3 items · 1 purchase'),
  ).toBeVisible();
  await tapControl(freshPage, 'Back');
  await openTab(freshPage, 'Lists');
  await expect(
    freshPage.getByRole('button', { name: /^Groceries, 2 open · 3 items, \$2\.40 of \$50\.00/ }),
  ).toBeVisible();
});
