import { captureState } from '../support/captureState.js';
import { expect, tapControl, test } from '../support/fixtures.js';
import { openSampleList } from '../support/listSteps.js';

test('calculator', async ({ page }) => {
  await openSampleList(page);
  await tapControl(page, 'Calculator');
  await page.getByRole('dialog').waitFor();
  await page.keyboard.type('2.99');
  await captureState(page, 'calculator');
  await page.keyboard.type('/0');
  await captureState(page, 'calculator-invalid');
});

test('price pad', async ({ page }) => {
  await openSampleList(page);
  await tapControl(page, 'Add price for Basil');
  await page.getByRole('dialog').waitFor();
  await page.keyboard.type('2.99');
  await captureState(page, 'price-pad');
  await tapControl(page, 'By weight', 'switch');
  await page.keyboard.type('2.6');
  await tapControl(page, 'Price per lb', 'radio');
  await page.keyboard.type('19');
  await captureState(page, 'price-pad-weight-over-budget');
  await tapControl(page, 'Deal', 'switch');
  await page.keyboard.type('5');
  await captureState(page, 'price-pad-deal');
  await tapControl(page, 'Some for free', 'radio');
  await page.keyboard.type('2.5');
  await tapControl(page, 'Pay for', 'radio');
  await page.keyboard.type('3');
  await captureState(page, 'price-pad-invalid');
});

test('price pad closed with a typed price', async ({ page }) => {
  await openSampleList(page);

  async function showToast() {
    await page.getByRole('button', { name: 'Add price for Basil' }).press('Enter');
    await page.getByRole('dialog').waitFor();
    await page.keyboard.type('2.99');
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await page.getByRole('button', { name: 'Save' }).waitFor();
  }

  await captureState(page, 'price-pad-unsaved', { showToast });
});
