import { signInToNewProAccount } from '../support/aiMedia.js';
import { expect, tapControl, test } from '../support/fixtures.js';
import { getItemRow, openSeededList, readItemNames } from '../support/listSteps.js';

async function addText(page, text) {
  await page.getByLabel('Add an item').fill(text);
  await page.keyboard.press('Enter');
}

test('a family packs from a template, person by person, and again for a shorter trip', async ({
  page,
}) => {
  await tapControl(page, 'Start a list');
  await tapControl(page, 'Template');
  await tapControl(page, 'Beach trip');
  await page.getByLabel('Who is going?').fill('Sam and Mia');
  await tapControl(page, 'Create list with 40 items');
  await expect(page.getByText('of 40 packed')).toBeVisible();

  await tapControl(page, 'Mia 13', 'radio');
  await getItemRow(page, 'T-shirts, 7 · Mia').tap();
  await addText(page, 'Teddy');
  await expect(getItemRow(page, 'Teddy, Mia')).toBeVisible();
  await expect(page.getByText('$')).toHaveCount(0);

  await tapControl(page, 'Quick actions');
  await tapControl(page, 'Pack again');
  await tapControl(page, 'The next trip', 'radio');
  await page.getByLabel('Nights', { exact: true }).fill('3');
  await tapControl(page, 'Start packing');

  await expect(getItemRow(page, 'T-shirts, 3 · Mia')).not.toBeChecked();
  await expect(page.getByText('3 nights')).toBeVisible();
});

test('a party is split into sections, which are renamed and reordered under one budget', async ({
  page,
}) => {
  await openSeededList(page, { name: 'Mia turns 7', type: 'event', budgetMinor: 5000 });
  await addText(page, 'Food: 3 pizzas $8');
  await addText(page, 'Garden: balloons $4');
  await expect(page.getByText('Planned $28.00').last()).toBeVisible();

  await tapControl(page, 'Quick actions');
  await tapControl(page, 'Sections');
  await page.getByRole('listitem', { name: /^Garden,/ }).press('ArrowUp');
  await tapControl(page, 'Edit Garden');
  await page.getByLabel('Name', { exact: true }).fill('Decorations');
  await tapControl(page, 'Save');
  await expect(page.getByText('Renamed to “Decorations”')).toBeVisible();
  await tapControl(page, 'Back');
  await page.reload();

  await expect(page.getByRole('radio', { name: 'Decorations 1' })).toBeVisible();
  await expect.poll(() => readItemNames(page)).toEqual(['balloons', 'pizzas']);
});

test('the headings of an imported packing list become its sections', async ({ page }) => {
  await signInToNewProAccount(page);
  await openSeededList(page, { name: 'Holiday', type: 'travel' });
  await tapControl(page, 'Quick actions');
  await tapControl(page, 'Import text');
  await page.getByLabel('Text to import').fill('Mia:\n- 2 hats\n- teddy\n\nSam:\n- 3 hats');
  await tapControl(page, 'Build list');
  await expect(page.getByRole('heading', { name: 'Sam' })).toBeVisible();

  await tapControl(page, 'Add selected');

  await expect(page.getByRole('radio', { name: 'Mia 2' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Sam 1' })).toBeVisible();
});
