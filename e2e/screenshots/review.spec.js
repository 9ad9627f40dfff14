import { openAiEntry, signInToNewProAccount } from '../support/aiMedia.js';
import { captureState } from '../support/captureState.js';
import { captureWithText } from '../support/captureWithText.js';
import { runDevAction, tapControl, test } from '../support/fixtures.js';
import { LONGEST_ITEM_NAME } from '../support/longestNames.js';

const RECIPE = `Bolognese

Ingredients
1 lb ground beef
3 cloves garlic
1 can crushed tomatoes
½ cup whole milk
2 tbsp olive oil
1 tsp salt
1 cup water

Method
Brown the beef with the garlic.
Simmer for an hour.`;

async function importText(page, text) {
  await page.getByLabel('Text to import').fill(text);
  await tapControl(page, 'Build list');
}

test('review of a recipe', async ({ page }) => {
  await signInToNewProAccount(page);
  await runDevAction(page, 'seedLists', [
    { name: 'Weekly shop', items: [{ name: 'Garlic', quantity: 2, unit: 'clove' }] },
  ]);
  await tapControl(page, 'Weekly shop');
  await tapControl(page, 'Quick actions');
  await tapControl(page, 'Import text');
  await importText(page, RECIPE);
  await page.getByText('Probably at home').waitFor();
  await captureState(page, 'review');
  await tapControl(page, 'Skipped text');
  await captureState(page, 'review-skipped-open');
  await tapControl(page, 'Add an item');
  await page.getByLabel('What else do you need?').fill('2 lemons');
  await captureState(page, 'review-adding');
});

test('review with only skipped text', async ({ page }) => {
  await signInToNewProAccount(page);
  await openAiEntry(page, 'Import text');
  await captureState(page, 'import-new-list');
  await importText(page, 'Hi Tom,\nWe already have milk and eggs.\nSee you soon');
  await captureWithText(page, 'Pick what you need', 'review-only-skipped');
});

test('review with a changed list type', async ({ page }) => {
  await signInToNewProAccount(page);
  await runDevAction(page, 'seedLists', [{ name: 'Around the house', type: 'tasks' }]);
  await openAiEntry(page, 'Import text');
  await importText(page, 'book a haircut\ncall mum\npay the water bill');
  await tapControl(page, 'Name and type');
  await captureState(page, 'review-new-list-name');
  await tapControl(page, 'Save');
  await page.route('**/ai/parse-text*', (route) => route.abort(), { times: 1 });
  await tapControl(page, 'Add to a new list');
  await tapControl(page, 'Around the house', 'radio');
  await captureWithText(page, 'Couldn’t adapt the items', 'review-type-failed');
  await tapControl(page, 'Try again');
  await captureWithText(page, 'Book a haircut', 'review-type-changed');
});

test('review with warnings', async ({ page }) => {
  const json = [
    { name: 'eggs', quantity: 2, unitPriceMinor: 45 },
    { name: 'blueberries', confidence: 0.4 },
    { name: 'matcha', foreignPrice: '¥1,200' },
    { name: LONGEST_ITEM_NAME, quantity: 500, unit: 'g', note: 'sifted' },
  ];
  await signInToNewProAccount(page);
  await page.route('**/ai/parse-text*', (route) => route.fulfill({ json }));
  await openAiEntry(page, 'Import text');
  await importText(page, 'eggs');
  await captureWithText(page, '1 price is left out', 'review-warnings');
  await tapControl(page, 'Edit Eggs');
  await captureState(page, 'review-editing');
});
