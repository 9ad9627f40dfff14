import { getDocumentAsync } from 'expo-document-picker';
import { createDeviceFiles } from './files.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('a cancelled picker gives no file', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await createDeviceFiles().pickFile()).toBeNull();
});
