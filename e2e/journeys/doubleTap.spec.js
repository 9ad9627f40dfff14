import { openTab } from '../support/accountSteps.js';
import { expect, runDevAction, test } from '../support/fixtures.js';
import { getItemRow, openSeededList } from '../support/listSteps.js';

const TAP_INTERVAL_MS = 400;
const CLOCK_STEP_MS = 20;
const STEP_DELAY_MS = 50;
// `pauseAt` rejects a time that the page's clock has passed.
const PAUSE_MARGIN_MS = 10_000;

const NAMES = ['Apples', 'Pears', 'Plums', 'Grapes', 'Lemons', 'Limes', 'Onions', 'Leeks', 'Kale'];
const GROCERIES = {
  name: 'Groceries',
  items: [...NAMES, 'Carrots', 'Peaches', 'Melon'].map((name) => ({ name })),
};

async function getCenter(locator) {
  await locator.tap({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

/** Advances the paused clock slowly, so that the database and React keep up on a busy machine. */
async function advanceClock(page, durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += CLOCK_STEP_MS) {
    await page.waitForTimeout(STEP_DELAY_MS);
    await page.clock.runFor(CLOCK_STEP_MS);
  }
}

/** Unlike `locator.tap`, the second tap does not wait until its target can receive it. */
async function tapInSuccession(firstLocator, secondLocator = firstLocator) {
  const page = firstLocator.page();
  // An earlier tap's guard has a real timer, which the installed clock could not cancel.
  await expect(page.getByTestId('double-tap-guard')).toHaveCount(0);
  await page.clock.install();
  const [firstPoint, secondPoint] = [await getCenter(firstLocator), await getCenter(secondLocator)];
  await page.clock.pauseAt(Date.now() + PAUSE_MARGIN_MS);
  await page.touchscreen.tap(...firstPoint);
  await advanceClock(page, TAP_INTERVAL_MS);
  await page.touchscreen.tap(...secondPoint);
  await advanceClock(page, TAP_INTERVAL_MS);
  await page.clock.resume();
}

/** Reads the list's header, since a checked row moves out of view. */
function expectProgress(page, text) {
  return expect(page.getByText(text).last()).toBeVisible();
}

test('a double tap on a suggestion does not check the row beneath it', async ({ page }) => {
  await openSeededList(page, GROCERIES);
  await page.getByLabel('Add an item').fill('banana');

  await tapInSuccession(page.getByRole('button', { name: /^Add Banana/ }).first());

  await expectProgress(page, '0 of 13 bought');
});

test('a double tap on a row checks that row alone', async ({ page }) => {
  await openSeededList(page, GROCERIES);

  await tapInSuccession(getItemRow(page, 'Apples'));

  await expect(page.getByText('1 of 12 bought')).toBeVisible();
  await expect(getItemRow(page, 'Pears')).not.toBeChecked();
});

test('fast taps on neighbouring rows check both', async ({ page }) => {
  await openSeededList(page, { name: 'Groceries', items: GROCERIES.items.slice(0, 3) });

  await tapInSuccession(getItemRow(page, 'Apples'), getItemRow(page, 'Pears'));

  await expectProgress(page, '2 of 3 bought');
});

test('a double tap on a sheet’s Save does not reach the screen beneath', async ({ page }) => {
  await openSeededList(page, GROCERIES);
  await getItemRow(page, 'Apples').press('e');

  await tapInSuccession(page.getByRole('button', { name: 'Save', exact: true }));

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByLabel('Add an item')).not.toBeFocused();
  await expectProgress(page, '0 of 12 bought');
});

test('a double tap on a list’s card checks none of its rows', async ({ page }) => {
  await runDevAction(page, 'seedLists', [{ name: 'First' }, GROCERIES]);

  await tapInSuccession(page.getByRole('button', { name: /^Groceries,/ }));

  await expectProgress(page, '0 of 12 bought');
});

test('a double tap on Restock’s + adds one item', async ({ page }) => {
  await runDevAction(page, 'grantDevicePro');
  await runDevAction(page, 'loadSampleHistory');
  await openTab(page, 'Restock');
  const addButtons = page.getByRole('button', { name: /^Add (?!all |to )/ });
  await addButtons.first().waitFor();
  const [firstName, secondName] = await addButtons.evaluateAll((buttons) =>
    buttons.map((button) => button.ariaLabel),
  );

  await tapInSuccession(addButtons.first());

  await expect(page.getByRole('button', { name: firstName, exact: true })).toHaveCount(0);
  await expect(page.getByRole('button', { name: secondName, exact: true })).toBeVisible();
});
