import { tapControl } from '../support/fixtures.js';
import { openTab } from '../support/accountSteps.js';

export async function openBackupScreen(page) {
  await openTab(page, 'Settings');
  await tapControl(page, 'Back up and export');
}

/** Taps the button `name` and returns the download that it starts. */
export async function downloadFile(page, name) {
  const [download] = await Promise.all([page.waitForEvent('download'), tapControl(page, name)]);
  return download;
}

/** `file` is a path or `{ name, mimeType, buffer }`. */
export async function restoreFile(page, file) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapControl(page, 'Choose a backup file'),
  ]);
  await fileChooser.setFiles(file);
}

/** Returns the item names from top to bottom. Recycled rows are not in that order in the DOM. */
export function readItemNames(page) {
  return page
    .getByRole('checkbox')
    .evaluateAll((rows) =>
      rows
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((row) => row.ariaLabel.split(',')[0]),
    );
}
