import { downloadFile, openBackupScreen, restoreFile } from '../support/backupSteps.js';
import { captureState } from '../support/captureState.js';
import { runDevAction, test } from '../support/fixtures.js';

test('backup', async ({ page }) => {
  await openBackupScreen(page);
  await captureState(page, 'backup-empty');
  await restoreFile(page, {
    name: 'notes.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('Milk'),
  });
  await page.getByText('This isn’t a Tallybag backup').waitFor();
  await captureState(page, 'backup-rejected');
  await runDevAction(page, 'loadSampleLists');
  await downloadFile(page, 'Export as CSV');
  const backupPath = await (await downloadFile(page, 'Back up to a file')).path();
  await restoreFile(page, backupPath);
  await page.getByText('Already up to date').waitFor();
  await page.getByText('Back up everything').scrollIntoViewIfNeeded();
  await captureState(page, 'backup-done');
  // A read that never resolves keeps the restore pending.
  await page.evaluate(() => {
    Blob.prototype.text = () => new Promise(() => {});
  });
  await restoreFile(page, backupPath);
  await captureState(page, 'backup-pending');
});
