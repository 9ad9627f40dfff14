import { pressBrowserBack } from '../support/browserSteps.js';
import { expect, tapControl, test } from '../support/fixtures.js';
import { getItemRow, openSeededList } from '../support/listSteps.js';

/** Types key by key: `fill` returns before the form has noticed the change. */
async function typeName(page, name) {
  await page.getByLabel('Name', { exact: true }).clear();
  await page.getByLabel('Name', { exact: true }).pressSequentially(name);
}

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
  await typeName(page, 'Oat milk');

  await pressBrowserBack(page);
  await tapControl(page, 'Keep editing');

  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Oat milk');
});

test('Back asks before it leaves the app with text in a sheet', async ({ page }) => {
  // Two panes show the list at Home's address, the first entry of the app's history.
  await tapControl(page, 'Back');
  await page.setViewportSize({ width: 900, height: 844 });
  await tapControl(page, 'Groceries');
  await getItemRow(page, 'Milk').press('e');
  await typeName(page, 'Oat milk');
  const dismissal = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());

  await pressBrowserBack(page);

  await dismissal;
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Oat milk');
});

test('keys do not reach a price pad under the question that Back asks', async ({ page }) => {
  await tapControl(page, 'Add price for Milk');
  await tapControl(page, 'By weight', 'switch');
  await page.keyboard.type('2.6');
  await page.getByRole('radio', { name: 'Weight in lb, 2.6' }).waitFor();
  await pressBrowserBack(page);
  await page.getByRole('button', { name: 'Keep editing' }).waitFor();

  await page.keyboard.type('9');
  await tapControl(page, 'Keep editing');

  await expect(page.getByRole('radio', { name: /^Weight/ })).toHaveAccessibleName(/2\.6$/);
});
