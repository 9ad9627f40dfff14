import { tapControl } from './fixtures.js';
import { openTab } from './accountSteps.js';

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
