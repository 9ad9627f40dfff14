import { openTab } from '../support/accountSteps.js';
import { downloadFile, openBackupScreen, restoreFile } from '../journeys/reuseSteps.js';
import { captureState } from '../support/captureState.js';
import { runDevAction, tapControl, test } from '../support/fixtures.js';

const LONGEST_LIST_NAME = 'Grandma Wilhelmina’s ninetieth birthday weekend at the lake!';
const LONGEST_CATEGORY_LABEL = 'Wednesday farmers’ market haul';

/** The tap waits for the sheet to stop moving, which `fill` does not. */
async function typeName(page, name) {
  await page.getByLabel('Name').tap();
  await page.getByLabel('Name').fill(name);
}

test('templates', async ({ page }) => {
  await tapControl(page, 'Start a list');
  await tapControl(page, 'Template');
  await page.getByRole('heading', { name: 'Templates' }).waitFor();
  await captureState(page, 'templates');
  await tapControl(page, 'Barbecue');
  await tapControl(page, 'Bell peppers', 'checkbox');
  await captureState(page, 'templates-preview');
});

test('reordering', async ({ page }) => {
  await runDevAction(page, 'loadSampleLists');
  await runDevAction(page, 'seedLists', [{ name: LONGEST_LIST_NAME, type: 'event' }]);
  await tapControl(page, 'Reorder lists');
  await captureState(page, 'reorder-lists');
  await tapControl(page, 'Back');
  await tapControl(page, 'Weekly groceries');
  await tapControl(page, 'Quick actions');
  await tapControl(page, 'Aisle order');
  await page.getByRole('listitem').first().waitFor();
  await captureState(page, 'aisle-order');
  await tapControl(page, 'All', 'radio');
  await page.getByRole('listitem').first().press('ArrowDown');
  await captureState(page, 'aisle-order-all');
});

test('categories', async ({ page }) => {
  await openTab(page, 'Settings');
  await tapControl(page, 'Categories');
  await captureState(page, 'categories-empty');
  await tapControl(page, 'New category');
  await typeName(page, 'Bakery');
  await tapControl(page, 'Save');
  await captureState(page, 'categories-duplicate');
  await typeName(page, LONGEST_CATEGORY_LABEL);
  await tapControl(page, 'Basket', 'radio');
  await tapControl(page, 'Save');
  await tapControl(page, 'New category');
  await typeName(page, 'Gifts');
  await tapControl(page, 'Gift', 'radio');
  await tapControl(page, 'Save');
  await tapControl(page, 'Gifts');
  await captureState(page, 'categories-edit');
  await tapControl(page, 'Delete category');
  await page.getByRole('button', { name: 'Undo' }).waitFor();
  await captureState(page, 'categories-deleted');
});

test('backup', async ({ page }) => {
  await openBackupScreen(page);
  await captureState(page, 'backup-empty');
  await restoreFile(page, {
    name: 'notes.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('Milk'),
  });
  await page.getByText('This isn’t a Tallybag backup').waitFor();
  await captureState(page, 'backup-refused');
  await runDevAction(page, 'loadSampleLists');
  await downloadFile(page, 'Export as CSV');
  const backupPath = await (await downloadFile(page, 'Back up to a file')).path();
  await restoreFile(page, backupPath);
  await page.getByText('Already up to date').waitFor();
  await page.getByText('Back up everything').scrollIntoViewIfNeeded();
  await captureState(page, 'backup-done');
  // A read that never ends holds the restore in its working state.
  await page.evaluate(() => {
    Blob.prototype.text = () => new Promise(() => {});
  });
  await restoreFile(page, backupPath);
  await captureState(page, 'backup-working');
});
