import { expect, tapControl } from './fixtures.js';
import { getItemRow } from './listSteps.js';

/** Adds a task as the user types it, and waits for its row. */
export async function typeTask(page, text, name) {
  await page.getByLabel('Add an item').fill(text);
  await page.getByLabel('Add an item').press('Enter');
  await expect(getItemRow(page, name)).toBeVisible();
}

export async function assignTask(page, name, memberIndex) {
  await getItemRow(page, name).press('e');
  const members = page.getByRole('radiogroup', { name: 'Assigned to' }).getByRole('radio');
  // The first choice is Anyone.
  await members.nth(memberIndex + 1).tap();
  await tapControl(page, 'Save');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
