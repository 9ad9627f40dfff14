import sharp from 'sharp';
import {
  createListPhoto,
  FAKE_MICROPHONE_LAUNCH_OPTIONS,
  openAiEntry,
  pickFile,
  signInToNewProAccount,
} from '../support/aiMedia.js';
import { expect, runDevAction, tapControl, test } from '../support/fixtures.js';

test.use({ launchOptions: FAKE_MICROPHONE_LAUNCH_OPTIONS });

function getRowLabels(page) {
  return page
    .getByRole('checkbox')
    .evaluateAll((rows) => rows.map((row) => row.getAttribute('aria-label')));
}

test('a pasted recipe is added to the open list', async ({ openDevice }) => {
  const page = await openDevice({ permissions: ['clipboard-read', 'clipboard-write'] });
  await signInToNewProAccount(page);
  await runDevAction(page, 'seedLists', [{ name: 'Groceries' }]);
  await page.evaluate(
    (text) => navigator.clipboard.writeText(text),
    'Pancakes\n\nIngredients\n2 eggs\n500 g flour\n1½ cups milk\n1 tsp salt\n\nMethod\nWhisk until smooth.',
  );
  await tapControl(page, 'Groceries');
  await tapControl(page, 'Quick actions');
  await tapControl(page, 'Import text');

  await tapControl(page, 'Paste');
  await tapControl(page, 'Build list');
  await tapControl(page, 'Add selected');

  await expect(page.getByText('Added 3 items')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Milk, 1.5 cups · Pancakes' })).toBeVisible();
});

test('a to-do list from the centre button stays a list of tasks', async ({ page }) => {
  await signInToNewProAccount(page);
  await openAiEntry(page, 'Import text');

  await tapControl(page, 'Tasks', 'radio');
  await page.getByLabel('Text to import').fill('book a haircut\ncall mum');
  await tapControl(page, 'Build list');
  await tapControl(page, 'Add selected');

  await expect(page.getByText('New list with 2 items')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Book a haircut' })).toBeVisible();
});

test('a row that Review adds can be typed at once', async ({ page }) => {
  await signInToNewProAccount(page);
  await openAiEntry(page, 'Import text');
  await page.getByLabel('Text to import').fill('milk');
  await tapControl(page, 'Build list');

  await tapControl(page, 'Add an item');

  await expect(page.getByLabel('What else do you need?')).toBeFocused();
});

test('a photo builds a new list with the given name', async ({ page }) => {
  await signInToNewProAccount(page);
  await openAiEntry(page, 'Scan photo');

  await pickFile(page, await createListPhoto(['3 apples', 'butter', 'dog food']));
  await expect
    .poll(() => getRowLabels(page))
    .toEqual(['Apples, 3, Fruit & vegetables', 'Butter, 1, Dairy & eggs', 'Dog food, 1, Pets']);
  await tapControl(page, 'Name and type');
  await page.getByRole('textbox', { name: 'Name' }).fill('Saturday market');
  await tapControl(page, 'Save');
  await tapControl(page, 'Add selected');

  await expect(page.getByRole('heading', { name: 'Saturday market' })).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(3);
});

test('black text on a transparent image is read', async ({ page }) => {
  const { buffer } = await createListPhoto(['butter']);
  const opacity = await sharp(buffer).threshold().negate().toColourspace('b-w').png().toBuffer();
  const { width, height } = await sharp(buffer).metadata();
  const create = { width, height, channels: 3, background: 'black' };
  const png = await sharp({ create }).joinChannel(opacity).png().toBuffer();
  await signInToNewProAccount(page);
  await openAiEntry(page, 'Scan photo');

  await pickFile(page, { name: 'list.png', mimeType: 'image/png', buffer: png });

  await expect.poll(() => getRowLabels(page)).toEqual(['Butter, 1, Dairy & eggs']);
});

test('speech is transcribed while recording and reviewed on stop', async ({ openDevice }) => {
  const page = await openDevice({ permissions: ['microphone'] });
  await signInToNewProAccount(page);
  await openAiEntry(page, 'Voice add');

  await expect(page.getByText(/^Two bananas.*eggs…$/)).toBeVisible();
  await tapControl(page, 'Stop recording');

  await expect
    .poll(() => getRowLabels(page))
    .toEqual([
      'Bananas, 2, Fruit & vegetables',
      'Milk, 1, Dairy & eggs',
      'Bread, 1, Bakery',
      // This word's confidence is near the threshold, and varies with the start of the capture.
      expect.stringMatching(/^Eggs, 12, Dairy & eggs(, May be misread)?$/),
    ]);
});
