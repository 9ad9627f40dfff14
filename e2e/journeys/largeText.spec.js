import { openTab } from '../support/accountSteps.js';
import { applyVariant, LARGEST_TEXT_VARIANT } from '../support/captureState.js';
import { findTextFaults } from '../support/findTextFaults.js';
import { expect, runDevAction, tapControl, test } from '../support/fixtures.js';
import { longPress } from '../support/gestures.js';
import { getItemRow, openSeededList } from '../support/listSteps.js';

const SCREEN_STEPS = {
  Restock: (page) => openTab(page, 'Restock'),
  Spending: (page) => openTab(page, 'Spending'),
  Settings: (page) => openTab(page, 'Settings'),
  Home: (page) => openTab(page, 'Lists'),
  'a list': (page) => tapControl(page, 'Weekly groceries'),
  'quick actions': (page) => tapControl(page, 'Quick actions'),
  'the list editor': (page) => tapControl(page, 'Edit list'),
};

test('no word splits at the largest text on the smallest phone', async ({ page }) => {
  await runDevAction(page, 'loadSampleLists');
  await applyVariant(page, LARGEST_TEXT_VARIANT);

  for (const [name, openScreen] of Object.entries(SCREEN_STEPS)) {
    await openScreen(page);
    await applyVariant(page, LARGEST_TEXT_VARIANT);
    expect.soft(await findTextFaults(page), name).toEqual([]);
  }
});

test('Undo stays on screen at the largest text', async ({ page }) => {
  const name = 'Organic strawberries from the stall next to the bakery at the far end';
  await openSeededList(page, { name: 'Market', items: [{ name }] });
  await longPress(getItemRow(page, name));
  await applyVariant(page, LARGEST_TEXT_VARIANT);

  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Delete/ })
    .tap();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeInViewport({ ratio: 1 });
});
