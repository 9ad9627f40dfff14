import { pressBrowserBack } from '../support/browserSteps.js';
import { expect, tapControl, test } from '../support/fixtures.js';
import { getItemRow, openSeededList } from '../support/listSteps.js';

test.beforeEach(({ page }) =>
  openSeededList(page, { name: 'Groceries', items: [{ name: 'Milk' }] }),
);

test('Back closes a sheet and stays on the list', async ({ page }) => {
  await tapControl(page, 'Quick actions');
  await page.getByRole('dialog').waitFor();

  await pressBrowserBack(page);

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(getItemRow(page, 'Milk')).toBeVisible();
});

test('Back leaves the list once its sheet is closed', async ({ page }) => {
  await tapControl(page, 'Quick actions');
  await page.getByRole('dialog').waitFor();
  await pressBrowserBack(page);
  await getItemRow(page, 'Milk').waitFor();

  await pressBrowserBack(page);

  await expect(page.getByRole('heading', { name: 'Your lists' })).toBeVisible();
});

test('Back asks before it drops the text in a sheet', async ({ page }) => {
  await getItemRow(page, 'Milk').press('e');
  await page.getByLabel('Name', { exact: true }).fill('Oat milk');

  await pressBrowserBack(page);
  await tapControl(page, 'Keep editing');

  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Oat milk');
});
