import { getStringAsync, setStringAsync } from 'expo-clipboard';

export const clipboard = {
  /** Resolves to '' when permission is denied, because iOS reports that as an empty clipboard. */
  readText: () => getStringAsync().catch(() => ''),

  async writeText(text) {
    if (!(await setStringAsync(text))) {
      throw new Error('setStringAsync returned false: the clipboard is not writable');
    }
  },
};
