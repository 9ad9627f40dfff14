import { expect, tapControl, test } from '../support/fixtures.js';
import { openSeededList, readItemNames } from '../support/listSteps.js';

const HANDLE_INSET = 28;
const DRAG_STEP_COUNT = 12;

const GROCERIES = {
  name: 'Groceries',
  items: [{ name: 'Apples' }, { name: 'Bread' }, { name: 'Milk', checked: true }],
};

async function openAisleOrder(page) {
  await openSeededList(page, GROCERIES);
  await tapControl(page, 'Quick actions');
  await tapControl(page, 'Aisle order');
}

function getRow(page, name) {
  return page.getByRole('listitem', { name: new RegExp(`^${name},`) });
}

/** Presses the mouse on the handle of `row` and moves it to `targetY` without releasing it. */
async function startDrag(row, targetY) {
  const { mouse } = row.page();
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  const handleX = x + width - HANDLE_INSET;
  await mouse.move(handleX, y + height / 2);
  await mouse.down();
  // The row grows once the drag is active.
  await expect.poll(async () => (await row.boundingBox()).width).toBeGreaterThan(width);
  await mouse.move(handleX, targetY, { steps: DRAG_STEP_COUNT });
}

test('dragging a category changes the order of the list’s items', async ({ page }) => {
  await openAisleOrder(page);
  const firstRow = getRow(page, 'Fruit & vegetables');
  const firstRowBox = await firstRow.boundingBox();

  await startDrag(getRow(page, 'Bakery'), firstRowBox.y);
  await expect.poll(async () => (await firstRow.boundingBox()).y).toBeGreaterThan(firstRowBox.y);
  await page.mouse.up();

  await expect(getRow(page, 'Bakery')).toHaveAccessibleName('Bakery, 1 item, 1 of 3');
  await tapControl(page, 'Back');
  await expect.poll(() => readItemNames(page)).toEqual(['Bread', 'Apples']);
});

test('a row held at the bottom edge scrolls a long list', async ({ page }) => {
  await openAisleOrder(page);
  await tapControl(page, 'All', 'radio');
  await getRow(page, 'Other').waitFor();

  await startDrag(getRow(page, 'Bakery'), page.viewportSize().height - HANDLE_INSET);

  await expect(getRow(page, 'Other')).toBeInViewport();
});

test('the arrow keys move the focused row repeatedly', async ({ page }) => {
  await openAisleOrder(page);
  const row = getRow(page, 'Fruit & vegetables');

  await row.press('ArrowDown');
  await expect(row).toHaveAccessibleName(/2 of 3$/);
  await page.keyboard.press('ArrowDown');

  await expect(row).toHaveAccessibleName(/3 of 3$/);
});
