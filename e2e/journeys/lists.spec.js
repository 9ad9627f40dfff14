import { applyVariant, LARGEST_TEXT_VARIANT } from '../support/captureState.js';
import { expect, runDevAction, tapControl, test } from '../support/fixtures.js';
import { longPress, swipeLeft } from '../support/gestures.js';
import { getItemRow, openSeededList, readItemNames } from '../support/listSteps.js';

test('items added, priced and checked offline by touch persist after a reload', async ({
  page,
}) => {
  await page.context().setOffline(true);
  await tapControl(page, 'Create a list');
  await page.getByLabel('Name').fill('Saturday');
  await page.getByLabel('Budget (optional)').fill('10');
  await tapControl(page, 'Save');
  await page.getByLabel('Add an item').tap();
  for (const text of ['2 milk $1.20', 'bread', 'salmon 0.5 kg @18', 'crisps']) {
    await page.keyboard.type(text);
    await page.keyboard.press('Enter');
  }

  await swipeLeft(getItemRow(page, 'crisps'));
  await tapControl(page, 'Delete');
  await tapControl(page, 'Add price for bread');
  for (const key of ['3', 'Decimal point', '5', 'Apply']) {
    await tapControl(page, key);
  }
  await getItemRow(page, 'milk').tap();
  await getItemRow(page, 'salmon').tap();
  await expect(page.getByText('You’re $1.40 over budget')).toBeVisible();
  await page.context().setOffline(false);
  await page.reload();

  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await expect(page.getByRole('button', { name: 'Price of bread, $3.50' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Done, 2 items' })).toBeVisible();
  await expect(page.getByText('$1.40 over budget').last()).toBeVisible();
});

test('pricing an item at 2.99 and checking it takes six taps', async ({ page }) => {
  await openSeededList(page, { name: 'Groceries', budgetMinor: 1000, items: [{ name: 'Basil' }] });
  await page.getByText('$10.00 left').last().waitFor();
  await page.evaluate(() => {
    globalThis.tapCount = 0;
    document.addEventListener('pointerdown', () => (globalThis.tapCount += 1), { capture: true });
  });

  for (const name of ['Add price for Basil', '2', 'Decimal point', '9', '9', 'In the cart']) {
    await tapControl(page, name);
  }

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Done, 1 item' })).toBeVisible();
  await expect(page.getByText('$7.01 left').last()).toBeVisible();
  expect(await page.evaluate(() => globalThis.tapCount)).toBe(6);
});

test('at the largest text on a small phone, a row can be reached and checked', async ({ page }) => {
  await openSeededList(page, { name: 'Groceries', budgetMinor: 1000, items: [{ name: 'Milk' }] });
  await getItemRow(page, 'Milk').waitFor();
  await applyVariant(page, LARGEST_TEXT_VARIANT);

  await getItemRow(page, 'Milk').tap();

  await expect(page.getByRole('button', { name: 'Done, 1 item' })).toBeAttached();
});

test('pasted lines become separate items', async ({ page }) => {
  await openSeededList(page, { name: 'Groceries' });
  await page.getByLabel('Add an item').tap();

  await page.keyboard.insertText('apples\n2 milk');
  await page.keyboard.press('Enter');

  await expect.poll(() => readItemNames(page)).toEqual(['apples', 'milk']);
});

test('a tap on a usual item adds it and keeps the field focused', async ({ page }) => {
  await runDevAction(page, 'seedLists', [
    { name: 'Old', items: [{ name: 'Tahini', checked: true }] },
  ]);
  await openSeededList(page, { name: 'Groceries' });
  await page.getByLabel('Add an item').tap();

  await tapControl(page, 'Add Tahini');

  await expect(getItemRow(page, 'Tahini')).toBeVisible();
  await expect(page.getByLabel('Add an item')).toBeFocused();
});

test('swiping a row closes the row that was swiped before', async ({ page }) => {
  const items = [{ name: 'Milk' }, { name: 'Butter' }];
  await runDevAction(page, 'seedLists', [{ name: 'Groceries', items }]);
  await tapControl(page, 'Groceries');
  await swipeLeft(getItemRow(page, 'Milk'));

  await swipeLeft(getItemRow(page, 'Butter'));

  await tapControl(page, 'Delete');
  await expect(page.getByText('Deleted “Butter”').first()).toBeVisible();
});

test('the keyboard focus enters a sheet and returns to its opener', async ({ openDevice }) => {
  const page = await openDevice({ viewport: { width: 1280, height: 800 }, hasTouch: false });
  await runDevAction(page, 'seedLists', [{ name: 'Groceries', items: [{ name: 'Milk' }] }]);
  await getItemRow(page, 'Milk').press('e');
  await expect(page.getByRole('dialog')).toBeFocused();

  await page.keyboard.press('Escape');

  await expect(getItemRow(page, 'Milk')).toBeFocused();
});

test('a sheet stays at the bottom when the browser scrolls it to a focused control', async ({
  page,
}) => {
  await tapControl(page, 'Start a list');
  const heading = page.getByRole('heading', { name: 'Start a list' });
  await heading.tap({ trial: true });
  const initialBox = await heading.boundingBox();

  await heading.evaluate((element) => element.scrollIntoView());

  await heading.tap({ trial: true });
  expect(await heading.boundingBox()).toEqual(initialBox);
});

test('a long press deletes a list, and the deletion persists after a reload', async ({ page }) => {
  await runDevAction(page, 'loadSampleLists');

  await longPress(page.getByRole('button', { name: /^Birthday party/ }));
  await tapControl(page, 'Delete list');
  await page.getByText('2 of 3 free lists used').waitFor();
  await page.reload();

  await expect(page.getByText('2 of 3 free lists used')).toBeVisible();
});

test('a computer adds, checks and edits with the keyboard', async ({ openDevice }) => {
  const page = await openDevice({ viewport: { width: 1280, height: 800 }, hasTouch: false });
  await runDevAction(page, 'seedLists', [{ name: 'Groceries', items: [{ name: 'Milk' }] }]);

  await getItemRow(page, 'Milk').press('e');
  await page.getByLabel('Price each').fill('1.20');
  await page.keyboard.press('Enter');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await getItemRow(page, 'Milk').press('Space');

  await expect(page.getByRole('button', { name: /^Groceries, 0 open/ })).toBeVisible();
  await expect(page.getByText('Planned $1.20').last()).toBeVisible();
});

for (const width of [320, 360, 390]) {
  test(`the budget card keeps its height as items are checked at ${width} dp`, async ({ page }) => {
    await page.setViewportSize({ width, height: 844 });
    const items = [
      { name: 'Bread', unitPriceMinor: 300 },
      { name: 'Salmon', unitPriceMinor: 7200 },
      { name: 'Wine', unitPriceMinor: 3700 },
      { name: 'Milk' },
    ];
    await openSeededList(page, { name: 'Party', budgetMinor: 8000, items });
    const readCardBottom = async () => {
      const { y, height } = await page
        .getByText(/^Planned/)
        .last()
        .boundingBox();
      return y + height;
    };
    await expect(page.getByText('$80.00 left', { exact: true })).toBeVisible();
    const initialBottom = await readCardBottom();

    for (const [name, status] of [
      ['Bread', '$77.00 left'],
      ['Salmon', 'Only $5.00 left'],
      ['Wine', '$32.00 over budget'],
    ]) {
      await getItemRow(page, name).tap();
      await expect(page.getByText(status, { exact: true }).last()).toBeVisible();
      expect(await readCardBottom(), status).toBe(initialBottom);
    }
  });
}
