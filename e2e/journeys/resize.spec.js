import { expect, tapControl, test } from '../support/fixtures.js';
import { longPress } from '../support/gestures.js';
import { getItemRow, openSeededList } from '../support/listSteps.js';

const LANDSCAPE = { width: 1180, height: 820 };
const PORTRAIT = { width: 820, height: 1180 };
const PHONE = { width: 390, height: 844 };
const SHORT_WINDOW = { width: 390, height: 400 };
const GROCERIES = { name: 'Groceries', items: [{ name: 'Milk' }] };

async function openGroceries(openDevice, viewport) {
  const page = await openDevice({ viewport, screen: LANDSCAPE });
  await openSeededList(page, GROCERIES);
  await getItemRow(page, 'Milk').waitFor();
  return page;
}

for (const [name, before, after] of [
  ['narrowing', LANDSCAPE, PORTRAIT],
  ['widening', PORTRAIT, LANDSCAPE],
]) {
  test(`${name} the window keeps the editor and what was typed`, async ({ openDevice }) => {
    const page = await openGroceries(openDevice, before);
    await longPress(getItemRow(page, 'Milk'));
    await page.getByLabel('Note', { exact: true }).fill('the blue one');

    await page.setViewportSize(after);
    await page.getByLabel('Note', { exact: true }).pressSequentially(', please');
    await tapControl(page, 'Save');

    await expect(getItemRow(page, 'Milk')).toContainText('the blue one');
  });
}

test('Back leads from a list that a narrowed window kept to Home', async ({ openDevice }) => {
  const page = await openGroceries(openDevice, LANDSCAPE);
  await page.setViewportSize(PORTRAIT);

  await tapControl(page, 'Back');

  await expect(page.getByRole('heading', { name: 'Your lists' })).toBeVisible();
});

test('a sheet rises to the top of a window that becomes shorter than it', async ({
  openDevice,
}) => {
  const page = await openGroceries(openDevice, PHONE);
  await longPress(getItemRow(page, 'Milk'));
  const nameField = page.getByRole('textbox', { name: 'Name' });
  await nameField.tap();

  await page.setViewportSize(SHORT_WINDOW);

  await expect.poll(async () => (await nameField.boundingBox()).y).toBeLessThan(150);
});
