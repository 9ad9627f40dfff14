import { BACKUP_VERSION, MAX_BACKUP_BYTES } from '@tallybag/common';
import { screen } from '@testing-library/react-native';
import { openTab } from '../../../test/accountSteps.js';
import { pressControl, renderApp } from '../../../test/renderApp.js';

async function restoreFile(file) {
  await renderApp({ services: { files: { pickFile: async () => file } } });
  await openTab('Settings');
  await pressControl('Back up and export');
  await pressControl('Choose a backup file');
}

test.each([
  ['This isn’t a Tallybag backup', '{"name":"notes"}'],
  ['This backup is damaged', '{"format":"tallybag-backup","vers'],
  [
    'This backup is from a newer Tallybag',
    `{"format":"tallybag-backup","version":${BACKUP_VERSION + 1}}`,
  ],
])('a rejected file shows "%s"', async (expectedTitle, text) => {
  await restoreFile({ byteCount: text.length, readText: async () => text });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('a file over the size limit is rejected without being read', async () => {
  const readText = jest.fn();

  await restoreFile({ byteCount: MAX_BACKUP_BYTES + 1, readText });

  expect(await screen.findByText(/A backup can be up to 200 MB/)).toBeOnTheScreen();
  expect(readText).not.toHaveBeenCalled();
});
