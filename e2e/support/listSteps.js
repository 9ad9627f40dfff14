import { runDevAction, tapControl } from './fixtures.js';

export function getItemRow(page, name) {
  return page.getByRole('checkbox', { name: new RegExp(`^${name}`) });
}

export async function openSampleList(page, name = 'Weekly groceries') {
  await runDevAction(page, 'loadSampleLists');
  await tapControl(page, name);
}

export async function openSeededList(page, list) {
  await runDevAction(page, 'seedLists', [list]);
  await tapControl(page, list.name);
}

/** Returns the item names from top to bottom. */
export function readItemNames(page) {
  return page
    .getByRole('checkbox')
    .evaluateAll((rows) => rows.map((row) => row.ariaLabel.split(',')[0]));
}
