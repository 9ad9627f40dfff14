import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { createDeviceFiles } from './files.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

test('a cancelled picker gives no file', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await createDeviceFiles().pickFile()).toBeNull();
});

test.each([
  ['android', false],
  ['ios', true],
])('on %s, copyToCacheDirectory is %s', async (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });

  await createDeviceFiles().pickFile();

  expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(expected);
});
