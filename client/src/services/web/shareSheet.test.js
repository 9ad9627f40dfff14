import { setStringAsync } from 'expo-clipboard';
import { createBrowserShareSheet } from './shareSheet.js';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

describe('sharing text in a browser', () => {
  const originalNavigator = globalThis.navigator;

  function setNavigator(value) {
    Object.defineProperty(globalThis, 'navigator', { value, configurable: true });
  }

  afterEach(() => setNavigator(originalNavigator));

  test('copies it when there is no share sheet', async () => {
    setNavigator({});

    const outcome = await createBrowserShareSheet().shareText('☐ Bread');

    expect(outcome).toBe('copied');
    expect(setStringAsync).toHaveBeenCalledWith('☐ Bread');
  });

  test('does not fail when the user closes the share sheet', async () => {
    setNavigator({ share: () => Promise.reject({ name: 'AbortError' }) });

    expect(await createBrowserShareSheet().shareText('☐ Bread')).toBe('shared');
  });
});
