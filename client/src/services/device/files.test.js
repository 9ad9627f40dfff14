import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { createBrowserFiles, createDeviceFiles } from './files.js';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('a cancelled picker gives no file', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await createDeviceFiles().pickFile()).toBeNull();
});

describe('sharing text in a browser', () => {
  const originalNavigator = globalThis.navigator;

  function setNavigator(value) {
    Object.defineProperty(globalThis, 'navigator', { value, configurable: true });
  }

  afterEach(() => setNavigator(originalNavigator));

  test('copies it when there is no share sheet', async () => {
    setNavigator({});

    const outcome = await createBrowserFiles().shareText('☐ Bread');

    expect(outcome).toBe('copied');
    expect(setStringAsync).toHaveBeenCalledWith('☐ Bread');
  });

  test('does not fail when the user closes the share sheet', async () => {
    setNavigator({ share: () => Promise.reject({ name: 'AbortError' }) });

    expect(await createBrowserFiles().shareText('☐ Bread')).toBe('shared');
  });
});
