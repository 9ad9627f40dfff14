import { expect, test } from '../support/fixtures.js';

test('the space bar selects a radio button', async ({ openDevice }) => {
  const page = await openDevice({ path: '/settings', hasTouch: false });
  const darkOption = page.getByRole('radio', { name: 'Dark' });

  await darkOption.press('Space');

  await expect(darkOption).toBeChecked();
});
